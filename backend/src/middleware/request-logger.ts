import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { createChildContext, type Context } from '../lib/context';
import './locals';

/** Logs the route pattern and never the URL or headers, which hold tokens and coordinates. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    genReqId(_request, response) {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    // The error handler logs the real error. pino-http would add one that only repeats the status.
    customErrorObject: (_request, _response, _error, fields: object) => ({
      ...fields,
      err: undefined,
    }),
    serializers: {
      req: serializeRequest,
      res: (response: Response) => ({
        status: response.statusCode,
        route: response.locals.endpoint?.path,
      }),
    },
  });
}

export function createRequestContext(context: Context, request: Request): Context {
  return createChildContext(context, { req: serializeRequest(request) });
}

function serializeRequest({ id, method }: Request) {
  return { id, method };
}
