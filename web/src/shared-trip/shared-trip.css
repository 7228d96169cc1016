.trip-page {
  display: flex;
  flex-direction: column;
  max-width: 760px;
  min-height: 100dvh;
  margin: auto;
}

.trip-header {
  flex-wrap: wrap;
  padding: max(var(--space-sm), env(safe-area-inset-top)) var(--space-lg) var(--space-sm);
  strong {
    flex: 1;
    font: var(--font-figure);
    letter-spacing: -0.02em;
    white-space: nowrap;
  }
}

.trip-main {
  display: flex;
  flex: 1;
  flex-direction: column;
  > .skeleton {
    padding: 0 var(--space-lg);
  }
}

.trip-sos {
  align-items: start;
  padding: var(--space-lg);
  background: var(--color-card);

  ion-icon {
    font-size: 26px;
  }
  &[data-state='active'] {
    background: var(--color-sos);
    color: var(--color-on-fill);
  }
  &[data-state='safe'] {
    background: var(--color-eco-card);
  }
  &[data-state='safe'] ion-icon {
    color: var(--color-success);
  }
}

.trip-map {
  position: relative;
  flex: 1;
  min-height: 220px;
  background: var(--map-ground);
}

.trip-sheet {
  padding: 0 var(--space-lg);
  > * {
    padding-block: var(--space-lg);
  }
  > * + * {
    border-top: var(--hairline);
  }
}

.trip-headline {
  display: grid;
  gap: var(--space-xxs);

  h1 {
    color: var(--color-accent);
    font: var(--font-strong);
    letter-spacing: 0;
  }
  strong {
    font: var(--font-display);
    letter-spacing: -0.028em;
  }
  p {
    color: var(--color-muted);
  }
}

.trip-driver {
  flex-wrap: wrap;
  .row-text {
    flex-basis: 9rem;
  }
}

.trip-stops li {
  position: relative;
  display: grid;
  grid-template-columns: auto 1fr max-content;
  gap: var(--space-md);

  &::before {
    content: '';
    box-sizing: border-box;
    width: 14px;
    height: 14px;
    margin-top: 3px;
    border: 2px solid var(--color-marker-ring);
    border-radius: 50%;
    background: var(--color-drop);
  }

  &:first-child {
    padding-bottom: var(--space-lg);
  }
  &:first-child::before {
    background: var(--color-pickup);
  }
  &:first-child::after {
    content: '';
    position: absolute;
    inset: 19px auto -1px 6px;
    width: 2px;
    background: var(--color-route);
  }
}

.trip-footer {
  position: sticky;
  bottom: 0;
  z-index: 1;
  padding: var(--space-md) var(--space-lg) max(var(--space-lg), env(safe-area-inset-bottom));
  border-top: var(--hairline);
  background: var(--color-page);

  .button {
    width: 100%;
    min-height: 52px;
    font: var(--font-button);
  }
}
