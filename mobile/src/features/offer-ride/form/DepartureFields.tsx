import { MAX_DEPARTURE_LEAD_MS } from '@ekraah/core/rides';
import {
  addMilliseconds,
  parseIndiaDateTime,
  toIndiaDate,
  toIndiaTime,
  toIndiaTimeOfDay,
} from '@ekraah/core/time';
import { useTranslation } from 'react-i18next';
import { Columns, DateField, TimeField } from '../../../design-system';
import type { OfferForm } from './use-offer-form';

export function DepartureFields({ form }: { form: OfferForm }) {
  const { t } = useTranslation('offerRide', { keyPrefix: 'schedule' });
  const { target, departAt, recurrence, now, errors, setField } = form;
  const date = toIndiaDate(departAt);
  const time = toIndiaTimeOfDay(departAt);

  function setDeparture(departDate: string, departTime: string): void {
    setField('leavesNow', false);
    setField('departDate', departDate);
    setField('departTime', departTime);
    // A weekly series that starts on its own weekday follows its start date to another weekday.
    if (recurrence?.weekdays.length === 1 && recurrence.weekdays.includes(getWeekday(date))) {
      setField('weekdays', [getWeekday(departDate)]);
    }
  }

  return (
    <Columns align="flex-start">
      {target.kind !== 'series' && (
        <DateField
          flex
          label={t(recurrence ? 'startDate' : 'date')}
          value={date}
          minDate={toIndiaDate(now)}
          maxDate={toIndiaDate(addMilliseconds(now, MAX_DEPARTURE_LEAD_MS))}
          onChange={(departDate) => setDeparture(departDate, time)}
        />
      )}
      <TimeField
        flex
        label={t('time')}
        value={time}
        error={errors.departAt}
        onChange={(departTime) => setDeparture(date, departTime)}
      />
    </Columns>
  );
}

function getWeekday(date: string): number {
  return toIndiaTime(parseIndiaDateTime(date)).weekday;
}
