import {
  buildEndpointPath,
  type Endpoint,
  type RequestOf,
  type ResponseOf,
} from '@ekraah/core/api/endpoint';
import { SERVER_TIME_HEADER } from '@ekraah/core/api/health';
import { SECOND_MS } from '@ekraah/core/time';
import axios from 'axios';
import { getErrorCode } from './errors';
import { recordServerTime } from './server-clock';
import { getSessionToken, setSessionToken } from './session-token';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

type ResultOf<E extends Endpoint> = E extends { file: object } ? Blob : ResponseOf<E>;

/** Calls the backend that served the page. A refused session token is discarded. */
export async function callApi<E extends Endpoint>(
  endpoint: E,
  { params, query, body }: RequestOf<E>,
): Promise<ResultOf<E>> {
  const token = endpoint.access === 'public' ? null : getSessionToken();
  try {
    const response = await axios.request<ResultOf<E>>({
      method: endpoint.method,
      url: buildEndpointPath(endpoint, params),
      params: query,
      data: body,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      responseType: endpoint.file ? 'blob' : 'json',
      timeout: REQUEST_TIMEOUT_MS,
    });
    recordServerTime(String(response.headers[SERVER_TIME_HEADER.toLowerCase()]));
    return response.data;
  } catch (error) {
    if (token && getErrorCode(error) === 'unauthenticated') setSessionToken(null);
    throw error;
  }
}
