import {
  FUEL_TYPES,
  MAX_KM_PER_LITRE,
  MAX_VEHICLE_SEATS,
  MIN_KM_PER_LITRE,
  MIN_VEHICLE_SEATS,
  type FuelType,
  type VehicleInput,
} from '@ekraah/core/entities';
import { EV_EQUIVALENT_KM_PER_LITRE } from '@ekraah/core/fares';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup, Columns, FormField, FormTextField, Stack } from '../../../design-system';

const SEAT_OPTIONS = Array.from(
  { length: MAX_VEHICLE_SEATS - MIN_VEHICLE_SEATS + 1 },
  (_, index) => {
    const seatCount = MIN_VEHICLE_SEATS + index;
    return { value: seatCount, label: String(seatCount) };
  },
);

type TextFieldName = 'plate' | 'make' | 'model' | 'colour';

export function VehicleFields({ form }: { form: UseFormReturn<VehicleInput, unknown> }) {
  const { t } = useTranslation('verification', { keyPrefix: 'vehicle' });
  const { control } = form;
  const fuelType = useWatch({ control, name: 'fuelType' });
  const mileageError = t('mileageRange', { min: MIN_KM_PER_LITRE, max: MAX_KM_PER_LITRE });

  function getTextFieldProps(name: TextFieldName, nextName?: TextFieldName) {
    return {
      control,
      name,
      label: t(`fields.${name}`),
      placeholder: t(`examples.${name}`),
      autoCapitalize: name === 'plate' ? 'characters' : 'words',
      autoCorrect: false,
      enterKeyHint: nextName ? 'next' : 'done',
      onSubmitEditing: nextName && (() => form.setFocus(nextName)),
    } as const;
  }

  function setFuelType(newFuelType: FuelType): void {
    form.setValue('fuelType', newFuelType, { shouldDirty: true });
    // The mileage field is hidden for an EV, so it must not be left with an invalid value.
    if (newFuelType === 'ev')
      form.setValue('kmPerLitre', EV_EQUIVALENT_KM_PER_LITRE, { shouldValidate: true });
  }

  return (
    <Stack gap="lg">
      <FormTextField {...getTextFieldProps('plate', 'make')} hint={t('plateHint')} />
      <Columns align="flex-start">
        <FormTextField flex {...getTextFieldProps('make', 'model')} />
        <FormTextField flex {...getTextFieldProps('model', 'colour')} />
      </Columns>
      <FormTextField {...getTextFieldProps('colour')} />
      <FormField
        control={control}
        name="seatCount"
        render={(field) => (
          <ChoiceGroup {...field} label={t('fields.seatCount')} options={SEAT_OPTIONS} />
        )}
      />
      <ChoiceGroup
        label={t('fields.fuelType')}
        options={FUEL_TYPES.map((value) => ({ value, label: t(`fuelTypes.${value}`) }))}
        value={fuelType}
        onChange={setFuelType}
      />
      {fuelType !== 'ev' && (
        <FormTextField
          control={control}
          name="kmPerLitre"
          label={t(fuelType === 'cng' ? 'fields.kmPerKg' : 'fields.kmPerLitre')}
          hint={t('mileageHint')}
          errorMessages={{ invalid: mileageError, too_small: mileageError, too_big: mileageError }}
          inputMode="decimal"
        />
      )}
    </Stack>
  );
}
