import type { PayloadOf, SocketEvent } from '@ekraah/core/api/socket-event';
import type { Server } from 'socket.io';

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
  constructor(private readonly io: Server) {}

  emitToUsers<Event extends SocketEvent>(
    userIds: string[],
    event: Event,
    payload: PayloadOf<Event>,
  ): void {
    // Socket.IO broadcasts to every socket when the list of rooms is empty.
    if (userIds.length > 0) this.io.to(userIds.map(getUserRoom)).emit(event.name, payload);
  }

  disconnectUser(userId: string): void {
    this.io.in(getUserRoom(userId)).disconnectSockets(true);
  }

  disconnectSession(sessionId: string): void {
    this.io.in(getSessionRoom(sessionId)).disconnectSockets(true);
  }
}
