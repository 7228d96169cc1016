import type { ColorRole } from '@ekraah/core/tokens';
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useTheme } from '../theme/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** Without a label, the icon is decorative and screen readers skip it. */
  label?: string;
}

/** Memoised, because a recycled list row usually keeps its icons. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text', label }: IconProps) {
  const { colors } = useTheme();
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[color]}
      {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
    />
  );
});
