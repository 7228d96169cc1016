@layer base, components;

@layer components {
  [data-tone='neutral'] {
    --tone: var(--color-neutral);
    --tone-tint: var(--tint-neutral);
  }
  [data-tone='accent'] {
    --tone: var(--color-accent);
    --tone-tint: var(--tint-accent);
  }
  [data-tone='success'] {
    --tone: var(--color-success);
    --tone-tint: var(--tint-success);
  }
  [data-tone='warning'] {
    --tone: var(--color-warning);
    --tone-tint: var(--tint-warning);
  }
  [data-tone='danger'] {
    --tone: var(--color-danger);
    --tone-tint: var(--tint-danger);
  }
  [data-tone='violet'] {
    --tone: var(--color-violet);
    --tone-tint: var(--tint-violet);
  }

  .caption {
    color: var(--color-muted);
    font: var(--font-caption);
  }
  .label {
    color: var(--color-muted);
    font: var(--font-label);
    letter-spacing: 0.09em;
    text-transform: uppercase;
  }
  .error-text {
    color: var(--color-danger);
    font: var(--font-caption-strong);
  }
  .row {
    display: flex;
    align-items: center;
    gap: var(--space-md);
  }
  .row-text {
    display: grid;
    flex: 1;
    gap: var(--space-xxs);
    min-width: 0;
  }

  .button {
    display: inline-flex;
    flex: none;
    align-items: center;
    justify-content: center;
    gap: var(--space-sm);
    min-height: var(--touch-size);
    padding: 0 var(--space-lg);
    border-radius: var(--radius-control);
    background: var(--color-raised);
    color: var(--color-text);
    font: var(--font-strong);
    transition:
      scale 0.1s,
      filter 0.1s;

    &:hover {
      filter: brightness(1.15);
    }
    &:active {
      scale: 0.98;
    }
    &:disabled {
      opacity: 0.45;
      pointer-events: none;
    }
    &[data-variant='primary'] {
      background: var(--color-primary);
      color: var(--color-on-fill);
    }
    &[data-variant='sos'] {
      background: var(--color-sos);
      color: var(--color-on-fill);
    }
    &[data-variant='danger'] {
      background: var(--tint-danger);
      color: var(--color-danger);
    }
    &[data-variant='quiet'] {
      padding: 0 var(--space-md);
      background: none;
      color: var(--color-muted);
      font: var(--font-control);
    }

    &[aria-busy='true']::before {
      content: '';
      width: 14px;
      height: 14px;
      border: 2px solid;
      border-right-color: transparent;
      border-radius: 50%;
      animation: spin 0.8s linear infinite;
    }
  }

  .pill {
    display: inline-flex;
    flex: none;
    align-items: center;
    gap: var(--space-xs);
    padding: var(--space-xs) 10px;
    border-radius: var(--radius-round);
    background: var(--tone-tint);
    color: var(--tone);
    font: var(--font-small-strong);
    white-space: nowrap;
  }

  .badge {
    display: grid;
    flex: none;
    place-items: center;
    width: var(--badge-size, 40px);
    height: var(--badge-size, 40px);
    border-radius: 50%;
    background: var(--tone-tint);
    color: var(--tone);
    font-size: calc(var(--badge-size, 40px) * 0.4);
    font-weight: 700;
    object-fit: cover;
  }

  .plate {
    flex: none;
    padding: var(--space-xs) var(--space-sm);
    border-radius: var(--radius-plate);
    background: var(--color-plate);
    color: var(--color-on-plate);
    font: var(--font-caption-strong);
    font-weight: 800;
    white-space: nowrap;
  }

  .logo {
    flex: none;
    color: var(--color-on-fill);
    rect {
      fill: var(--color-primary);
    }
  }

  .segments {
    display: flex;
    flex: none;
    border-radius: var(--radius-control);
    background: var(--color-card);

    button {
      flex: 1;
      min-height: var(--touch-size);
      padding: 0 var(--space-md);
      border: 3px solid transparent;
      border-radius: inherit;
      color: var(--color-muted);
      font: var(--font-control);
      text-align: center;
      white-space: nowrap;
    }

    button:hover {
      color: var(--color-text);
    }
    button[aria-pressed='true'] {
      background: var(--color-selected) padding-box;
      color: var(--color-text);
    }
  }

  .state-message {
    --badge-size: 72px;
    display: grid;
    justify-items: center;
    gap: var(--space-sm);
    max-width: 400px;
    margin: auto;
    padding: var(--space-xxl);
    text-align: center;

    .badge,
    p {
      margin-bottom: var(--space-sm);
    }
    p {
      color: var(--color-muted);
    }
  }

  .map-overlay {
    position: absolute;
    top: var(--space-md);
    left: var(--space-md);
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: var(--space-sm);

    .pill {
      padding: 6px var(--space-md);
      background: var(--color-page);
      font-variant-numeric: tabular-nums;
    }
  }

  .skeleton {
    display: grid;
    align-content: start;
    gap: var(--space-md);

    div {
      border-radius: var(--radius-card);
      background: var(--color-card);
      animation: pulse 1.4s ease-in-out infinite;
    }
  }

  @keyframes spin {
    to {
      rotate: 1turn;
    }
  }
  @keyframes pulse {
    50% {
      opacity: 0.45;
    }
  }
}
