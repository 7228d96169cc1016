.user-search {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: var(--touch-size);
  padding: 0 var(--space-md);
  border: var(--hairline);
  border-radius: var(--radius-control);
  background: var(--color-card);
  color: var(--color-muted);

  &:focus-within {
    border-color: var(--color-accent);
  }
  &:focus-within kbd:first-of-type,
  &:not(:focus-within) kbd:last-of-type {
    display: none;
  }

  input {
    flex: 1;
    width: 0;
    padding: 0;
    border: 0;
    outline: 0;
    background: none;
    color: var(--color-text);
    font: inherit;
    text-overflow: ellipsis;
  }

  input::placeholder {
    color: var(--color-muted);
  }
}

.user-figures {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: var(--space-lg);
  strong {
    font: var(--font-title);
  }
}
