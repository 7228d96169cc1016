import { RADIUS, type ColorRole } from '@ekraah/core/tokens';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorRole;
}

export function ProgressBar({ label, fraction, color = 'route' }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.selected }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.round, overflow: 'hidden' },
});
