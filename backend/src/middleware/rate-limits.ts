import type { RateLimitTier } from '@ekraah/core/api/endpoint';
import { MINUTE_MS } from '@ekraah/core/time';
import type { ErrorRequestHandler, Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, MemoryStore, rateLimit } from 'express-rate-limit';
import { defineServerState, type Context } from '../lib/context';
import { ApiError } from '../lib/errors';
import './locals';

export const STANDARD_CALLS_PER_MINUTE = 1200;
const STRICT_CALLS_PER_MINUTE = 120;
export const UNAUTHENTICATED_CALLS_PER_MINUTE = 600;

/** HTTP requests and socket handshakes add to the same count for an address. */
export const getUnauthenticatedLimit = defineServerState(() => {
  const store = new MemoryStore();
  const limitCalls = createRateLimiter(UNAUTHENTICATED_CALLS_PER_MINUTE, getAddressKey, store);
  return { store, limitCalls };
});

export function createRateLimiters(): Record<RateLimitTier, RequestHandler[]> {
  return {
    standard: [createRateLimiter(STANDARD_CALLS_PER_MINUTE, getCallerKey)],
    strict: [createRateLimiter(STRICT_CALLS_PER_MINUTE, getCallerKey)],
    unlimited: [],
  };
}

/** Counts only the calls that fail authentication, so it never refuses a valid token. */
export function createUnauthenticatedLimiter(context: Context): ErrorRequestHandler {
  const { limitCalls } = getUnauthenticatedLimit(context);
  return async (error: unknown, request, response, next) => {
    if (isAuthenticationError(error)) {
      await limitCalls(request, response, (limitError?: unknown) => next(limitError ?? error));
    } else {
      next(error);
    }
  };
}

export function isAuthenticationError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'unauthenticated';
}

function getAddressKey(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

/**
 * Indian carriers put many users behind one address. So a signed-in caller counts alone, and each
 * public route counts separately: a neighbour's map tiles cannot block the page of an SOS link.
 */
function getCallerKey(request: Request, { locals }: Response): string {
  return locals.caller?.user.id ?? `${getAddressKey(request)} ${locals.endpoint?.path ?? ''}`;
}

function createRateLimiter(
  callsPerMinute: number,
  getKey: (request: Request, response: Response) => string,
  store = new MemoryStore(),
): RequestHandler {
  return rateLimit({
    store,
    windowMs: MINUTE_MS,
    limit: callsPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    keyGenerator: getKey,
    handler: (_request, _response, next) => next(createRateLimitError(callsPerMinute)),
  });
}

export function createRateLimitError(callsPerMinute: number): ApiError {
  return new ApiError('rate_limited', `The limit of ${callsPerMinute} calls a minute is exceeded`);
}
