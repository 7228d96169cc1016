import type { IncomingHttpHeaders } from 'node:http';
import type { BodyOf, Endpoint, ParamsOf, QueryOf, ResponseOf } from '@ekraah/core/api/endpoint';
import type { ClientSocketEvent, PayloadOf } from '@ekraah/core/api/socket-event';
import type { Context } from './context';
import type { Row } from './database';
import type { JobHandler } from './jobs';
import type { SweepQueue, SweepTask } from './sweep';

/** What a feature directory contributes to the server. */
export interface Feature {
  routes?: Route[];
  socketHandlers?: SocketHandler[];
  jobHandlers?: JobHandler[];
  /** These run in turn, so slow work, such as a call to a vendor, belongs in `sweepQueues`. */
  sweepTasks?: SweepTask[];
  sweepQueues?: SweepQueue[];
  /** Runs before the server accepts requests, for example to load a cache. */
  onStart?: (context: Context) => Promise<unknown>;
  /** Runs after requests and jobs have drained. */
  onStop?: (context: Context) => Promise<unknown>;
}

export interface Caller {
  user: Row.User;
  sessionId: string;
}

type RouteRequest<E extends Endpoint> = {
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  file: E extends { acceptsFile: true } ? Buffer : undefined;
  headers: IncomingHttpHeaders;
} & (E['access'] extends 'public' ? object : Caller);

type RouteResult<E extends Endpoint> = E extends { file: object }
  ? Uint8Array
  : E extends { response: object }
    ? ResponseOf<E>
    : unknown;

export interface Route {
  endpoint: Endpoint;
  handleRequest: (context: Context, request: object) => unknown;
}

export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handleRequest: (
    context: Context,
    request: RouteRequest<E>,
  ) => RouteResult<E> | Promise<RouteResult<E>>,
): Route {
  // The router builds the request from the schemas of the same endpoint.
  return {
    endpoint,
    handleRequest: (context, request) => handleRequest(context, request as RouteRequest<E>),
  };
}

export interface SocketHandler {
  event: ClientSocketEvent;
  handleEvent: (context: Context, userId: string, payload: unknown) => Promise<unknown>;
}

export function defineSocketHandler<Event extends ClientSocketEvent>(
  event: Event,
  handleEvent: (context: Context, userId: string, payload: PayloadOf<Event>) => Promise<unknown>,
): SocketHandler {
  return { event, handleEvent };
}
