dialog {
  padding: var(--space-xxl);
  border: 1px solid var(--color-selected);
  border-radius: var(--radius-sheet);
  background: var(--color-card);
  color: inherit;
  transition:
    opacity 0.15s,
    scale 0.15s;

  @starting-style {
    opacity: 0;
    scale: 0.98;
  }
  &::backdrop {
    background: var(--color-scrim);
  }
}

.note-dialog {
  width: 520px;
  form {
    display: grid;
    gap: var(--space-md);
  }
}

.note-message {
  color: var(--color-muted);
}

.note-field {
  display: grid;
  gap: var(--space-sm);
  margin-top: var(--space-sm);
  font: var(--font-control);

  textarea {
    padding: var(--space-md);
    border: 1px solid var(--color-track);
    border-radius: var(--radius-control);
    outline-offset: -1px;
    background: var(--color-cabin);
    color: inherit;
    font: var(--font-lead);
    resize: vertical;
  }

  textarea[aria-invalid='true'] {
    border-color: var(--color-danger);
    outline-color: var(--color-danger);
  }
}

.note-presets,
.note-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}
.note-presets .button {
  padding: 0 var(--space-md);
  font: var(--font-caption-strong);
}
.note-buttons {
  justify-content: end;
  margin-top: var(--space-md);
}
