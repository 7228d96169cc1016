import {
  buildEndpointPath,
  type Endpoint,
  type RequestOf,
  type ResponseOf,
} from '@ekraah/core/api/endpoint';
import { SERVER_TIME_HEADER } from '@ekraah/core/api/health';
import type { ErrorBody } from '@ekraah/core/errors';
import type { Page } from '@ekraah/core/schema';
import { SECOND_MS } from '@ekraah/core/time';
import axios, { type AxiosResponse } from 'axios';
import type { PickedPhoto } from '../device/types';
import { ApiError } from './api-error';
import { checkConnectivity } from './connectivity';
import { getPlatform } from './platform';
import { recordServerTime } from './server-clock';
import { endSession, getSessionToken } from './session';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 90 * SECOND_MS;

interface RequestOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
  timeoutMs?: number;
  file?: PickedPhoto;
  /** Receives the uploaded fraction of `file`, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

interface UntypedRequest extends RequestOptions {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

export type ApiRequest<E extends Endpoint> = RequestOf<E> &
  RequestOptions &
  (E extends { acceptsFile: true } ? { file: PickedPhoto } : unknown);

/** Calls an endpoint, and throws an `ApiError` unless it succeeds. */
export function callApi<E extends Endpoint>(
  endpoint: E,
  request: ApiRequest<E>,
): Promise<ResponseOf<E>> {
  return fetchJson(endpoint, request) as Promise<ResponseOf<E>>;
}

/** Calls a list endpoint for the page at `cursor`, or for its first page if that is null. */
export function fetchPage<Item>(
  endpoint: Endpoint,
  request: UntypedRequest,
  cursor: string | null,
): Promise<Page<Item>> {
  const query = { ...request.query, cursor: cursor ?? undefined };
  return fetchJson(endpoint, { ...request, query }) as Promise<Page<Item>>;
}

async function fetchJson(endpoint: Endpoint, request: UntypedRequest): Promise<unknown> {
  const token = getSessionToken();
  const { status, headers, data } = await sendRequest(endpoint, request);

  const serverTime: unknown = headers[SERVER_TIME_HEADER.toLowerCase()];
  if (typeof serverTime === 'string') recordServerTime(serverTime);
  if (status < 300) return data;

  // A late reply to an earlier session's request must not end the current one.
  const isCurrentSession = token !== null && token === getSessionToken();
  if (status === 401 && isCurrentSession) await endSession();
  // A proxy's error page has no error envelope.
  const errorBody = (data as { error?: ErrorBody } | null)?.error;
  throw new ApiError(
    errorBody ?? { code: 'unavailable', message: `${endpoint.path} returned status ${status}` },
  );
}

/** The absolute form of a URL in a response, which may be relative to the backend. */
export function resolveApiUrl(url: string): string {
  return url.startsWith('/') ? getPlatform().apiUrl + url : url;
}

export function getAuthHeaders(): Record<string, string> {
  const token = getSessionToken();
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

async function sendRequest(
  endpoint: Endpoint,
  { params, query, body, file, headers, signal, timeoutMs, onProgress }: UntypedRequest,
): Promise<AxiosResponse<unknown>> {
  const url = resolveApiUrl(buildEndpointPath(endpoint, params));
  try {
    return await axios.request({
      method: endpoint.method,
      url,
      params: query,
      data: file ? createFormData(file) : body,
      headers: {
        ...getAuthHeaders(),
        ...(file && { 'Content-Type': 'multipart/form-data' }),
        ...headers,
      },
      signal,
      timeout: timeoutMs ?? (file ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
      onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
      validateStatus: null,
    });
  } catch (error) {
    if (axios.isCancel(error)) throw error;
    checkConnectivity();
    throw new ApiError({ code: 'unreachable', message: `${endpoint.path}: ${String(error)}` });
  }
}

function createFormData(file: PickedPhoto): FormData {
  const formData = new FormData();
  // React Native's FormData also accepts a file descriptor, which the standard type omits.
  formData.append('file', file.formPart);
  return formData;
}
