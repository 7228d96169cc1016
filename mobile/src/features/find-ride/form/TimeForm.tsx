import { MAX_DEPARTURE_LEAD_MS } from '@ekraah/core/rides';
import {
  addMilliseconds,
  DAY_MS,
  MINUTE_MS,
  parseIndiaDateTime,
  toIndiaDate,
  toIndiaTimeOfDay,
} from '@ekraah/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, Columns, DateField, Row, TimeField } from '../../../design-system';
import { formatDay } from '../../../i18n';
import { useNow } from '../../../services';
import { getSoonestSearchTime } from '../search-criteria';

const SHORTCUT_DAY_OFFSETS = [0, 1, 2];

interface TimeFormProps {
  initialTime: string;
  onSubmit: (time: string) => void;
}

export function TimeForm({ initialTime, onSubmit }: TimeFormProps) {
  const { t } = useTranslation('findRide', { keyPrefix: 'time' });
  const now = useNow();
  const [date, setDate] = useState(toIndiaDate(initialTime));
  const [timeOfDay, setTimeOfDay] = useState(toIndiaTimeOfDay(initialTime));
  const time = parseIndiaDateTime(date, timeOfDay);
  const isPast = addMilliseconds(time, MINUTE_MS) <= now;
  const shortcutDates = SHORTCUT_DAY_OFFSETS.map((dayOffset) =>
    toIndiaDate(addMilliseconds(now, dayOffset * DAY_MS)),
  );

  return (
    <>
      <Row wrap paddingY="sm">
        {shortcutDates.map((shortcutDate) => (
          <Chip
            key={shortcutDate}
            label={formatDay(shortcutDate, now)}
            isSelected={shortcutDate === date}
            onPress={() => setDate(shortcutDate)}
          />
        ))}
      </Row>
      <Columns align="flex-start">
        <DateField
          flex
          label={t('date')}
          value={date}
          minDate={toIndiaDate(now)}
          maxDate={toIndiaDate(addMilliseconds(now, MAX_DEPARTURE_LEAD_MS))}
          onChange={setDate}
        />
        <TimeField
          flex
          label={t('timeOfDay')}
          value={timeOfDay}
          error={isPast ? t('past') : undefined}
          onChange={setTimeOfDay}
        />
      </Columns>
      <Columns paddingY="xs">
        <Button
          flex
          variant="secondary"
          label={t('leaveNow')}
          onPress={() => onSubmit(getSoonestSearchTime(now))}
        />
        <Button
          flex
          label={t('submit')}
          isDisabled={isPast}
          onPress={() => onSubmit(time.toISOString())}
        />
      </Columns>
    </>
  );
}
