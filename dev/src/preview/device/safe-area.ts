/** The insets of the drawn phone, in pixels. */
export const SAFE_AREA_INSETS = { top: 50, bottom: 28 };

/**
 * A page cannot set `env(safe-area-inset-*)`, so this overrides the padding of each element that
 * reads it. The frame sets the `data-frameless` attribute while it draws no status bar.
 */
export function emulateSafeArea(): void {
  const sheet = new CSSStyleSheet();
  for (const [side, inset] of Object.entries(SAFE_AREA_INSETS)) {
    sheet.insertRule(
      `:root:not([data-frameless]) [style*='safe-area-inset-${side}'] { padding-${side}: ${inset}px !important }`,
    );
  }
  document.adoptedStyleSheets.push(sheet);
}
