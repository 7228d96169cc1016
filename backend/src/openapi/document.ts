import type { Endpoint } from '@ekraah/core/api/endpoint';
import * as entities from '@ekraah/core/entities';
import { ERROR_STATUSES, FIELD_ERROR_DESCRIPTIONS } from '@ekraah/core/errors';
import { latLngSchema, namedPointSchema, pointSchema } from '@ekraah/core/schema';
import type { AnySchema } from 'yup';
import packageJson from '../../package.json';
import type { Feature } from '../lib/feature';
import { listFields, toJsonSchema, type JsonSchema } from './json-schema';

const PATH_PARAM_PATTERN = /:(\w+)/g;

const COMPONENT_NAMES = new Map<AnySchema, string>([
  [entities.bookingSchema, 'Booking'],
  [entities.noticeSchema, 'Notice'],
  [entities.preferencesSchema, 'Preferences'],
  [entities.publicProfileSchema, 'PublicProfile'],
  [entities.quoteSchema, 'Quote'],
  [entities.rideSchema, 'Ride'],
  [entities.userSchema, 'User'],
  [entities.vehicleSchema, 'Vehicle'],
  [latLngSchema, 'LatLng'],
  [namedPointSchema, 'NamedPoint'],
  [pointSchema, 'Point'],
]);

const ERROR_SCHEMA = {
  type: 'object',
  required: ['error'],
  properties: {
    error: {
      type: 'object',
      required: ['code', 'message'],
      properties: {
        code: { enum: Object.keys(ERROR_STATUSES) },
        message: { type: 'string' },
        fields: {
          type: 'object',
          additionalProperties: { enum: Object.keys(FIELD_ERROR_DESCRIPTIONS) },
        },
      },
    },
  },
};

const FILE_UPLOAD_SCHEMA = {
  type: 'object',
  required: ['file'],
  properties: { file: { type: 'string', format: 'binary' } },
};

export function createOpenApiDocument(features: Feature[]) {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const { endpoint } of features.flatMap((feature) => feature.routes ?? [])) {
    const path = endpoint.path.replace(PATH_PARAM_PATTERN, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: toOperation(endpoint) };
  }

  return {
    openapi: '3.1.0',
    info: { title: 'Ekraah API', version: packageJson.version },
    security: [{ bearerToken: [] }],
    paths,
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: {
          description: 'The call was refused or failed.',
          content: toJsonContent(ERROR_SCHEMA),
        },
      },
      schemas: Object.fromEntries(
        [...COMPONENT_NAMES].map(([schema, name]) => [name, toJsonSchema(schema, convertSchema)]),
      ),
    },
  };
}

function toOperation(endpoint: Endpoint) {
  return {
    summary: endpoint.summary,
    'x-access': endpoint.access,
    ...(endpoint.access === 'public' && { security: [] }),
    parameters: listParameters(endpoint),
    ...(endpoint.body && { requestBody: { content: toJsonContent(convertSchema(endpoint.body)) } }),
    ...(endpoint.acceptsFile && {
      requestBody: { content: { 'multipart/form-data': { schema: FILE_UPLOAD_SCHEMA } } },
    }),
    responses: {
      [endpoint.status ?? 200]: { description: 'Success.', content: getResponseContent(endpoint) },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

function listParameters({ path, query }: Endpoint) {
  const pathParameters = [...path.matchAll(PATH_PARAM_PATTERN)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const queryParameters = listFields(query).map(({ name, schema, isRequired }) => ({
    name,
    in: 'query',
    required: isRequired,
    schema: convertSchema(schema),
  }));
  return [...pathParameters, ...queryParameters];
}

function getResponseContent({ file, response }: Endpoint) {
  if (file) return { [file.contentType]: {} };
  return toJsonContent(response ? convertSchema(response) : { type: 'object' });
}

function toJsonContent(schema: JsonSchema) {
  return { 'application/json': { schema } };
}

function convertSchema(schema: AnySchema): JsonSchema {
  const componentName = COMPONENT_NAMES.get(schema);
  return componentName
    ? { $ref: `#/components/schemas/${componentName}` }
    : toJsonSchema(schema, convertSchema);
}
