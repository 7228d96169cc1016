import { RADIUS, type Tone } from '@ekraah/core/tokens';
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
export function IconBadge({ icon, tone = 'accent', size = 40, shape = 'circle' }: IconBadgeProps) {
  const { tints } = useTheme();
  const borderRadius = shape === 'circle' ? RADIUS.round : RADIUS.chip;
  return (
    <Stack
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius, backgroundColor: tints[tone] }}
    >
      <Icon name={icon} size={Math.max(17, Math.round(size * 0.48))} color={tone} />
    </Stack>
  );
}
