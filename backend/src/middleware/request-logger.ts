import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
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
      req: (request: Request) => ({ id: request.id, method: request.method }),
      res: (response: Response) => ({
        status: response.statusCode,
        route: response.locals.endpoint?.path,
      }),
    },
  });
}
