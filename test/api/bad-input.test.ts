import { inspect } from 'node:util';
import { MINUTE_MS } from '@ekraah/core/time';
import { afterAll, expect, it, vi } from 'vitest';
import { generateBadRequests } from './bad-requests';
import { createApiFixture } from './fixture';
import { ALLOWED_ROLES, callOperation, getClient, OPERATIONS } from './operations';
import { listResponseProblems } from './response-schema';
import { buildValidRequests } from './valid-requests';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const SAMPLE_SIZE = Number(process.env.BAD_INPUT_SAMPLE_SIZE ?? 3);

vi.setConfig({ testTimeout: SAMPLE_SIZE * MINUTE_MS });

const fixture = await createApiFixture();
const { users, completed, upcoming, records, snapshot } = fixture;
const validRequests = buildValidRequests(fixture);
const knownIds = [
  users.rider,
  users.reviewer,
  completed.ride,
  upcoming.ride,
  completed.booking,
  records.spareVehicle,
].map(({ id }) => id);

let skippedMs = 0;

afterAll(() => vi.restoreAllMocks());

/** A call that the rate limiter refuses tests nothing, so it is repeated in the next window. */
async function callWithinRateLimit(client, operation, request) {
  const response = await callOperation(client, operation, request);
  if (response.body.error?.code !== 'rate_limited') return response;
  skippedMs += MINUTE_MS;
  vi.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + skippedMs);
  return callOperation(client, operation, request);
}

it.each(OPERATIONS.map((operation, index) => [operation.name, operation, index]))(
  '%s accepts bad input or refuses it, with no server error or partial write',
  async (name, operation, index) => {
    const validRequest = validRequests[name];
    const client = getClient(fixture, validRequest, ALLOWED_ROLES[operation.access][0]);
    const options = { seed: SEED * OPERATIONS.length + index, sampleSize: SAMPLE_SIZE, knownIds };
    const failures = [];

    for (const { path, value, request } of generateBadRequests(operation, validRequest, options)) {
      const response = await callWithinRateLimit(client, operation, request);
      const changedTables = await snapshot.revertChanges();

      const problems = listResponseProblems(operation, response);
      if (response.status >= 500) problems.push('is a server error');
      if (response.status >= 400)
        problems.push(...changedTables.map((table) => `changed ${table}`));
      if (problems.length > 0) {
        const input = `${path} = ${inspect(value, { maxStringLength: 100 })}`;
        failures.push({ input, status: response.status, problems });
      }
    }

    expect(failures).toEqual([]);
  },
);
