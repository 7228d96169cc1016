import { randomUUID } from 'node:crypto';
import { startTestBackend } from '@ekraah/test/backend';
import { createOfferedRide } from '@ekraah/test/booking-scenarios';
import { createBooking } from '@ekraah/test/bookings';
import { readMetric } from '@ekraah/test/metrics';
import { afterAll, expect, it } from 'vitest';
import { enqueueJobs } from '../lib/jobs';
import { readSettings } from '../lib/settings';
import { startMetricsServer } from './metrics-server';

const backend = await startTestBackend({ logLevel: 'silent' });
const { port, stop } = await startMetricsServer(backend.context, { host: '127.0.0.1', port: 0 });
afterAll(() => stop());

it('serves no metrics on the public port', async () => {
  expect((await backend.anonymous.get('/metrics')).status).toBe(404);
});

it('listens on loopback by default', () => {
  expect(readSettings(['METRICS_HOST'])).toEqual({ METRICS_HOST: '127.0.0.1' });
});

it('counts requests by route pattern and status', async () => {
  await backend.anonymous.get(`/bookings/${randomUUID()}`);
  await backend.anonymous.get(`/bookings/${randomUUID()}`);

  const series = 'ekraah_http_requests_total{method="GET",route="/bookings/:id",status="401"}';
  expect(await readMetric(port, series)).toBe(2);
});

it('records the latency of each route', async () => {
  await backend.anonymous.get('/health');

  const series = 'ekraah_http_request_duration_seconds_sum{method="GET",route="/health"}';
  expect(await readMetric(port, series)).toBeGreaterThan(0);
});

it('counts a socket only while it is connected', async () => {
  const socket = await (await backend.createUser()).connectSocket();
  expect(await readMetric(port, 'ekraah_sockets ')).toBe(1);

  socket.close();

  await expect.poll(() => readMetric(port, 'ekraah_sockets ')).toBe(0);
});

it('counts the jobs that no worker has taken', async () => {
  await enqueueJobs(backend.context, 'job-without-handler', [randomUUID(), randomUUID()]);

  await expect.poll(() => readMetric(port, 'ekraah_backlog{queue="jobs"}')).toBe(2);
});

it('counts the payments that wait for a failing gateway', async () => {
  const { rider, ride } = await createOfferedRide(backend);
  await backend.setFaults({ gateway: 'fail' });

  await createBooking(rider, ride);

  await expect.poll(() => readMetric(port, 'ekraah_backlog{queue="payments"}')).toBe(1);
});

it('reports when the sweep last completed', async () => {
  await backend.runSweep();

  const series = 'ekraah_sweep_completed_timestamp_seconds{sweep="deadlines"}';
  expect(await readMetric(port, series)).toBeGreaterThan(0);
});

it("reports the process's memory", async () => {
  expect(await readMetric(port, 'process_resident_memory_bytes')).toBeGreaterThan(0);
});
