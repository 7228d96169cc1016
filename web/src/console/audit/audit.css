.audit-page {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-xl);
  padding: var(--space-xxl);
  overflow: auto;

  > header {
    flex-wrap: wrap;
  }
  > header .row-text {
    min-width: 240px;
  }
}

.audit-table {
  --badge-size: 32px;
  min-width: 640px;
  border: var(--hairline);
  border-radius: var(--radius-card);
  border-spacing: 0;
  background: var(--color-card);

  th,
  td {
    padding: 10px var(--space-lg);
    text-align: start;
  }
  td {
    border-top: var(--hairline);
  }
  a.row {
    color: inherit;
  }
  a:hover {
    text-decoration: underline;
  }
}
