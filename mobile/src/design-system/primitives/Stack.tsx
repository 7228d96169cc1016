import { SPACE, type SpaceName } from '@ekraah/core/tokens';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { memoizeStyle } from '../theme/memoize-style';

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

interface RowProps extends StackProps {
  wrap?: boolean;
}

function getSpacing(spacing: Spacing): number {
  return spacing === 'none' ? 0 : SPACE[spacing];
}

/** A column, with a gap of 12 by default. */
export function Stack(props: StackProps) {
  return <View {...toViewProps('column', props)} />;
}

/** A vertically centred row, with a gap of 8 by default. */
export function Row(props: RowProps) {
  return <View {...toViewProps('row', { gap: 'sm', align: 'center', ...props })} />;
}

function toViewProps(
  direction: FlexStyle['flexDirection'],
  {
    gap = 'md',
    wrap,
    align,
    justify,
    padding,
    paddingX = padding,
    paddingY = padding,
    flex,
    style,
    ...props
  }: RowProps,
): ViewProps {
  return {
    ...props,
    style: [
      getFlexStyle(direction, align, justify, wrap, flex),
      getSpacingStyle(gap, paddingX, paddingY),
      style,
    ],
  };
}

const getFlexStyle = memoizeStyle(
  (
    flexDirection: FlexStyle['flexDirection'],
    alignItems: FlexStyle['alignItems'],
    justifyContent: FlexStyle['justifyContent'],
    wrap?: boolean,
    flex?: boolean,
  ) => ({
    flexDirection,
    alignItems,
    justifyContent,
    flexWrap: wrap ? 'wrap' : undefined,
    flex: flex ? 1 : undefined,
  }),
);

export const getSpacingStyle = memoizeStyle(
  (gap: Spacing, paddingX?: Spacing, paddingY?: Spacing) => ({
    gap: getSpacing(gap),
    paddingHorizontal: paddingX && getSpacing(paddingX),
    paddingVertical: paddingY && getSpacing(paddingY),
  }),
);
