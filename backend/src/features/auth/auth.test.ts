import { DAY_MS } from '@ekraah/core/time';
import { createApiClient } from '@ekraah/test/api-client';
import { startTestBackend } from '@ekraah/test/backend';
import { describe, expect, it } from 'vitest';

const backend = await startTestBackend();

describe('POST /auth/google', () => {
  it('creates a user with an unfinished profile on the first sign-in', async () => {
    const { user } = await backend.signIn({ sub: 'first', name: 'Neha Joshi' });

    expect(user).toMatchObject({
      name: 'Neha Joshi',
      profileComplete: false,
      verification: 'none',
    });
  });

  it('returns the same user for concurrent sign-ins', async () => {
    const accounts = await Promise.all([1, 2, 3].map(() => backend.signIn({ sub: 'returning' })));

    expect(new Set(accounts.map((account) => account.id)).size).toBe(1);
  });

  it('rejects a token whose claims were changed after signing', async () => {
    const issueToken = async (sub) =>
      (await backend.anonymous.post('/dev/id-token', { sub, email: 'a@example.com', name: 'A' }))
        .body.idToken;
    const [header, , signature] = (await issueToken('signed')).split('.');
    const [, otherClaims] = (await issueToken('other')).split('.');

    const response = await backend.anonymous.post('/auth/google', {
      idToken: `${header}.${otherClaims}.${signature}`,
    });

    expect(response.status).toBe(401);
  });
});

describe('sessions', () => {
  it('rejects an unknown token', async () => {
    const response = await createApiClient(backend.url, 'unknown').get('/me');

    expect(response.status).toBe(401);
  });

  it('expires after 90 days without use', async () => {
    const rider = await backend.createUser();

    await backend.advanceClock(90 * DAY_MS);

    expect((await rider.get('/me')).status).toBe(401);
  });

  it('extends the expiry on use', async () => {
    const rider = await backend.createUser();
    await backend.advanceClock(60 * DAY_MS);
    await rider.get('/me');

    await backend.advanceClock(60 * DAY_MS);

    expect((await rider.get('/me')).status).toBe(200);
  });

  it('rejects the token after sign-out', async () => {
    const rider = await backend.createUser();

    await rider.post('/auth/sign-out');

    expect((await rider.get('/me')).status).toBe(401);
  });

  it('closes the socket on sign-out', async () => {
    const rider = await backend.createUser();
    const socket = await rider.connectSocket();

    await rider.post('/auth/sign-out');

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('refuses a socket without a token', async () => {
    await expect(backend.anonymous.connectSocket()).rejects.toMatchObject({
      data: { code: 'unauthenticated' },
    });
  });
});
