import { rideEndpoints } from '@ekraah/core/api/rides';
import { defineRoute } from '../../lib/feature';
import { toRide } from '../rides';
import { publishRides } from './publish';

export const publishingRoutes = [
  defineRoute(rideEndpoints.publishRide, async (context, { user, body, headers }) => {
    const { seriesId, rides } = await publishRides(context, user, body, headers);
    return { seriesId, rides: rides.map(toRide) };
  }),
];
