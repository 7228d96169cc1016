import { suggestWeekdays } from '@ekraah/core/rides';
import { toIndiaDate } from '@ekraah/core/time';
import { useTranslation } from 'react-i18next';
import { Chip, DateField, Row, WeekdayPicker } from '../../../design-system';
import type { OfferForm } from './use-offer-form';

export function RecurrenceFields({ form }: { form: OfferForm }) {
  const { t } = useTranslation('offerRide', { keyPrefix: 'schedule' });
  const { target, draft, route, departAt, recurrence, now, errors, setField } = form;
  const suggestedWeekdays = suggestWeekdays(departAt, route?.durationMin ?? 0);

  function setFrequency(leavesNow: boolean, weekdays: number[] | null): void {
    setField('leavesNow', leavesNow);
    setField('weekdays', weekdays);
  }

  return (
    <>
      {target.kind === 'new' && (
        <Row wrap role="radiogroup" aria-label={t('frequency')} paddingY="xs">
          <Chip
            label={t('once')}
            isSelected={!recurrence && !draft.leavesNow}
            onPress={() => setFrequency(false, null)}
          />
          <Chip
            icon="repeat"
            label={t('repeat')}
            isSelected={recurrence !== undefined}
            onPress={() => setFrequency(false, recurrence?.weekdays ?? suggestedWeekdays)}
          />
          <Chip
            icon="flash"
            label={t('now')}
            isSelected={draft.leavesNow}
            onPress={() => setFrequency(true, null)}
          />
        </Row>
      )}
      {recurrence && (
        <WeekdayPicker
          label={t('weekdays')}
          value={recurrence.weekdays}
          error={errors.weekdays}
          onChange={(weekdays) => setField('weekdays', weekdays)}
        />
      )}
      {recurrence && (
        <DateField
          label={t('endDate')}
          hint={t('endDateHint')}
          value={recurrence.endDate}
          minDate={toIndiaDate(now)}
          error={errors.endDate}
          onChange={(endDate) => setField('endDate', endDate)}
        />
      )}
    </>
  );
}
