import { defineCacheRefresh } from '../../lib/cache-refresh';
import type { Feature } from '../../lib/feature';
import { refreshPlaceIndex } from './place-index';
import { placeRoutes } from './routes';

export { loadBundledMap, type Corridor } from './bundled/bundled-map';
export type { CorridorClass } from './bundled/map-file';
export { deriveBoardingPoints } from './imported/highway-boarding-points';
export {
  deleteImportedPlaces,
  replaceImportedPlaces,
  type ImportedPlace,
} from './imported/place-store';
export { findNearestPlace, findPlacesInBounds, namePoint } from './lookup/nearby-places';
export { findPublicPoint } from './lookup/reverse-geocoding';
export { findStopsAlongRoute, type RouteStop } from './lookup/route-stops';
export type { Place } from './place';
export { getPlacesVersion, refreshPlaceIndex } from './place-index';
export { suggestPlaces } from './search/suggestions';

export const placesFeature: Feature = {
  routes: placeRoutes,
  ...defineCacheRefresh(refreshPlaceIndex),
};
