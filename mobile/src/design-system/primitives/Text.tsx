import { TYPE, type ColorRole, type TypeVariant } from '@ekraah/core/tokens';
import { Children } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE } from '../theme/font-scale';
import { getFontStyle } from '../theme/fonts';
import { useTheme } from '../theme/ThemeProvider';

const LARGE_FONT_SIZE = 18;
/** Like the system's own headings, large text grows less than body text. */
const MAX_LARGE_FONT_GROWTH = 14;

interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  color?: ColorRole;
  align?: 'left' | 'center' | 'right';
  /** Takes the free space of a row. */
  flex?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  flex,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const { fontSize } = TYPE[variant];
  const content = Children.toArray(props.children)
    .filter((child) => typeof child === 'string')
    .join('');

  return (
    <NativeText
      maxFontSizeMultiplier={
        fontSize < LARGE_FONT_SIZE ? MAX_FONT_SCALE : 1 + MAX_LARGE_FONT_GROWTH / fontSize
      }
      style={[
        getFontStyle(variant, content),
        { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0 },
        variant === 'label' && { textTransform: 'uppercase' },
        flex && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}
