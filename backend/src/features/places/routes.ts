import { placeEndpoints } from '@ekraah/core/api/places';
import { defineRoute } from '../../lib/feature';
import { mapPage, toOffsetPage } from '../../lib/pagination';
import { findPlacesNear } from './lookup/nearby-places';
import { findPublicPoint, reverseGeocode } from './lookup/reverse-geocoding';
import { suggestPlaces } from './search/suggestions';
import { toPlaceSummary } from './serializers';

export const placeRoutes = [
  defineRoute(placeEndpoints.searchPlaces, (context, { query }) => suggestPlaces(context, query)),
  defineRoute(placeEndpoints.reverseGeocode, (context, { query }) =>
    reverseGeocode(context, query),
  ),
  defineRoute(placeEndpoints.getPublicPoint, (context, { query }) =>
    findPublicPoint(context, query),
  ),
  defineRoute(placeEndpoints.listPickupPoints, (context, { query }) =>
    mapPage(toOffsetPage(findPlacesNear(context, query), query), (place) =>
      toPlaceSummary(context, place),
    ),
  ),
];
