import { startTestBackend } from '@ekraah/test/backend';
import { expect, it } from 'vitest';

const backend = await startTestBackend({ supportEmail: 'care@ekraah.example' });

it('serves the configured support email', async () => {
  const { body } = await backend.anonymous.get('/support-contact');
  expect(body).toEqual({ email: 'care@ekraah.example' });
});
