export type FontWeight = 400 | 600 | 700 | 800;

export interface TypeStyle {
  fontSize: number;
  lineHeight: number;
  fontWeight: FontWeight;
  letterSpacing?: number;
}

export const TYPE = {
  hero: { fontSize: 44, lineHeight: 47, fontWeight: 800, letterSpacing: -1.2 },
  display: { fontSize: 32, lineHeight: 38, fontWeight: 800, letterSpacing: -0.9 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: 800, letterSpacing: -0.8 },
  figure: { fontSize: 20, lineHeight: 26, fontWeight: 800, letterSpacing: -0.4 },
  section: { fontSize: 18, lineHeight: 24, fontWeight: 700, letterSpacing: -0.1 },
  button: { fontSize: 16, lineHeight: 21, fontWeight: 700 },
  lead: { fontSize: 16, lineHeight: 23, fontWeight: 400 },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: 600 },
  body: { fontSize: 15, lineHeight: 20, fontWeight: 400 },
  control: { fontSize: 14, lineHeight: 19, fontWeight: 600 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: 600 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: 400 },
  smallStrong: { fontSize: 12, lineHeight: 16, fontWeight: 700 },
  small: { fontSize: 12, lineHeight: 16, fontWeight: 400 },
  /** Drawn in capitals. */
  label: { fontSize: 11, lineHeight: 15, fontWeight: 700, letterSpacing: 1 },
  tab: { fontSize: 11, lineHeight: 15, fontWeight: 600 },
} satisfies Record<string, TypeStyle>;
export type TypeVariant = keyof typeof TYPE;
