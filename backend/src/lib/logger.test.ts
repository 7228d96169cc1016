import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { createApiClient } from '@ekraah/test/api-client';
import { startTestBackend } from '@ekraah/test/backend';
import { Server } from 'socket.io';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { object } from 'yup';
import { features } from '../features';
import { createApiRouter } from '../transport/api-router';
import { createHttpApp } from '../transport/http-app';
import { startListening } from '../transport/http-server';
import { attachSocketHandlers } from '../transport/socket-handlers';
import { defineRoute, defineSocketHandler } from './feature';
import { enqueueJobs, startJobRunner } from './jobs';
import { createLogger } from './logger';
import { startSweeper } from './sweep';

const backend = await startTestBackend();
const { db, pool } = backend.context;
const { token, user } = await backend.createUser();
const otherUser = await backend.createUser();

const POSITION = { lat: 18.52043, lng: 73.85674 };
const SECRETS = [token, user.phone.slice(3), user.email, `${POSITION.lat}`, `${POSITION.lng}`];
const SECRET_TEXT = SECRETS.join(', ');

const lines = [];
beforeEach(() => void lines.splice(0));
const logger = createLogger('info', { write: (line) => lines.push(JSON.parse(line)) });

function warnAndFail(context) {
  context.logger.warn({ err: new Error(`Rejected ${SECRET_TEXT}`) }, 'The vendor failed');
  throw new Error('The handler failed', { cause: new Error(SECRET_TEXT) });
}

const failingRoute = defineRoute(
  { method: 'GET', path: '/failing', access: 'public' },
  warnAndFail,
);
const failingEvent = { name: 'failing', payload: object() };
const context = { ...backend.context, logger };
const routes = [...features.flatMap((feature) => feature.routes ?? []), failingRoute];
const server = createServer(createHttpApp(context, [createApiRouter(context, routes)]));
const io = new Server(server);
attachSocketHandlers(context, io, [defineSocketHandler(failingEvent, warnAndFail)]);
const port = await startListening(server, { host: '127.0.0.1', port: 0 }, 'PORT');
afterAll(() => void io.close());
const client = createApiClient(`http://127.0.0.1:${port}`, token);

function listLoggedSecrets() {
  return SECRETS.filter((secret) => JSON.stringify(lines).includes(secret));
}

it('logs a request with its route pattern and the id that the response carries', async () => {
  const { headers } = await client.get(`/bookings/${randomUUID()}`);

  await expect
    .poll(() => lines)
    .toMatchObject([
      {
        req: { id: headers.get('X-Request-Id'), method: 'GET' },
        res: { status: 404, route: '/bookings/:id' },
      },
    ]);
});

it('logs an unexpected error with the id of its request', async () => {
  const { headers } = await client.get('/failing');

  const line = lines.find(({ msg }) => msg === 'Unhandled error');
  expect(line).toMatchObject({
    req: { id: headers.get('X-Request-Id') },
    err: { message: 'The handler failed' },
  });
  expect(line.err.stack[0]).toContain('logger.test.ts');
});

async function emitFailingEvent() {
  const socket = await client.connectSocket();
  await socket.emitWithAck(failingEvent.name, {});
}

async function runFailingJob() {
  // A name of its own keeps the retry of an earlier job from running.
  const jobName = randomUUID();
  const expectedCount = lines.length + 2;
  await enqueueJobs(context, jobName, [randomUUID()]);
  const runner = await startJobRunner(context, pool, [{ jobName, handleJob: warnAndFail }]);
  await expect.poll(() => lines).toHaveLength(expectedCount);
  await runner.stop();
}

function runFailingSweep() {
  const sweeper = startSweeper(context, [warnAndFail], []);
  return sweeper.runSweep().finally(() => sweeper.stop());
}

describe.each([
  ['an HTTP request', 'req', () => client.get('/failing', POSITION)],
  ['a socket event', 'req', emitFailingEvent],
  ['a job', 'job', runFailingJob],
  ['a sweep', 'sweep', runFailingSweep],
])('%s that logs a warning and then throws', (_description, field, runOperation) => {
  const listLoggedIds = () => lines.filter((line) => line.err).map((line) => line[field].id);

  it('has its id on both lines', async () => {
    await runOperation();

    const [id] = listLoggedIds();
    expect(listLoggedIds()).toEqual([expect.any(String), id]);
  });

  it('has a different id from the next one', async () => {
    await runOperation();
    await runOperation();

    expect(new Set(listLoggedIds()).size).toBe(2);
  });

  it('logs no token, phone or coordinate', async () => {
    await runOperation();

    expect(listLoggedSecrets()).toEqual([]);
  });
});

it.each([
  ['a query string', () => client.get('/air', POSITION)],
  ['a path', () => client.get(`/shared-trips/${token}`)],
  ['an unknown path', () => client.get(`/unknown/${token}`, POSITION)],
  ['a body', () => client.post('/auth/otp', { phone: user.phone })],
  ['a malformed body', () => client.post('/auth/otp', `{"phone": ${user.phone}`)],
])('logs nothing from %s', async (_description, sendRequest) => {
  await sendRequest();

  await expect.poll(() => lines).toHaveLength(1);
  expect(listLoggedSecrets()).toEqual([]);
});

const updateOtherUser = (data) => db.user.update({ where: { id: otherUser.id }, data });

it.each([
  ['a Prisma validation error', () => updateOtherUser({ name: SECRET_TEXT, gender: POSITION })],
  ['a Prisma unique violation', () => updateOtherUser({ phone: user.phone })],
  ['a failed raw query', () => db.$queryRaw`SELECT ${SECRET_TEXT}::uuid`],
  ['a pg data exception', () => pool.query('SELECT $1::uuid', [`\n    at ${SECRET_TEXT}`])],
  ['a pg unique violation', () => pool.query('UPDATE users SET phone = $1', [user.phone])],
  ["a vendor's message", () => Promise.reject(new Error(`Rejected ${SECRET_TEXT}`))],
  ['an attached request', () => Promise.reject(Object.assign(new Error(), { body: SECRET_TEXT }))],
  ['a cause', () => Promise.reject(new Error('Failed', { cause: new Error(SECRET_TEXT) }))],
  ['a thrown object', () => Promise.reject({ message: SECRET_TEXT })],
])('logs no value from %s', async (_description, runFailingOperation) => {
  await runFailingOperation().catch((error) => logger.error({ err: error }, 'Failed'));

  expect(lines).toHaveLength(1);
  expect(listLoggedSecrets()).toEqual([]);
});

it('logs the SQLSTATE and the constraint of a database error', async () => {
  const error = await updateOtherUser({ phone: user.phone }).catch((failure) => failure);

  logger.error({ err: error }, 'Failed');

  expect(lines[0].err).toMatchObject({
    code: 'P2002',
    causes: [{ code: '23505', message: expect.stringContaining('users_phone_key') }],
  });
});

it('keeps the ids and the durations in a message', () => {
  const message = `Booking ${randomUUID()} timed out after 10000 ms`;

  logger.error({ err: new Error(message) }, 'Failed');

  expect(lines[0].err.message).toBe(message);
});
