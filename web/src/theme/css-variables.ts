import {
  MIN_TOUCH_SIZE,
  PALETTES,
  RADIUS,
  SPACE,
  TYPE,
  type Palette,
  type TypeStyle,
} from '@ekraah/core/tokens';

type CssVariable = [name: string, value: string];

/** The palette as custom properties: `--color-on-fill`, `--tint-accent`, `--map-route-glow`. */
export function toCssVariables({ colors, tints, map }: Palette): Record<string, string> {
  return Object.fromEntries([
    ...listVariables('color', colors, String),
    ...listVariables('tint', tints, String),
    ...listVariables('map', map, String),
  ]);
}

/** The dark palette, and the other tokens as `--space-lg`, `--radius-card` or `--font-title`. */
export function listPageVariables(): CssVariable[] {
  return [
    ...Object.entries(toCssVariables(PALETTES.dark)),
    ...listVariables('space', SPACE, toPixels),
    ...listVariables('radius', RADIUS, toPixels),
    ...listVariables<TypeStyle>('font', TYPE, toFontShorthand),
    ['--touch-size', toPixels(MIN_TOUCH_SIZE)],
  ];
}

function listVariables<Token>(
  prefix: string,
  tokens: Record<string, Token>,
  formatToken: (token: Token) => string,
): CssVariable[] {
  return Object.entries(tokens).map(([role, token]) => [
    `--${prefix}-${toKebabCase(role)}`,
    formatToken(token),
  ]);
}

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function toPixels(length: number): string {
  return `${length}px`;
}

/** Sized in rem, so that text follows the browser's font size. */
function toFontShorthand({ fontWeight, fontSize, lineHeight }: TypeStyle): string {
  return `${fontWeight} ${fontSize / 16}rem/${lineHeight / fontSize} var(--font-family)`;
}
