export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 40 };
export type SpaceName = keyof typeof SPACE;

export const GUTTER = SPACE.lg;

export const RADIUS = { plate: 5, chip: 8, control: 12, card: 16, sheet: 20, hero: 24, round: 999 };

export const MIN_TOUCH_SIZE = 44;
