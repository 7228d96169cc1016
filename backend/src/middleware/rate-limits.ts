import type { RateLimitTier } from '@ekraah/core/api/endpoint';
import { MINUTE_MS } from '@ekraah/core/time';
import type { RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { ApiError } from '../lib/errors';
import './locals';

export const STANDARD_CALLS_PER_MINUTE = 1200;
const STRICT_CALLS_PER_MINUTE = 120;

export function createRateLimitError(callsPerMinute: number): ApiError {
  return new ApiError('rate_limited', `The limit of ${callsPerMinute} calls a minute is exceeded`);
}

export function createRateLimiters(): Record<RateLimitTier, RequestHandler[]> {
  return {
    standard: [createRateLimiter(STANDARD_CALLS_PER_MINUTE)],
    strict: [createRateLimiter(STRICT_CALLS_PER_MINUTE)],
    unlimited: [],
  };
}

function createRateLimiter(callsPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: callsPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    // Indian carriers put many users behind one address, so a signed-in caller counts alone.
    keyGenerator: (request, response) =>
      response.locals.caller?.user.id ?? ipKeyGenerator(request.ip ?? ''),
    handler: (_request, _response, next) => next(createRateLimitError(callsPerMinute)),
  });
}
