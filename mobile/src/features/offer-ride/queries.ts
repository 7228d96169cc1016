import { placeEndpoints } from '@ekraah/core/api/places';
import { rideEndpoints } from '@ekraah/core/api/rides';
import { routingEndpoints } from '@ekraah/core/api/routing';
import { seriesEndpoints } from '@ekraah/core/api/series';
import { useApiMutation, useApiQuery } from '../../services';
import { TRIP_ENDPOINTS } from '../trips';
import type { OfferDraft } from './form/offer-draft';
import { showSaveError } from './form/offer-errors';

export function useRoutePreview({ origin, destination, via }: OfferDraft, departAt: Date) {
  return useApiQuery(
    routingEndpoints.planRoute,
    origin &&
      destination && { body: { origin, destination, via, departAt: departAt.toISOString() } },
    { keepsPreviousData: true },
  );
}

export function usePublicPointLookup() {
  return useApiMutation(placeEndpoints.getPublicPoint);
}

const SAVE_OPTIONS = { invalidates: TRIP_ENDPOINTS, onError: showSaveError };

export function usePublishRide() {
  return useApiMutation(rideEndpoints.publishRide, SAVE_OPTIONS);
}

export function useEditRide() {
  return useApiMutation(rideEndpoints.editRide, SAVE_OPTIONS);
}

export function useEditSeries() {
  return useApiMutation(seriesEndpoints.editSeries, SAVE_OPTIONS);
}
