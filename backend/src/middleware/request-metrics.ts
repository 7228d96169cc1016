import type { RequestHandler } from 'express';
import type { Metrics } from '../lib/metrics';
import './locals';

// Web pages, preflights and unknown paths share one series, so that no client can add series.
const OTHER_LABELS = { method: 'other', route: 'other' };

export function createRequestMetrics(metrics: Metrics): RequestHandler {
  return (_request, response, next) => {
    const stopTimer = metrics.requestDuration.startTimer();
    response.once('finish', () => {
      const { endpoint } = response.locals;
      const labels = endpoint ? { method: endpoint.method, route: endpoint.path } : OTHER_LABELS;
      stopTimer(labels);
      metrics.requests.inc({ ...labels, status: response.statusCode });
    });
    next();
  };
}
