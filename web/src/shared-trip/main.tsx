import { SECOND_MS } from '@ekraah/core/time';
import { QueryClientProvider } from '@tanstack/react-query';
import { createQueryClient } from '../api/query-client';
import { renderPage } from '../render-page';
import { SharedTripPage } from './SharedTripPage';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

// The page's path is /trip/:token.
const token = location.pathname.split('/')[2] ?? '';

renderPage(
  <QueryClientProvider client={createQueryClient(POLL_INTERVAL_MS)}>
    <SharedTripPage token={token} />
  </QueryClientProvider>,
);
