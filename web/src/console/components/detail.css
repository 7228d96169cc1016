.detail {
  display: flex;
  flex-direction: column;
}

.detail-content {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-lg);
  padding: var(--space-xxl);
  overflow-y: auto;
}

.detail-header {
  --badge-size: 52px;
  flex-wrap: wrap;
  .row-text {
    min-width: 160px;
  }
}

.detail-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  gap: var(--space-lg);
}

.detail-map {
  position: relative;
  flex: 1 0 260px;
  overflow: hidden;
  border: var(--hairline);
  border-radius: var(--radius-card);
  background: var(--map-ground);
}

.detail-actions {
  position: sticky;
  bottom: 0;
  z-index: 1;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  gap: var(--space-sm);
  min-height: calc(var(--touch-size) + 2 * var(--space-md) + 1px);
  padding: var(--space-md) var(--space-xxl);
  border-top: var(--hairline);
  background: var(--color-page);

  > p {
    flex: 1 1 200px;
  }
}

.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--space-md);
  padding: var(--space-lg);
  border: var(--hairline);
  border-radius: var(--radius-card);
  background: var(--color-card);

  blockquote {
    font: var(--font-lead);
    white-space: pre-wrap;
  }
}

.facts {
  display: grid;
  gap: var(--space-sm);

  > div {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: var(--space-lg);
    min-height: 24px;
  }
  dt {
    flex: none;
    max-width: 55%;
    color: var(--color-muted);
  }
  dd {
    font-weight: 600;
    text-align: end;
  }
}

.person-row strong a {
  color: inherit;
  &:hover {
    text-decoration: underline;
  }
}

.phone-link {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  margin-block: calc(var(--space-md) * -1);
  min-height: var(--touch-size);
  font: var(--font-control);
  white-space: nowrap;
}

@media (width < 800px) {
  .detail-map {
    flex-basis: 420px;
  }

  .detail-content,
  .detail-actions {
    padding-inline: var(--space-lg);
  }
}
