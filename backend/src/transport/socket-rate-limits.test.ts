import { createApiClient } from '@ekraah/test/api-client';
import { startTestBackend } from '@ekraah/test/backend';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { limitSocketCalls } from './socket-rate-limits';

const RATE_LIMITED = { data: { code: 'rate_limited' } };
const UNAUTHENTICATED = { data: { code: 'unauthenticated' } };

const backend = await startTestBackend({ trustedProxyCount: 1 });

// The limiter reads the system time, which is stopped so that no window ends on a slow machine.
vi.setSystemTime(new Date());
afterAll(() => void vi.useRealTimers());

describe('after 600 handshakes without a token from one address', () => {
  const headers = { 'X-Forwarded-For': '192.0.2.1' };
  const client = createApiClient(backend.url, 'unknown-token');
  beforeAll(async () => {
    for (let index = 0; index < 600; index++) {
      await expect(backend.anonymous.connectSocket(headers)).rejects.toMatchObject(UNAUTHENTICATED);
    }
  });

  it('refuses a handshake with a bad token as rate_limited', async () => {
    await expect(client.connectSocket(headers)).rejects.toMatchObject(RATE_LIMITED);
  });

  it('refuses an HTTP request with a bad token with 429', async () => {
    expect((await client.sendRequest('GET', '/me', undefined, headers)).status).toBe(429);
  });

  it("ignores an address that the client sent ahead of the proxy's", async () => {
    const connection = client.connectSocket({ 'X-Forwarded-For': '192.0.2.2, 192.0.2.1' });

    await expect(connection).rejects.toMatchObject(RATE_LIMITED);
  });

  it('does not limit another address', async () => {
    const connection = client.connectSocket({ 'X-Forwarded-For': '192.0.2.2' });

    await expect(connection).rejects.toMatchObject(UNAUTHENTICATED);
  });

  it('still connects a signed-in user at that address', async () => {
    const user = await backend.createUser();

    expect((await user.connectSocket(headers)).connected).toBe(true);
  });
});

it("counts a user's handshakes towards their 1,200 socket events", async () => {
  const user = await backend.createUser();
  for (let index = 0; index < 1199; index++) limitSocketCalls(backend.context, user.id);

  await user.connectSocket();

  await expect(user.connectSocket()).rejects.toMatchObject(RATE_LIMITED);
});
