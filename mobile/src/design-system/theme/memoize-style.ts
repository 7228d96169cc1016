import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

type StyleParameter = string | number | boolean | undefined;

/**
 * Builds a style once for each list of arguments, so that the renderer can skip it by identity. The
 * cache is never cleared, so the arguments must come from a small set, such as design tokens.
 */
export function memoizeStyle<
  Parameters extends StyleParameter[],
  Style extends ViewStyle | TextStyle,
>(createStyle: (...parameters: Parameters) => Style): (...parameters: Parameters) => Style {
  const stylesByKey = new Map<string, Style>();
  return (...parameters) => {
    const key = parameters.join('|');
    let style = stylesByKey.get(key);
    if (!style) {
      style = StyleSheet.create({ style: createStyle(...parameters) }).style;
      stylesByKey.set(key, style);
    }
    return style;
  };
}

export const getFillStyle = memoizeStyle((backgroundColor: string) => ({ backgroundColor }));
