import { createApiClient } from '@ekraah/test/api-client';
import { startTestBackend } from '@ekraah/test/backend';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

const backend = await startTestBackend({ trustedProxyCount: 1 });
const { anonymous } = backend;

// The limiter reads the system time, which is stopped so that no window ends on a slow machine.
vi.setSystemTime(new Date());
afterAll(() => void vi.useRealTimers());

/** Returns the distinct statuses of `count` sequential requests. */
async function sendRepeatedly(count, sendRequest) {
  const statuses = new Set();
  for (let index = 0; index < count; index++) statuses.add((await sendRequest()).status);
  return [...statuses];
}

describe('after 600 calls with a bad token from one address', () => {
  const client = createApiClient(backend.url, 'unknown-token');
  beforeAll(async () => {
    expect(await sendRepeatedly(600, () => client.get('/me'))).toEqual([401]);
  });

  it('refuses the next one with 429 and Retry-After', async () => {
    const response = await client.get('/me');

    expect([response.status, response.headers.get('Retry-After')]).toEqual([429, '60']);
  });

  it('still serves a signed-in user at that address', async () => {
    const user = await backend.createUser();

    expect((await user.get('/me')).status).toBe(200);
  });
});

describe('after 120 failed sign-ins from one address', () => {
  const signInFrom = (address) =>
    anonymous.post('/auth/google', { idToken: 'malformed' }, { 'X-Forwarded-For': address });
  beforeAll(async () => {
    expect(await sendRepeatedly(120, () => signInFrom('192.0.2.1'))).toEqual([401]);
  });

  it('refuses the next one with 429', async () => {
    expect((await signInFrom('192.0.2.1')).status).toBe(429);
  });

  it('does not limit another address', async () => {
    expect((await signInFrom('192.0.2.2')).status).toBe(401);
  });
});

it('counts each public route separately', async () => {
  await sendRepeatedly(3, () => anonymous.get('/map/metadata'));

  const { headers } = await anonymous.get('/shared-trips/unknown');

  expect(headers.get('RateLimit-Remaining')).toBe('1199');
});

it('counts each signed-in user separately, across routes', async () => {
  const [user, neighbour] = [await backend.createUser(), await backend.createUser()];
  await sendRepeatedly(3, () => neighbour.get('/me'));
  await user.get('/me/trips');

  const { headers } = await user.get('/me');

  expect(headers.get('RateLimit-Remaining')).toBe('1198');
});
