import type { Vehicle } from '@ekraah/core/entities';
import { createSchedule, listOccurrences } from '@ekraah/core/recurrence';
import { findOfferErrors, type ScheduledOffer } from '@ekraah/core/rides';
import { useWatch, type FieldPath, type FieldPathValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../../design-system';
import { showToast, translateFieldError, useCurrentUser, useNow } from '../../../services';
import { useRoutePreview } from '../queries';
import {
  buildOffer,
  getDepartAt,
  getRecurrence,
  offerDraftSchema,
  type OfferDraft,
} from './offer-draft';
import { findScheduleErrors, type OfferTarget } from './offer-errors';

export type Vehicles = [Vehicle, ...Vehicle[]];

export interface OfferFormOptions {
  target: OfferTarget;
  initialDraft: OfferDraft;
  vehicles: Vehicles;
}

export type OfferForm = ReturnType<typeof useOfferForm>;

/** The draft with everything that follows from it: its route, departures, offer and errors. */
export function useOfferForm({ target, initialDraft, vehicles }: OfferFormOptions) {
  const { t } = useTranslation('offerRide', { keyPrefix: 'errors' });
  const { gender } = useCurrentUser();
  const now = useNow();
  const { control, formState, handleSubmit, setValue } = useSchemaForm(
    offerDraftSchema,
    initialDraft,
  );
  const { isDirty, isSubmitted } = formState;
  const draft = useWatch({ control, compute: (values: OfferDraft) => values });

  // The vehicle of an earlier ride may have been removed since.
  const vehicle = vehicles.find(({ id }) => id === draft.vehicleId) ?? vehicles[0];
  const departAt = getDepartAt(draft, now);
  const recurrence = getRecurrence(draft, departAt);
  const departures = recurrence
    ? listOccurrences(createSchedule(departAt, recurrence), now).map(
        (occurrence) => occurrence.departAt,
      )
    : [departAt];

  // Traffic depends on the weekday, so a series is timed for its first ride.
  const routeQuery = useRoutePreview(draft, departures[0] ?? departAt);
  const route = routeQuery.data;
  const offer = route && buildOffer({ ...draft, vehicleId: vehicle.id }, route.distanceKm);

  const errorCodes = {
    ...findScheduleErrors(target, { departAt, recurrence, mode: draft.mode }, now),
    ...(offer &&
      findOfferErrors(offer, {
        distanceKm: route.distanceKm,
        vehicleSeatCount: vehicle.seatCount,
        driverGender: gender,
      })),
  };

  function translateErrors(schemaErrors: typeof formState.errors) {
    return {
      origin: schemaErrors.origin && t('origin'),
      destination: schemaErrors.destination
        ? t('destination')
        : translateFieldError(errorCodes.destination),
      departAt: translateFieldError(errorCodes.departAt),
      weekdays: translateFieldError(errorCodes.weekdays),
      endDate: translateFieldError(errorCodes.endDate),
      seatsOffered: translateFieldError(errorCodes.seatsOffered),
      price: schemaErrors.pricePerSeatInr
        ? t('price')
        : translateFieldError(errorCodes.pricePerSeatInr),
      preferences: translateFieldError(errorCodes['preferences.sameGenderOnly']),
    };
  }

  function setField<Name extends FieldPath<OfferDraft>>(
    name: Name,
    value: FieldPathValue<OfferDraft, Name>,
  ): void {
    setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  // The field at fault may be scrolled out of view, so its message is also shown as a toast.
  function showFirstError(schemaErrors: typeof formState.errors): void {
    const message = Object.values(translateErrors(schemaErrors)).find(Boolean);
    showToast(message ?? t('route'), { kind: 'error' });
  }

  function submitOffer(
    saveOffer: (scheduledOffer: ScheduledOffer) => Promise<void>,
  ): Promise<void> {
    const isReady =
      offer && !routeQuery.isPlaceholderData && !Object.values(errorCodes).some(Boolean);
    return handleSubmit(async () => {
      if (!isReady) showFirstError({});
      else
        await saveOffer({
          offer,
          departAt: departAt.toISOString(),
          durationMin: route.durationMin,
          recurrence,
        });
    }, showFirstError)();
  }

  return {
    target,
    draft,
    vehicles,
    vehicle,
    now,
    departAt,
    recurrence,
    departures,
    routeQuery,
    route,
    offer,
    errors: translateErrors(formState.errors),
    isDirty,
    isRouting: routeQuery.isFetching && (routeQuery.isPlaceholderData || !route),
    setField,
    submitOffer,
  };
}
