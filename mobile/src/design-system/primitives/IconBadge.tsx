import { RADIUS, type Tone } from '@ekraah/core/tokens';
import { memo } from 'react';
import { memoizeStyle } from '../theme/memoize-style';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'circle' | 'square';
}

/** An icon on its tone's tint. */
export const IconBadge = memo(function IconBadge({
  icon,
  tone = 'accent',
  size = 40,
  shape = 'circle',
}: IconBadgeProps) {
  const { tints } = useTheme();
  const borderRadius = shape === 'circle' ? RADIUS.round : RADIUS.chip;
  return (
    <Stack align="center" justify="center" style={getBadgeStyle(size, borderRadius, tints[tone])}>
      <Icon name={icon} size={Math.max(17, Math.round(size * 0.48))} color={tone} />
    </Stack>
  );
});

const getBadgeStyle = memoizeStyle(
  (size: number, borderRadius: number, backgroundColor: string) => ({
    width: size,
    height: size,
    borderRadius,
    backgroundColor,
  }),
);
