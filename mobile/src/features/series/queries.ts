import { seriesEndpoints } from '@ekraah/core/api/series';
import { useApiMutation, useApiQuery } from '../../services';
import { TRIP_ENDPOINTS } from '../trips';

export function useSeriesDetail(seriesId: string) {
  return useApiQuery(seriesEndpoints.getSeries, { params: { id: seriesId } });
}

export function useSkipSeriesDate() {
  return useApiMutation(seriesEndpoints.skipSeriesDate, { invalidates: TRIP_ENDPOINTS });
}

export function useEndSeries() {
  return useApiMutation(seriesEndpoints.endSeries, { invalidates: TRIP_ENDPOINTS });
}
