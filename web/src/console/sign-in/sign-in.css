.sign-in-layout {
  display: grid;
  grid-template-rows: 1fr auto;
  place-items: center;
  min-height: 100dvh;
  padding: var(--space-xl);
}
.sign-in-content {
  display: grid;
  justify-items: center;
  gap: var(--space-lg);
  max-width: 400px;
  text-align: center;
  text-wrap: balance;
}
.sign-in-lead {
  color: var(--color-muted);
  font: var(--font-lead);
}

.sign-in-control {
  display: grid;
  gap: var(--space-sm);
  width: 280px;
  margin: var(--space-md) 0;
  &[inert] {
    opacity: 0.45;
  }
}

/* A frame whose colour scheme differs from its page's gets an opaque background. */
.sign-in-google {
  color-scheme: light;
}
