import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { features } from '../features';
import { createOpenApiDocument } from './document';

const document = createOpenApiDocument(features);

it('matches docs/openapi.json, which `npm run docs:openapi` writes', async () => {
  const publishedJson = await readFile(
    new URL('../../../docs/openapi.json', import.meta.url),
    'utf8',
  );

  expect(JSON.parse(publishedJson)).toEqual(document);
});

it('describes a query parameter with its limits', () => {
  expect(document.paths['/rides/search'].get.parameters).toContainEqual({
    name: 'toleranceMin',
    in: 'query',
    required: false,
    schema: { type: 'integer', minimum: 1, maximum: 720 },
  });
});

it('refers to a shared entity by name', () => {
  const { content } = document.paths['/bookings/{id}'].get.responses[200];

  expect(content['application/json'].schema).toEqual({ $ref: '#/components/schemas/Booking' });
});
