import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { isOutageError } from '../lib/error-causes';
import { ApiError } from '../lib/errors';

const PAYLOAD_TOO_LARGE = 413;

/** Converts anything thrown into what the client may be told, and logs what is unexpected. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  // Express and its body parser mark errors that the request caused with a 4xx status.
  if (error instanceof Error && 'status' in error && Number(error.status) < 500) {
    return error.status === PAYLOAD_TOO_LARGE
      ? new ApiError('too_large', 'The request body exceeds the size limit')
      : new ApiError('invalid_input', 'The request has a malformed URL or JSON body');
  }
  if (isOutageError(error)) {
    logger.warn({ err: error }, 'Service unavailable');
    return new ApiError('unavailable', 'The database or another required service is unreachable');
  }
  logger.error({ err: error }, 'Unhandled error');
  return new ApiError('internal', 'Internal server error');
}

export const rejectUnknownRoute: RequestHandler = (request) => {
  throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
};

export const handleError: ErrorRequestHandler = (error, request, response, next) => {
  if (response.headersSent) {
    next(error);
    return;
  }
  const apiError = toApiError(error, request.log);
  response.status(apiError.status).json({ error: apiError.toBody() });
};
