import { TYPE, type ColorRole, type TypeVariant } from '@ekraah/core/tokens';
import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE } from '../theme/font-scale';
import { detectScript, getScriptFontStyle, type Script } from '../theme/fonts';
import { memoizeStyle } from '../theme/memoize-style';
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
  const script = detectScript(getOwnText(props.children));

  return (
    <NativeText
      maxFontSizeMultiplier={
        fontSize < LARGE_FONT_SIZE ? MAX_FONT_SCALE : 1 + MAX_LARGE_FONT_GROWTH / fontSize
      }
      style={[getTextStyle(variant, script, colors[color], align, flex), style]}
      {...props}
    />
  );
}

/** Leaves out nested elements, which choose their own font. */
function getOwnText(children: ReactNode): string {
  if (typeof children === 'string') return children;
  return Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
}

const getTextStyle = memoizeStyle(
  (
    variant: TypeVariant,
    script: Script,
    color: string,
    textAlign: TextProps['align'],
    flex?: boolean,
  ) => ({
    ...getScriptFontStyle(variant, script),
    color,
    textAlign,
    textTransform: variant === 'label' ? 'uppercase' : undefined,
    flex: flex ? 1 : undefined,
    flexShrink: 1,
    minWidth: 0,
  }),
);
