.console {
  display: grid;
  grid-template: minmax(0, 1fr) / 256px minmax(0, 1fr);
  height: 100dvh;
  > main {
    display: flex;
    flex-direction: column;
  }
}

.sidebar {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
  padding: var(--space-xxl) var(--space-md) var(--space-md);
  overflow: auto;
  border-right: var(--hairline);
  background: var(--color-cabin);
  white-space: nowrap;

  nav {
    display: flex;
    flex: 1;
    flex-direction: inherit;
    gap: var(--space-xxs);
  }

  nav a {
    display: flex;
    align-items: center;
    gap: 10px;
    min-height: var(--touch-size);
    padding: 0 var(--space-md);
    border-radius: var(--radius-control);
    color: var(--color-muted);
    font: var(--font-strong);

    &:hover {
      color: var(--color-text);
    }
    &[aria-current] {
      background: var(--tint-accent);
      color: var(--color-accent);
    }
  }

  > .button {
    justify-content: start;
  }
}

.sidebar-brand {
  margin: 0 var(--space-sm) var(--space-lg);
  .row-text {
    gap: 0;
  }
}

.sidebar-account {
  --badge-size: 36px;
  gap: var(--space-sm);
  padding: var(--space-xs) 0 0 var(--space-xs);
  .row-text > * {
    overflow: hidden;
    text-overflow: ellipsis;
  }
}

@media (width < 1100px) {
  .console {
    grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
  }

  .sidebar {
    flex-direction: row;
    align-items: center;
    padding: var(--space-sm);
    border-right: 0;
    border-bottom: var(--hairline);

    > *,
    nav {
      flex: 1 0 auto;
    }
    kbd,
    > .row > .row-text {
      display: none;
    }
  }

  .sidebar-brand {
    margin-bottom: 0;
  }
}

/* The on-call reviewer may open the console from an SMS, on a phone. */
@media (width < 800px) {
  .console {
    height: auto;
    min-height: 100dvh;
  }
}
