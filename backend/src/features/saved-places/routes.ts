import { savedPlaceEndpoints } from '@ekraah/core/api/saved-places';
import { defineRoute } from '../../lib/feature';
import { toOffsetPage } from '../../lib/pagination';
import { addSavedPlace, listSavedPlaces, removeSavedPlace, updateSavedPlace } from './saved-places';

export const savedPlaceRoutes = [
  defineRoute(savedPlaceEndpoints.listSavedPlaces, async (context, { user, query }) =>
    toOffsetPage(await listSavedPlaces(context, user.id), query),
  ),
  defineRoute(savedPlaceEndpoints.addSavedPlace, (context, { user, body }) =>
    addSavedPlace(context, user.id, body),
  ),
  defineRoute(savedPlaceEndpoints.updateSavedPlace, (context, { user, params, body }) =>
    updateSavedPlace(context, user.id, params.id, body),
  ),
  defineRoute(savedPlaceEndpoints.removeSavedPlace, (context, { user, params }) =>
    removeSavedPlace(context, user.id, params.id),
  ),
];
