import { SERVER_TIME_HEADER } from '@ekraah/core/api/health';
import cors from 'cors';
import express, { type Express, type Router } from 'express';
import helmet from 'helmet';
import type { Context } from '../lib/context';
import { handleError, rejectUnknownRoute } from '../middleware/error-handler';
import { createRequestLogger } from '../middleware/request-logger';
import { createRequestMetrics } from '../middleware/request-metrics';

const PREFLIGHT_MAX_AGE_SECONDS = 600;

export function createHttpApp({ config, logger, metrics }: Context, routers: Router[]): Express {
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  // API responses are not cached, so hashing each one for an ETag is wasted work.
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  app.use(createRequestMetrics(metrics));
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'same-site' } }));
  app.use(
    cors({
      origin: config.corsOrigins,
      exposedHeaders: SERVER_TIME_HEADER,
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    }),
  );
  app.use(routers);
  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}
