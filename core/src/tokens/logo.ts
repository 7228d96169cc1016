/** Two roads that merge into one, as a round-capped stroke in a square of `size`. */
export const LOGO_MARK = {
  size: 44,
  cornerRadius: 11,
  strokeWidth: 4.4,
  path: 'M12.4 34.4C12.4 27 22 26.4 22 19.4V16.6M31.6 34.4C31.6 27 22 26.4 22 19.4',
  dot: { cx: 22, cy: 9.6, r: 2.6 },
};
