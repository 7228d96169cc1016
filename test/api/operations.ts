import { features } from '@ekraah/backend/features';
import { MAX_JSON_BYTES } from '@ekraah/backend/middleware/body-parsers';
import { buildEndpointPath } from '@ekraah/core/api/endpoint';
import { ERROR_STATUSES } from '@ekraah/core/errors';

// Engine.IO's message type, Socket.IO's event type, and the id of a socket's first acknowledgement.
const PACKET_PREFIX = '420';

const routes = features
  .flatMap((feature) => feature.routes ?? [])
  .map(({ endpoint }) => ({ ...endpoint, name: `${endpoint.method} ${endpoint.path}` }));

const socketEvents = features
  .flatMap((feature) => feature.socketHandlers ?? [])
  .map(({ event }) => ({ ...event, body: event.payload, isSocketEvent: true }));

/** The declaration of every socket event and route that the server serves. */
export const OPERATIONS = [...socketEvents, ...routes];

const SIGNED_IN_ROLES = ['owner', 'driver', 'rider', 'coRider', 'stranger', 'reviewer'];

export const ROLES = [...SIGNED_IN_ROLES, 'nobody'];

/** Each valid request succeeds for the first role of its rule. */
export const ALLOWED_ROLES = {
  public: ['nobody', ...SIGNED_IN_ROLES],
  signedIn: SIGNED_IN_ROLES,
  reviewer: ['reviewer'],
  owner: ['owner'],
  ownerOrReviewer: ['owner', 'reviewer'],
  rideDriver: ['driver'],
  rideMember: ['rider', 'driver', 'coRider'],
  bookingRider: ['rider'],
  bookingDriver: ['driver'],
  bookingRiderOrDriver: ['rider', 'driver'],
};

export function getClient({ backend, users }, request, role) {
  return { ...users, nobody: backend.anonymous, owner: users.rider, ...request.roles }[role];
}

/** Resolves to `{status, body}`. A socket's acknowledgement gets the status of its error code. */
export function callOperation(client, operation, request) {
  return operation.isSocketEvent
    ? emitEvent(client, operation, request)
    : callRoute(client, operation, request);
}

function callRoute(client, endpoint, { params, query = {}, body, file, headers }) {
  const path = `${buildEndpointPath(endpoint, params)}?${new URLSearchParams(query)}`;
  return client.sendRequest(endpoint.method, path, file ? toFormData(file) : body, headers);
}

function toFormData(file) {
  const form = new FormData();
  form.append('file', new Blob([file], { type: 'image/jpeg' }), 'upload.jpg');
  return form;
}

async function emitEvent(client, event, { body }) {
  let socket;
  try {
    socket = await client.connectSocket();
  } catch (error) {
    if (!error.data) throw error;
    return toResponse({ error: error.data });
  }

  // The server closes a socket that sends an oversized packet, which rejects the acknowledgement.
  const ack = await socket.emitWithAck(event.name, body).catch((error) => {
    const packetBytes = Buffer.byteLength(PACKET_PREFIX + JSON.stringify([event.name, body]));
    if (packetBytes > MAX_JSON_BYTES) return { error: { code: 'too_large' } };
    throw new Error(`The socket closed on a ${event.name} of ${packetBytes} bytes`, {
      cause: error,
    });
  });
  socket.close();
  return toResponse(ack);
}

function toResponse({ error }) {
  return error
    ? { status: ERROR_STATUSES[error.code], body: { error } }
    : { status: 200, body: {} };
}
