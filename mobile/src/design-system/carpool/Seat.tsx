import type { ColorRole } from '@ekraah/core/tokens';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';
import { SEAT_SIZE } from './seat-layout';

const FRAME_OUTLINE =
  'M0 12A12 12 0 0 1 12 0H40A12 12 0 0 1 52 12V38A18 18 0 0 1 34 56H18A18 18 0 0 1 0 38Z';
const CUSHION_OUTLINE =
  'M2 12A10 10 0 0 1 12 2H40A10 10 0 0 1 50 12V38A16 11 0 0 1 34 49H18A16 11 0 0 1 2 38Z';

export const SEAT_COLORS = {
  selected: { frame: 'accent', cushion: 'primary' },
  free: { frame: 'accent', cushion: 'cabin' },
  taken: { frame: 'selected', cushion: 'raised' },
  notOffered: { frame: 'selected', cushion: 'raised' },
} satisfies Record<string, { frame: ColorRole; cushion: ColorRole }>;

export type SeatState = keyof typeof SEAT_COLORS;

/** One seat from above, with `children` on its cushion. */
export function Seat({ state, children }: PropsWithChildren<{ state: SeatState }>) {
  const { colors } = useTheme();
  const { frame, cushion } = SEAT_COLORS[state];
  return (
    <View aria-hidden>
      <Svg {...SEAT_SIZE}>
        <Path d={FRAME_OUTLINE} fill={colors[frame]} />
        <Path d={CUSHION_OUTLINE} fill={colors[cushion]} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.symbol]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  symbol: { alignItems: 'center', justifyContent: 'center', paddingBottom: 4 },
});
