@layer base, components;

@layer base {
  :root {
    --font-family: 'Inter Variable', 'Noto Sans Devanagari Variable', system-ui, sans-serif;
    --hairline: 1px solid var(--color-border);
    scrollbar-color: var(--color-track) transparent;
  }

  * {
    box-sizing: border-box;
  }

  body {
    margin: 0;
    background: var(--color-page);
    color: var(--color-text);
    font: var(--font-body);
    overflow-wrap: anywhere;
    -webkit-font-smoothing: antialiased;
  }

  h1,
  h2,
  h3,
  p,
  dl,
  dd,
  figure,
  blockquote {
    margin: 0;
  }
  h1 {
    font: var(--font-title);
    letter-spacing: -0.028em;
  }
  h2 {
    font: var(--font-figure);
    letter-spacing: -0.02em;
  }
  ul,
  ol {
    margin: 0;
    padding: 0;
    list-style: none;
  }
  strong {
    font-weight: 600;
  }
  a {
    color: var(--color-accent);
    text-decoration: none;
  }

  button {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    text-align: inherit;
    cursor: pointer;
  }

  ion-icon {
    flex: none;
    font-size: 1.25em;
  }

  kbd {
    flex: none;
    min-width: 20px;
    padding: 1px 5px;
    border-radius: var(--radius-plate);
    box-shadow: inset 0 0 0 1px color-mix(in srgb, currentColor 35%, transparent);
    font: var(--font-tab);
    line-height: 18px;
    text-align: center;
    white-space: nowrap;
  }

  :focus-visible {
    outline: 2px solid var(--color-accent);
    outline-offset: 2px;
  }

  @media (hover: none) {
    kbd {
      display: none;
    }
  }

  /* Letter spacing breaks the headline stroke that joins Devanagari letters. */
  :lang(hi) {
    letter-spacing: 0 !important;
  }

  @media (prefers-reduced-motion: reduce) {
    *,
    ::before {
      animation: none !important;
      transition: none !important;
    }
  }
}
