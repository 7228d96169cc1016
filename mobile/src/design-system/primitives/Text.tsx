import { TYPE, type ColorRole, type TypeVariant } from '@ekraah/core/tokens';
import { Children } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { getFontStyle } from '../theme/fonts';
import { useTheme } from '../theme/ThemeProvider';

const LARGE_FONT_SIZE = 20;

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
  const content = Children.toArray(props.children)
    .filter((child) => typeof child === 'string')
    .join('');

  return (
    <NativeText
      maxFontSizeMultiplier={TYPE[variant].fontSize < LARGE_FONT_SIZE ? 2 : 1.3}
      style={[
        getFontStyle(variant, content),
        { color: colors[color], textAlign: align, flexShrink: 1 },
        variant === 'label' && { textTransform: 'uppercase' },
        flex && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}
