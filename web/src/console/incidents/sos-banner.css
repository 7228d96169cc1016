.offline-banner {
  padding: var(--space-md) var(--space-xl);
  background: var(--tint-warning);
  color: var(--color-warning);
  font: var(--font-control);
}

.sos-banner {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  padding: var(--space-xs);
  background: var(--color-sos);
  color: var(--color-on-fill);

  > div {
    flex: 1 1 300px;
    max-height: 24dvh;
    overflow-y: auto;
  }

  a {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: var(--space-xs) var(--space-md);
    min-height: var(--touch-size);
    padding: var(--space-xs) var(--space-lg);
    border-radius: var(--radius-control);
    color: inherit;
    font-variant-numeric: tabular-nums;
  }

  a:hover strong {
    text-decoration: underline;
  }
  strong {
    font: var(--font-button);
  }
  :focus-visible {
    outline-color: var(--color-on-fill);
    outline-offset: -2px;
  }
  [data-unanswered='true'] > ion-icon:first-child {
    animation: pulse 1s ease-in-out infinite;
  }
}

/* For screen readers only. The rows are not announced, since their ages change every second. */
.sos-banner-announcement {
  position: absolute;
  clip-path: inset(50%);
}
