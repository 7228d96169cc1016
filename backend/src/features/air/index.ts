import { airEndpoints } from '@ekraah/core/api/air';
import { defineRoute, type Feature } from '../../lib/feature';
import { getAirQuality } from './readings';

export { parseAirFeed } from './feed/parse-feed';
export { DATE_ORDERS } from './feed/timestamps';
export { storeAirReadings } from './readings';

export const airFeature: Feature = {
  routes: [
    defineRoute(airEndpoints.getAirQuality, (context, { query }) => getAirQuality(context, query)),
  ],
};
