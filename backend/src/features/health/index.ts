import { healthEndpoints } from '@ekraah/core/api/health';
import type { Context } from '../../lib/context';
import { ApiError } from '../../lib/errors';
import { defineRoute, type Feature } from '../../lib/feature';

async function checkDatabase({ pool }: Context): Promise<void> {
  try {
    await pool.query('SELECT 1');
  } catch {
    throw new ApiError('unavailable', 'The database is unreachable');
  }
}

export const healthFeature: Feature = {
  routes: [defineRoute(healthEndpoints.getHealth, checkDatabase)],
};
