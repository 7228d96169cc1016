import { SERVER_TIME_HEADER } from '@ekraah/core/api/health';
import { mockBackend } from './render-app';
import fixtures from './screen-fixtures.json';

/** Answers requests with the bodies recorded for `userId`, and those in `extraBodies`. */
export function replayResponses(userId, extraBodies = {}) {
  const headers = { [SERVER_TIME_HEADER.toLowerCase()]: fixtures.serverTime };
  const entries = Object.entries({ ...fixtures.responsesByUserId[userId], ...extraBodies });
  mockBackend(Object.fromEntries(entries.map(([key, data]) => [key, { data, headers }])));
}
