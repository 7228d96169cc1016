import type { AnySchema, InferType } from 'yup';
import type { ErrorBody } from '../errors';
import type { AccessRule } from './endpoint';

/** An event that the server emits. */
export interface SocketEvent {
  name: string;
  summary: string;
  payload: AnySchema;
}

/** An event that a client emits, and the server acknowledges with a `SocketAck`. */
export interface ClientSocketEvent extends SocketEvent {
  access: AccessRule;
}

export type PayloadOf<Event extends SocketEvent> = InferType<Event['payload']>;

export type SocketAck = { ok: true } | { ok: false; error: ErrorBody };

export function defineSocketEvent<const Event extends SocketEvent | ClientSocketEvent>(
  event: Event,
): Event {
  return event;
}
