import { Counter, Gauge, Histogram, Registry } from 'prom-client';

const DURATION_BUCKETS_SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10];

export type Metrics = ReturnType<typeof createMetrics>;

/** The metrics of one server. Every label comes from a declaration, and none from a request. */
export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requests: new Counter({
      name: 'ekraah_http_requests_total',
      help: 'HTTP responses.',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
    requestDuration: new Histogram({
      name: 'ekraah_http_request_duration_seconds',
      help: 'Time from the start of a request to the end of its response.',
      labelNames: ['method', 'route'],
      buckets: DURATION_BUCKETS_SECONDS,
      registers,
    }),
    sockets: new Gauge({ name: 'ekraah_sockets', help: 'Connected sockets.', registers }),
    socketEvents: new Counter({
      name: 'ekraah_socket_events_total',
      help: 'Events received from clients. The outcome is ok or an error code.',
      labelNames: ['event', 'outcome'],
      registers,
    }),
    activeJobs: new Gauge({ name: 'ekraah_jobs_active', help: 'Running jobs.', registers }),
    jobs: new Counter({
      name: 'ekraah_jobs_total',
      help: 'Finished attempts at jobs. The outcome is ok or failed.',
      labelNames: ['name', 'outcome'],
      registers,
    }),
    backlog: new Gauge({
      name: 'ekraah_backlog',
      help: 'Unfinished work in the whole database, so every process reports the same value.',
      labelNames: ['queue'],
      registers,
    }),
    sweepCompletionTime: new Gauge({
      name: 'ekraah_sweep_completed_timestamp_seconds',
      help: 'When this process last completed a sweep.',
      labelNames: ['sweep'],
      registers,
    }),
    sweepDuration: new Histogram({
      name: 'ekraah_sweep_duration_seconds',
      help: 'Time that a sweep took to finish all its due work.',
      labelNames: ['sweep'],
      buckets: DURATION_BUCKETS_SECONDS,
      registers,
    }),
    sweepFailures: new Counter({
      name: 'ekraah_sweep_failures_total',
      help: 'Sweep tasks that threw an error.',
      labelNames: ['task'],
      registers,
    }),
    connectionWaiters: new Gauge({
      name: 'ekraah_database_waiting_queries',
      help: 'Queries and transactions that wait for a pooled connection.',
      registers,
    }),
  };
}
