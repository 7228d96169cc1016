import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup, FormField, TimeField, WeekdayPicker } from '../../../design-system';
import { formatDuration } from '../../../i18n';
import { PlaceField } from '../../places';
import type { CommuteFormControl } from './use-commute-form';

const TOLERANCES_MIN = [15, 30, 60];

export function CommuteFields({ control }: { control: CommuteFormControl }) {
  const { t } = useTranslation('commutes', { keyPrefix: 'form' });
  const from = useWatch({ control, name: 'from' });
  const toleranceOptions = TOLERANCES_MIN.map((value) => ({
    value,
    label: `± ${formatDuration(value)}`,
  }));

  return (
    <>
      <FormField
        control={control}
        name="from"
        errorMessages={{ required: t('fromRequired') }}
        render={(binding) => <PlaceField label={t('from')} {...binding} />}
      />
      <FormField
        control={control}
        name="to"
        errorMessages={{ required: t('toRequired') }}
        render={(binding) => <PlaceField label={t('to')} near={from} {...binding} />}
      />
      <FormField
        control={control}
        name="time"
        render={(binding) => <TimeField label={t('time')} {...binding} />}
      />
      <FormField
        control={control}
        name="toleranceMin"
        render={(binding) => (
          <ChoiceGroup label={t('tolerance')} options={toleranceOptions} {...binding} />
        )}
      />
      <FormField
        control={control}
        name="weekdays"
        errorMessages={{ too_short: t('weekdaysRequired') }}
        render={(binding) => <WeekdayPicker label={t('weekdays')} {...binding} />}
      />
    </>
  );
}
