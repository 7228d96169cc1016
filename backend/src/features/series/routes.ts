import { seriesEndpoints } from '@ekraah/core/api/series';
import { defineRoute } from '../../lib/feature';
import { endSeries, skipSeriesDate } from './cancellation';
import { editSeries } from './edit-series';
import { getSeriesDetail, listSeries } from './queries';

export const seriesRoutes = [
  defineRoute(seriesEndpoints.listSeries, (context, { user, query }) =>
    listSeries(context, user, query),
  ),
  defineRoute(seriesEndpoints.getSeries, (context, { user, params }) =>
    getSeriesDetail(context, user, params.id),
  ),
  defineRoute(seriesEndpoints.editSeries, (context, { user, params, body }) =>
    editSeries(context, user.id, params.id, body),
  ),
  defineRoute(seriesEndpoints.skipSeriesDate, (context, { user, params, body }) =>
    skipSeriesDate(context, user.id, params.id, body.date),
  ),
  defineRoute(seriesEndpoints.endSeries, (context, { user, params }) =>
    endSeries(context, user.id, params.id),
  ),
];
