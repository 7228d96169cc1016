import { startTestBackend } from '@ekraah/test/backend';
import { expect, it } from 'vitest';

const { anonymous } = await startTestBackend();

it('returns 404 in the error envelope for an unknown route', async () => {
  const response = await anonymous.get('/unknown');

  expect(response).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
});

it('names a missing field', async () => {
  const response = await anonymous.post('/auth/google', {});

  expect(response).toMatchObject({
    status: 422,
    body: { error: { fields: { idToken: 'required' } } },
  });
});

it.each([
  ['malformed JSON', '{"idToken":'],
  ['a number for a string', '{"idToken":5}'],
  ['an array for an object', '[]'],
  ['a NUL character', '{"idToken":"a\\u0000"}'],
  ['an unpaired surrogate', '{"idToken":"\\ud800"}'],
  ['a constructor key', '{"idToken":"a","constructor":1}'],
  ['deep nesting', `{"idToken":"a","extra":${'['.repeat(5000)}${']'.repeat(5000)}}`],
])('returns 422 for %s', async (_description, body) => {
  expect((await anonymous.post('/auth/google', body)).status).toBe(422);
});

it('returns 413 for an oversized body', async () => {
  const response = await anonymous.post('/auth/google', { idToken: 'a'.repeat(100_000) });

  expect(response.status).toBe(413);
});
