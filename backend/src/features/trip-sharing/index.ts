import type { Feature } from '../../lib/feature';
import { tripSharingRoutes } from './routes';

export { createTripLink, getTripLinkUrl } from './links';
export { describeCar, loadContactSms, toContactSms, toSosPosition } from './serializers';
export { findSharedTrip } from './shared-trip';
export { describeActiveSos } from './sos-summary';

export const tripSharingFeature: Feature = { routes: tripSharingRoutes };
