import type { AnySchema, InferType } from 'yup';

/**
 * Who may call an endpoint. The HTTP layer enforces sign-in and the reviewer role. The other rules
 * depend on the resource, so its service checks them before anything else.
 */
export type AccessRule =
  | 'public'
  | 'signedIn'
  | 'reviewer'
  | 'owner'
  | 'ownerOrReviewer'
  | 'rideDriver'
  | 'rideMember'
  | 'bookingRider'
  | 'bookingDriver'
  | 'bookingRiderOrDriver';

export type RateLimitTier = 'standard' | 'strict' | 'unlimited';

/** One HTTP call. The server's routes, the typed clients and the OpenAPI document derive from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Parameters named `id` or ending in `Id` are UUIDs. */
  path: string;
  summary: string;
  access: AccessRule;
  /** Defaults to `standard`. */
  rateLimit?: RateLimitTier;
  query?: AnySchema;
  body?: AnySchema;
  /** The request is multipart, with one part named `file`. */
  acceptsFile?: true;
  /** The success status. Defaults to 200. */
  status?: 201;
  /** The JSON response. An endpoint with neither `response` nor `file` returns `{}`. */
  response?: AnySchema;
  /** The headers of a binary response. */
  file?: { contentType: string; cacheControl: string };
}

export function defineEndpoint<const Definition extends Endpoint>(
  endpoint: Definition,
): Definition {
  return endpoint;
}

type ParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type InferPart<Definition, Part extends string> =
  Definition extends Record<Part, infer Schema extends AnySchema> ? InferType<Schema> : undefined;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type QueryOf<E extends Endpoint> = InferPart<E, 'query'>;
export type BodyOf<E extends Endpoint> = InferPart<E, 'body'>;
export type ResponseOf<E extends Endpoint> = InferPart<E, 'response'>;

/** The arguments of a client call: only the parts that the endpoint declares. */
export type RequestOf<E extends Endpoint> = ([ParamNames<E['path']>] extends [never]
  ? { params?: undefined }
  : { params: ParamsOf<E> }) &
  (E extends { query: AnySchema } ? { query: QueryOf<E> } : { query?: undefined }) &
  (E extends { body: AnySchema } ? { body: BodyOf<E> } : { body?: undefined });

export function buildEndpointPath(endpoint: Endpoint, params: Record<string, string> = {}): string {
  return endpoint.path.replace(/:(\w+)/g, (_placeholder, name: string) => {
    const value = params[name];
    if (value === undefined) throw new Error(`params.${name} is required by ${endpoint.path}`);
    return encodeURIComponent(value);
  });
}
