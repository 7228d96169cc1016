import { airEndpoints } from '@ekraah/core/api/air';
import { commuteEndpoints } from '@ekraah/core/api/commutes';
import { noticeEndpoints } from '@ekraah/core/api/notices';
import { tripEndpoints } from '@ekraah/core/api/trips';
import { invalidateEndpoints } from '../../services';

export function refreshHome(): Promise<void> {
  return invalidateEndpoints(
    airEndpoints.getAirQuality,
    commuteEndpoints.getNextCommute,
    noticeEndpoints.listNotices,
    tripEndpoints.listRequests,
    tripEndpoints.listTrips,
  );
}
