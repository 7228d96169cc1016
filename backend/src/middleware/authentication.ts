import type { Endpoint } from '@ekraah/core/api/endpoint';
import type { RequestHandler } from 'express';
import { authenticateToken } from '../features/auth';
import { isReviewer } from '../features/users';
import type { Context } from '../lib/context';
import { ApiError } from '../lib/errors';
import './locals';

export function createAuthentication(context: Context, endpoint: Endpoint): RequestHandler {
  return async (request, response, next) => {
    response.locals.endpoint = endpoint;
    if (endpoint.access !== 'public') {
      const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      const caller = await authenticateToken(context, token);
      if (endpoint.access === 'reviewer' && !isReviewer(context.config, caller.user)) {
        throw new ApiError('forbidden', 'Only a reviewer may call this endpoint');
      }
      response.locals.caller = caller;
    }
    next();
  };
}
