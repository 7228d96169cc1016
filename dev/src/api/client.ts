import {
  buildEndpointPath,
  type BodyOf,
  type Endpoint,
  type ParamsOf,
  type ResponseOf,
} from '@ekraah/core/api/endpoint';
import axios from 'axios';

export interface EndpointRequest<E extends Endpoint> {
  params?: ParamsOf<E>;
  body?: BodyOf<E>;
  token?: string;
}

export class ResponseError extends Error {
  constructor(
    { method, path }: Endpoint,
    readonly responseStatus: number,
    responseBody: unknown,
  ) {
    super(`${method} ${path} returned ${responseStatus}: ${JSON.stringify(responseBody)}`);
  }
}

/** The HTTP client of the dev panel, the test logins and the sample data. */
export async function callEndpoint<E extends Endpoint>(
  apiUrl: string,
  endpoint: E,
  { params, body, token }: EndpointRequest<E> = {},
): Promise<ResponseOf<E>> {
  const response = await axios.request<ResponseOf<E>>({
    method: endpoint.method,
    url: apiUrl + buildEndpointPath(endpoint, params),
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    data: body,
    // The backend is local, so HTTP_PROXY must not apply.
    proxy: false,
    validateStatus: null,
  });
  if (response.status >= 400) throw new ResponseError(endpoint, response.status, response.data);
  return response.data;
}
