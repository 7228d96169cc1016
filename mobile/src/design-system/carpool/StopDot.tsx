import { RADIUS } from '@ekraah/core/tokens';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

export type StopKind = 'pickup' | 'drop' | 'stop';

/** Blue for a pickup, red for a drop and hollow for any other stop. */
export function StopDot({ kind }: { kind: StopKind }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { width: 10, height: 10, borderRadius: RADIUS.round },
        kind === 'stop'
          ? { borderWidth: 1.5, borderColor: colors.muted }
          : { backgroundColor: colors[kind] },
      ]}
    />
  );
}
