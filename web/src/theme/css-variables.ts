import type { Palette } from '@ekraah/core/tokens';

/** The palette as custom properties: `--color-on-fill`, `--tint-accent`, `--map-route-glow`. */
export function toCssVariables({ colors, tints, map }: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries({ color: colors, tint: tints, map }).flatMap(([prefix, roles]) =>
      Object.entries(roles).map(([role, value]) => [`--${prefix}-${toKebabCase(role)}`, value]),
    ),
  );
}

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}
