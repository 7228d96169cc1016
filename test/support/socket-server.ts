import { EventEmitter } from 'node:events';

function createServerState() {
  return { isAccepting: false, socket: null, receivedEvents: [], nextAcks: [] };
}

let state = createServerState();

/** The part of a Socket.IO client that the app uses. */
class ClientSocket extends EventEmitter {
  active = false;
  connected = false;

  connect() {
    this.active = true;
    if (this.connected || !state.isAccepting) return;
    this.connected = true;
    this.emit('connect');
  }

  disconnect() {
    this.active = false;
    this.connected = false;
  }

  timeout() {
    return this;
  }

  async emitWithAck(name, payload) {
    state.receivedEvents.push({ name, payload });
    return state.nextAcks.shift() ?? { ok: true };
  }
}

/** Replaces the `io` of socket.io-client in the app's tests. */
export function io() {
  state.socket = new ClientSocket();
  return state.socket;
}

/** A stand-in for the backend's socket server. It is unreachable until it accepts connections. */
export const socketServer = {
  resetState() {
    state = createServerState();
  },

  acceptConnections() {
    state.isAccepting = true;
    if (state.socket?.active) state.socket.connect();
  },

  /** Delivers each `[name, payload]` to the app. */
  replayEvents(events) {
    for (const [name, payload] of events) state.socket.emit(name, payload);
  },

  refuseNextEvent(code) {
    state.nextAcks.push({ ok: false, error: { code, message: `Refused with ${code}` } });
  },

  /** The payload of each event of this name that the app has emitted, oldest first. */
  listPayloads(eventName) {
    return state.receivedEvents
      .filter(({ name }) => name === eventName)
      .map(({ payload }) => payload);
  },
};
