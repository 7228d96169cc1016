.queue-page {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / clamp(280px, 24vw, 360px) minmax(0, 1fr);
  min-height: 0;
}

.queue {
  display: flex;
  flex-direction: column;
  border-right: var(--hairline);

  > header {
    display: grid;
    gap: var(--space-md);
    padding: var(--space-xxl) var(--space-xl) var(--space-lg);
  }
  > footer {
    display: flex;
    justify-content: space-between;
    padding: var(--space-md) var(--space-sm);
    border-top: var(--hairline);
  }
}

.queue-rows {
  display: flex;
  flex: 1;
  flex-direction: column;
  padding: 0 var(--space-sm) var(--space-sm);
  overflow-y: auto;
}

.link-row {
  padding: var(--space-md);
  border-radius: var(--radius-card);
  color: inherit;
  outline-offset: -2px;

  &:hover {
    background: var(--color-cabin);
  }
  &[aria-current] {
    background: var(--color-card);
    box-shadow: inset 0 0 0 1px var(--color-selected);
  }
  .row-text > * {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  .card & {
    margin: calc(var(--space-sm) * -1);
    padding: var(--space-sm);
  }
}

.link-row-trailing {
  flex: none;
  color: var(--color-muted);
  font: var(--font-small);
}

@media (width < 800px) {
  .queue-page {
    display: flex;
    flex-direction: column;
  }

  .queue {
    border-right: 0;
    border-bottom: var(--hairline);
    > footer {
      display: none;
    }
  }

  .queue-rows {
    flex: none;
    max-height: 170px;
  }
}
