import type { SocketAck } from '@ekraah/core/api/socket-event';
import { MINUTE_MS } from '@ekraah/core/time';
import { LRUCache } from 'lru-cache';
import type { DefaultEventsMap, Server } from 'socket.io';
import { authenticateToken } from '../features/auth';
import type { Context } from '../lib/context';
import type { SocketHandler } from '../lib/feature';
import { getSessionRoom, getUserRoom } from '../lib/realtime';
import { parseJson } from '../lib/validation';
import { toApiError } from '../middleware/error-handler';
import { createRateLimitError, STANDARD_CALLS_PER_MINUTE } from '../middleware/rate-limits';

const MAX_RATE_LIMITED_USERS = 50_000;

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
  const eventCounts = new LRUCache<string, number>({
    max: MAX_RATE_LIMITED_USERS,
    ttl: MINUTE_MS,
    noUpdateTTL: true,
  });

  async function dispatchEvent(
    handler: SocketHandler,
    userId: string,
    payload: unknown,
  ): Promise<SocketAck> {
    try {
      const eventCount = (eventCounts.get(userId) ?? 0) + 1;
      eventCounts.set(userId, eventCount);
      if (eventCount > STANDARD_CALLS_PER_MINUTE)
        throw createRateLimitError(STANDARD_CALLS_PER_MINUTE);
      await handler.handleEvent(context, userId, parseJson(handler.event.payload, payload ?? {}));
      return { ok: true };
    } catch (error) {
      const logger = context.logger.child({ event: handler.event.name });
      return { ok: false, error: toApiError(error, logger).toBody() };
    }
  }

  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    authenticateToken(context, typeof token === 'string' ? token : undefined).then(
      ({ user, sessionId }) => {
        socket.data = { userId: user.id, sessionId };
        next();
      },
      (error: unknown) => {
        const apiError = toApiError(error, context.logger);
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
      // Events of one name run one at a time, so messages keep their order and never wait for a ping.
      let previousEvent = Promise.resolve();
      socket.on(handler.event.name, (...args: unknown[]) => {
        const sendAck = args.find(
          (arg): arg is (ack: SocketAck) => void => typeof arg === 'function',
        );
        const payload = args.find((arg) => arg !== sendAck);
        previousEvent = previousEvent.then(async () => {
          const ack = await dispatchEvent(handler, userId, payload);
          const outcome = ack.ok ? 'ok' : ack.error.code;
          context.metrics.socketEvents.inc({ event: handler.event.name, outcome });
          sendAck?.(ack);
        });
      });
    }
  });
}
