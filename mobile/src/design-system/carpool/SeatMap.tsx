import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { formatSeatNos, formatSeatPosition } from '../../i18n';
import { getDevice } from '../../services';
import { Icon } from '../primitives/Icon';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useTheme } from '../theme/ThemeProvider';
import { Seat, SEAT_COLORS, type SeatState } from './Seat';
import {
  CAR_WIDTH,
  DRIVER_SEAT_ORIGIN,
  getCarLayout,
  getCarOutline,
  WINDSCREEN_OUTLINE,
} from './seat-layout';

interface OfferedSeat {
  seatNo: number;
  free: boolean;
  occupantInitial?: string | null;
}

interface SeatMapProps {
  /** The vehicle's seats, the driver's included. */
  seatCount: number;
  /** The seats that the ride offers. */
  seats: readonly OfferedSeat[];
  selectedSeatNos?: readonly number[];
  /** Omit it for a read-only map. */
  onToggleSeat?: (seatNo: number) => void;
}

export function SeatMap({ seatCount, seats, selectedSeatNos, onToggleSeat }: SeatMapProps) {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const car = getCarLayout(seatCount - 1);

  return (
    <Stack align="center">
      <View role="group" aria-label={t('seats.map')}>
        <Svg aria-hidden width={CAR_WIDTH} height={car.height}>
          <Path
            d={getCarOutline(car.height)}
            fill={colors.cabin}
            stroke={colors.track}
            strokeWidth={2}
          />
          <Path d={WINDSCREEN_OUTLINE} fill={tints.accent} />
        </Svg>
        <View
          accessible
          role="img"
          aria-label={t('seats.driver')}
          style={[styles.seat, DRIVER_SEAT_ORIGIN]}
        >
          <Seat state="taken">
            <SteeringWheel />
          </Seat>
        </View>
        {car.seats.map(({ seatNo, origin }) => {
          const seat = seats.find((offeredSeat) => offeredSeat.seatNo === seatNo);
          const state = selectedSeatNos?.includes(seatNo) ? 'selected' : getUnselectedState(seat);
          return (
            <Touchable
              key={seatNo}
              role="checkbox"
              aria-label={`${formatSeatNos([seatNo])}, ${formatSeatPosition(seatNo)}, ${t(`seats.states.${state}`)}`}
              aria-checked={state === 'selected'}
              disabled={!onToggleSeat || state === 'taken' || state === 'notOffered'}
              onPress={() => {
                getDevice().playHaptic('selection');
                onToggleSeat?.(seatNo);
              }}
              style={[styles.seat, origin]}
            >
              <Seat state={state}>
                <SeatSymbol state={state} seatNo={seatNo} occupantInitial={seat?.occupantInitial} />
              </Seat>
            </Touchable>
          );
        })}
      </View>
      <Row gap="lg" wrap justify="center">
        {Boolean(selectedSeatNos?.length) && <LegendItem state="selected" />}
        <LegendItem state="free" />
        <LegendItem state="taken" />
      </Row>
    </Stack>
  );
}

function getUnselectedState(seat: OfferedSeat | undefined): SeatState {
  if (!seat) return 'notOffered';
  return seat.free ? 'free' : 'taken';
}

function SeatSymbol({
  state,
  seatNo,
  occupantInitial,
}: Omit<OfferedSeat, 'free'> & { state: SeatState }) {
  if (state === 'selected') return <Icon name="checkmark" size={22} color="onFill" />;
  const symbols = {
    free: seatNo,
    taken: occupantInitial ?? null,
    notOffered: '–',
  };
  if (symbols[state] === null) return <Icon name="person" size={17} color="muted" />;
  return (
    <Text variant="button" color={state === 'free' ? 'accent' : 'muted'} allowFontScaling={false}>
      {symbols[state]}
    </Text>
  );
}

function SteeringWheel() {
  const { colors } = useTheme();
  return (
    <Svg width={26} height={26}>
      <G fill="none" stroke={colors.muted} strokeWidth={2}>
        <Circle cx={13} cy={13} r={11} />
        <Circle cx={13} cy={13} r={3} />
        <Path d="M2 13H10M16 13H24M13 16V24" />
      </G>
    </Svg>
  );
}

function LegendItem({ state }: { state: SeatState }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { frame, cushion } = SEAT_COLORS[state];
  return (
    <Row style={styles.legendItem}>
      <View
        style={[styles.swatch, { borderColor: colors[frame], backgroundColor: colors[cushion] }]}
      />
      <Text variant="small" color="muted">
        {t(`seats.states.${state}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  seat: { position: 'absolute' },
  legendItem: { gap: 6 },
  swatch: { width: 14, height: 14, borderWidth: 2, borderRadius: 4 },
});
