import { SPACE, type SpaceName } from '@ekraah/core/tokens';
import { View, type FlexStyle, type ViewProps } from 'react-native';

export type Spacing = SpaceName | 'none';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  padding?: Spacing;
  paddingX?: Spacing;
  paddingY?: Spacing;
  /** Takes the free space of its parent. */
  flex?: boolean;
}

export function getSpacing(spacing: Spacing): number {
  return spacing === 'none' ? 0 : SPACE[spacing];
}

/** A column, with a gap of 12 by default. */
export function Stack({
  gap = 'md',
  align,
  justify,
  padding,
  paddingX = padding,
  paddingY = padding,
  flex,
  style,
  ...props
}: StackProps) {
  return (
    <View
      style={[
        {
          gap: getSpacing(gap),
          alignItems: align,
          justifyContent: justify,
          paddingHorizontal: paddingX && getSpacing(paddingX),
          paddingVertical: paddingY && getSpacing(paddingY),
        },
        flex && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}

/** A vertically centred row, with a gap of 8 by default. */
export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return (
    <Stack
      gap="sm"
      align="center"
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
      {...props}
    />
  );
}
