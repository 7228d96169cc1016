import { defineEndpoint } from './endpoint';

/** The server's clock as an ISO timestamp, on every response. Countdowns correct for drift with it. */
export const SERVER_TIME_HEADER = 'X-Server-Time';

export const healthEndpoints = {
  getHealth: defineEndpoint({
    method: 'GET',
    path: '/health',
    summary: 'Return 200 when the process is ready and can reach its database.',
    access: 'public',
    rateLimit: 'unlimited',
  }),
};
