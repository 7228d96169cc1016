import { MINUTE_MS, toIndiaDate, toIndiaTime } from '@ekraah/core/time';
import { RADIUS } from '@ekraah/core/tokens';
import { View } from 'react-native';
import { Row, Stack, Text, useTheme } from '../../../design-system';
import { formatRupees, formatWeekday } from '../../../i18n';
import { useNow } from '../../../services';

const COLUMN_WIDTH = 19;
const BAR_WIDTH = 13;
const MIN_BAR_HEIGHT = 8;
const MAX_BAR_HEIGHT = 70;

export interface DayAmount {
  date: string;
  amountInr: number;
}

/** A bar for each day, with today's highlighted. */
export function WeekChart({ days }: { days: DayAmount[] }) {
  const { colors } = useTheme();
  const today = toIndiaDate(useNow(MINUTE_MS));
  const maxInr = Math.max(1, ...days.map((day) => day.amountInr));
  const heightPerInr = (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) / maxInr;

  return (
    <Row
      accessible
      role="img"
      aria-label={describeDays(days)}
      gap="none"
      align="flex-end"
      justify="space-between"
      style={{ flexGrow: 1 }}
    >
      {days.map(({ date, amountInr }) => (
        <Stack key={date} gap="xxs" align="center" style={{ width: COLUMN_WIDTH }}>
          <View
            style={{
              width: BAR_WIDTH,
              height: MIN_BAR_HEIGHT + Math.max(0, amountInr) * heightPerInr,
              borderRadius: RADIUS.round,
              backgroundColor: date === today ? colors.onFill : colors.onFillFaint,
            }}
          />
          <Text variant="tab" color="onFill" numberOfLines={1} allowFontScaling={false}>
            {formatWeekday(toIndiaTime(date).weekday, 'narrow')}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

function describeDays(days: DayAmount[]): string {
  return days
    .map(
      ({ date, amountInr }) =>
        `${formatWeekday(toIndiaTime(date).weekday, 'long')} ${formatRupees(amountInr)}`,
    )
    .join(', ');
}
