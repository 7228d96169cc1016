import { routingEndpoints } from '@ekraah/core/api/routing';
import { defineRoute } from '../../lib/feature';
import { planRoute } from './plan-route';

export const routingRoutes = [
  defineRoute(routingEndpoints.planRoute, async (context, { body }) => {
    const departAt = body.departAt ? new Date(body.departAt) : context.clock.now();
    const { vertexSeconds, ...route } = await planRoute(context, { ...body, departAt });
    return route;
  }),
];
