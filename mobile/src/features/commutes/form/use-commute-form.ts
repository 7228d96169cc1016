import { commuteRequestSchema } from '@ekraah/core/api/commutes';
import { DEFAULT_TOLERANCE_MIN } from '@ekraah/core/matching';
import { WORKING_WEEKDAYS } from '@ekraah/core/rides';
import { boolean, timeOfDaySchema, type InferType } from '@ekraah/core/schema';
import { ref } from 'yup';
import { useSchemaForm } from '../../../design-system';

const commuteFormSchema = commuteRequestSchema.shape({
  /** Null for a commute in one direction. */
  returnTime: timeOfDaySchema
    .nullable()
    .defined()
    .notOneOf([ref<string>('time')], 'invalid'),
  savesPlaces: boolean().required(),
});
export type CommuteFormValues = InferType<typeof commuteFormSchema>;

export function useCommuteForm(initialValues: Partial<CommuteFormValues>) {
  return useSchemaForm(commuteFormSchema, {
    time: '09:00',
    weekdays: WORKING_WEEKDAYS,
    toleranceMin: DEFAULT_TOLERANCE_MIN,
    returnTime: null,
    savesPlaces: false,
    ...initialValues,
  });
}

export type CommuteFormControl = ReturnType<typeof useCommuteForm>['control'];
