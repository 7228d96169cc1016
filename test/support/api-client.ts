import { io } from 'socket.io-client';

/** Calls the API over HTTP as one user, or as nobody. Each call resolves to `{status, body}`. */
export function createApiClient(baseUrl, token?) {
  async function sendRequest(method, path, body?, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
    });
    const hasJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  return {
    sendRequest,
    get: (path, query?) =>
      sendRequest('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path, body?, headers?) => sendRequest('POST', path, body, headers),
    put: (path, body?) => sendRequest('PUT', path, body),
    patch: (path, body?) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),

    uploadFile(path, bytes, { method = 'POST', type = 'image/jpeg' } = {}) {
      const form = new FormData();
      form.append('file', new Blob([bytes], { type }), 'upload.jpg');
      return sendRequest(method, path, form);
    },

    /** The socket closes with the server, and does not reconnect. */
    connectSocket(extraHeaders = {}) {
      const socket = io(baseUrl, {
        transports: ['websocket'],
        auth: { token },
        extraHeaders,
        forceNew: true,
        reconnection: false,
      });
      return new Promise((resolve, reject) => {
        socket.once('connect', () => resolve(socket));
        socket.once('connect_error', reject);
      });
    },
  };
}

/** Returns the body of a successful response, and throws on any other. For a test's setup steps. */
export async function requireSuccess(pendingResponse) {
  const { status, body } = await pendingResponse;
  if (status >= 300)
    throw new Error(`Expected a 2xx status, received ${status}: ${JSON.stringify(body)}`);
  return body;
}
