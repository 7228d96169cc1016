import type { BodyOf, Endpoint, ResponseOf } from '@ekraah/core/api/endpoint';
import axios from 'axios';

/** Calls an endpoint that needs no sign-in and has no path parameters. */
export async function callDevEndpoint<E extends Endpoint>(
  apiUrl: string,
  endpoint: E,
  body?: BodyOf<E>,
): Promise<ResponseOf<E>> {
  const { method, path } = endpoint;
  const response = await axios.request<ResponseOf<E>>({ method, url: apiUrl + path, data: body });
  return response.data;
}
