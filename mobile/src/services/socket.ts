import type {
  ClientSocketEvent,
  PayloadOf,
  SocketAck,
  SocketEvent,
} from '@ekraah/core/api/socket-event';
import type { ErrorBody } from '@ekraah/core/errors';
import { SECOND_MS } from '@ekraah/core/time';
import { useEffect, useEffectEvent } from 'react';
import { io, type Socket } from 'socket.io-client';
import type { Unsubscribe } from '../device/types';
import { ApiError } from './api-error';
import { checkConnectivity, isOnline, subscribeToConnectivity } from './connectivity';
import { getPlatform } from './platform';
import { endSession, getSessionToken, sessionStore } from './session';

const ACK_TIMEOUT_MS = 8 * SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 15 * SECOND_MS;

let currentSocket: Socket | undefined;

/** Keeps one socket connected for as long as the app is signed in and online. */
export function startSocket(): Unsubscribe {
  const socket = io(getPlatform().apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    auth: (sendAuth) => sendAuth({ token: getSessionToken() }),
  });
  currentSocket = socket;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  function updateConnection(): void {
    clearTimeout(retryTimeout);
    if (getSessionToken() !== null && isOnline()) socket.connect();
    else socket.disconnect();
  }

  // Socket.IO retries a lost connection with backoff, but not one that the server closed or refused.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') updateConnection();
    else if (socket.active) checkConnectivity();
  });
  socket.on('connect_error', (error: Error & { data?: ErrorBody }) => {
    if (error.data?.code === 'unauthenticated') void endSession();
    else if (!socket.active) retryTimeout = setTimeout(updateConnection, MAX_RECONNECT_DELAY_MS);
  });

  const unsubscribeFromSession = sessionStore.subscribe(updateConnection);
  const unsubscribeFromConnectivity = subscribeToConnectivity(updateConnection);
  updateConnection();

  return () => {
    unsubscribeFromSession();
    unsubscribeFromConnectivity();
    clearTimeout(retryTimeout);
    socket.disconnect();
  };
}

/** Emits an event, and throws an `ApiError` unless the server accepts it. Nothing is buffered. */
export async function emitSocketEvent<Event extends ClientSocketEvent>(
  event: Event,
  payload: PayloadOf<Event>,
): Promise<void> {
  const socket = getSocket();
  if (!socket.connected) {
    throw new ApiError({ code: 'offline', message: `${event.name} needs a connected socket` });
  }
  const ack = (await socket
    .timeout(ACK_TIMEOUT_MS)
    .emitWithAck(event.name, payload)
    .catch((error: unknown) => {
      throw new ApiError({ code: 'unreachable', message: `${event.name}: ${String(error)}` });
    })) as SocketAck;
  if (!ack.ok) throw new ApiError(ack.error);
}

export function useSocketEvent<Event extends SocketEvent>(
  event: Event,
  handler: (payload: PayloadOf<Event>) => void,
): void {
  const handleEvent = useEffectEvent(handler);
  const eventName = event.name;

  useEffect(() => {
    const listener = (payload: PayloadOf<Event>) => handleEvent(payload);
    const socket = getSocket().on(eventName, listener);
    return () => void socket.off(eventName, listener);
  }, [eventName]);
}

/** Calls `handler` now if connected, and after each reconnection, when events may have been lost. */
export function useSocketConnect(handler: () => void): void {
  const handleConnect = useEffectEvent(handler);

  useEffect(() => {
    const listener = () => handleConnect();
    const socket = getSocket().on('connect', listener);
    if (socket.connected) listener();
    return () => void socket.off('connect', listener);
  }, []);
}

function getSocket(): Socket {
  if (!currentSocket) throw new Error('getSocket was called before startServices');
  return currentSocket;
}
