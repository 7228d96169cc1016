import type { PayloadOf, SocketEvent } from '@ekraah/core/api/socket-event';
import type { Server } from 'socket.io';

const BATCH_EVENT_NAME = 'batch';
const BATCH_INTERVAL_MS = 50;

/** This many pings or notices usually fit the 8,000 bytes of one NOTIFY. */
const MAX_BATCH_LENGTH = 12;

type BatchedEvent = [userIds: string[], eventName: string, payload: unknown];

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

/**
 * Reaches sockets on every process. Events are addressed to users and never to a ride, so the
 * sender decides at each delivery who is still allowed to receive them.
 */
export class Realtime {
  private readonly batch: BatchedEvent[] = [];
  private batchTimer: NodeJS.Timeout | undefined;

  constructor(private readonly io: Server) {
    io.on(BATCH_EVENT_NAME, (events: BatchedEvent[]) => {
      for (const event of events) this.emitLocally(event);
    });
  }

  emitToUsers<Event extends SocketEvent>(
    userIds: string[],
    event: Event,
    payload: PayloadOf<Event>,
  ): void {
    // Socket.IO broadcasts to every socket when the list of rooms is empty.
    if (userIds.length > 0) this.io.to(userIds.map(getUserRoom)).emit(event.name, payload);
  }

  /**
   * For frequent events, which would otherwise queue ahead of chat messages. Under load they reach
   * other processes together, so an event from `emitToUsers` can overtake them.
   */
  emitInBatch<Event extends SocketEvent>(
    userIds: string[],
    event: Event,
    payload: PayloadOf<Event>,
  ): void {
    if (userIds.length === 0) return;
    const batchedEvent: BatchedEvent = [userIds, event.name, payload];
    this.emitLocally(batchedEvent);
    this.batch.push(batchedEvent);
    if (!this.batchTimer || this.batch.length >= MAX_BATCH_LENGTH) this.flushBatch();
  }

  disconnectUser(userId: string): void {
    this.io.in(getUserRoom(userId)).disconnectSockets(true);
  }

  disconnectSession(sessionId: string): void {
    this.io.in(getSessionRoom(sessionId)).disconnectSockets(true);
  }

  private emitLocally([userIds, eventName, payload]: BatchedEvent): void {
    this.io.local.to(userIds.map(getUserRoom)).emit(eventName, payload);
  }

  private flushBatch(): void {
    clearTimeout(this.batchTimer);
    this.batchTimer = undefined;
    if (this.batch.length === 0) return;
    this.io.serverSideEmit(BATCH_EVENT_NAME, this.batch.splice(0));
    this.batchTimer = setTimeout(() => this.flushBatch(), BATCH_INTERVAL_MS);
  }
}
