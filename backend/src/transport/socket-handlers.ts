import { randomUUID } from 'node:crypto';
import type { SocketAck } from '@ekraah/core/api/socket-event';
import type { DefaultEventsMap, Server } from 'socket.io';
import { authenticateToken } from '../features/auth';
import { createChildContext, type Context } from '../lib/context';
import type { SocketHandler } from '../lib/feature';
import { getSessionRoom, getUserRoom } from '../lib/realtime';
import { parseJson } from '../lib/validation';
import { toApiError } from '../middleware/error-handler';
import { isAuthenticationError } from '../middleware/rate-limits';
import { createEventQueue } from './socket-event-queue';
import {
  limitSocketCalls,
  limitUnauthenticatedHandshakes,
  type Handshake,
} from './socket-rate-limits';

interface SocketData {
  userId: string;
  sessionId: string;
}

export type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

export function attachSocketHandlers(
  context: Context,
  io: SocketServer,
  handlers: SocketHandler[],
): void {
  io.use((socket, next) => {
    const eventContext = createEventContext(context, 'connect');
    authenticateHandshake(eventContext, socket.handshake).then(
      (data) => {
        socket.data = data;
        next();
      },
      (error: unknown) => {
        const apiError = toApiError(error, eventContext.logger);
        next(Object.assign(apiError, { data: apiError.toBody() }));
      },
    );
  });

  io.on('connection', (socket) => {
    const { userId, sessionId } = socket.data;
    void socket.join([getUserRoom(userId), getSessionRoom(sessionId)]);
    context.metrics.sockets.inc();
    socket.once('disconnect', () => context.metrics.sockets.dec());

    for (const handler of handlers) {
      socket.on(handler.event.name, createEventListener(context, handler, userId));
    }
  });
}

function createEventListener(context: Context, handler: SocketHandler, userId: string) {
  const { name: eventName, payload: payloadSchema } = handler.event;
  // Each event name has its own queue, so messages keep their order and never wait for a ping.
  const enqueueEvent = createEventQueue();

  async function dispatchEvent(rawPayload: unknown): Promise<SocketAck> {
    const eventContext = createEventContext(context, eventName);
    try {
      limitSocketCalls(eventContext, userId);
      const payload: unknown = parseJson(payloadSchema, rawPayload ?? {});
      await enqueueEvent(() => handler.handleEvent(eventContext, userId, payload));
      return { ok: true };
    } catch (error) {
      return { ok: false, error: toApiError(error, eventContext.logger).toBody() };
    }
  }

  return async (...args: unknown[]) => {
    const sendAck = args.find((arg): arg is (ack: SocketAck) => void => typeof arg === 'function');
    const ack = await dispatchEvent(args.find((arg) => arg !== sendAck));
    context.metrics.socketEvents.inc({ event: eventName, outcome: ack.ok ? 'ok' : ack.error.code });
    sendAck?.(ack);
  };
}

function createEventContext(context: Context, eventName: string): Context {
  return createChildContext(context, { req: { id: randomUUID(), event: eventName } });
}

async function authenticateHandshake(context: Context, handshake: Handshake): Promise<SocketData> {
  const token: unknown = handshake.auth.token;
  try {
    const caller = await authenticateToken(context, typeof token === 'string' ? token : undefined);
    limitSocketCalls(context, caller.user.id);
    return { userId: caller.user.id, sessionId: caller.sessionId };
  } catch (error) {
    if (isAuthenticationError(error)) await limitUnauthenticatedHandshakes(context, handshake);
    throw error;
  }
}
