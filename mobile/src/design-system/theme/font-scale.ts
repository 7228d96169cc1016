import { useWindowDimensions } from 'react-native';

/** The most that body text follows the phone's text size setting. */
export const MAX_FONT_SCALE = 2;
/** Headers and buttons often stay on the screen, and must leave room for the content. */
export const MAX_BAR_FONT_SCALE = 1.5;
/** The narrowest window, at the default text size, in which two labels fit side by side. */
const MIN_TWO_COLUMN_WIDTH = 290;

export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Whether the text is so large for this window that a layout should use one column. */
export function useIsSingleColumn(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_TWO_COLUMN_WIDTH;
}
