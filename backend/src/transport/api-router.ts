import type { Endpoint } from '@ekraah/core/api/endpoint';
import { SERVER_TIME_HEADER } from '@ekraah/core/api/health';
import { UUID_PATTERN } from '@ekraah/core/schema';
import { Router, type Request, type RequestHandler } from 'express';
import type { Context } from '../lib/context';
import { ApiError } from '../lib/errors';
import type { Route } from '../lib/feature';
import { parseJson, parseQuery } from '../lib/validation';
import { createAuthentication } from '../middleware/authentication';
import { getBodyParser } from '../middleware/body-parsers';
import { createRateLimiters, createUnauthenticatedLimiter } from '../middleware/rate-limits';
import { createRequestContext } from '../middleware/request-logger';

const ID_PARAM_NAME = /^id$|Id$/;
const URL_SAFE_PATTERN = /^[\w.-]{1,128}$/;

export function createApiRouter(context: Context, routes: Route[]): Router {
  const router = Router();
  const rateLimiters = createRateLimiters();
  // Literal paths go first, so that /rides/search is not matched as /rides/:id.
  const sortedRoutes = routes.toSorted((a, b) => countParams(a.endpoint) - countParams(b.endpoint));
  for (const route of sortedRoutes) {
    const { endpoint } = route;
    const method = endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;
    router[method](
      endpoint.path,
      createAuthentication(context, endpoint),
      ...rateLimiters[endpoint.rateLimit ?? 'standard'],
      getBodyParser(endpoint),
      createRouteHandler(context, route),
    );
  }
  return router.use(createUnauthenticatedLimiter(context));
}

function countParams(endpoint: Endpoint): number {
  return endpoint.path.split(':').length - 1;
}

function createRouteHandler(context: Context, { endpoint, handleRequest }: Route): RequestHandler {
  return async (request, response) => {
    const query: unknown = endpoint.query && parseQuery(endpoint.query, { ...request.query });
    const body: unknown = endpoint.body && parseJson(endpoint.body, request.body ?? {});
    const result = await handleRequest(createRequestContext(context, request), {
      ...response.locals.caller,
      params: parseParams(request),
      query,
      body,
      file: request.file?.buffer,
      headers: request.headers,
    });

    response.status(endpoint.status ?? 200).set({
      [SERVER_TIME_HEADER]: context.clock.now().toISOString(),
      'Cache-Control': endpoint.file?.cacheControl ?? 'no-store',
    });
    if (endpoint.file) response.type(endpoint.file.contentType).send(result);
    else response.json(endpoint.response ? result : {});
  };
}

/** A malformed path parameter names no resource, so it is a 404. */
function parseParams(request: Request): Record<string, string> {
  const params: Record<string, string> = {};
  for (const [name, value] of Object.entries(request.params)) {
    const isId = ID_PARAM_NAME.test(name);
    if (typeof value !== 'string' || !(isId ? UUID_PATTERN : URL_SAFE_PATTERN).test(value)) {
      throw new ApiError('not_found', `The path parameter ${name} is malformed`);
    }
    params[name] = isId ? value.toLowerCase() : value;
  }
  return params;
}
