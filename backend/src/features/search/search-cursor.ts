import type { MatchRank } from '@ekraah/core/matching';
import { UUID_PATTERN } from '@ekraah/core/schema';
import { createInvalidCursorError } from '../../lib/pagination';

// A cursor holds the rank of a page's last match, so a ride published or filled between two pages
// neither repeats nor hides another.

export function encodeSearchCursor({ score, offsetMs, fit, ride }: MatchRank): string {
  const fields = [ride.id, score, offsetMs, fit.farePerSeatInr];
  return Buffer.from(fields.join(' ')).toString('base64url');
}

export function decodeSearchCursor(cursor: string): MatchRank {
  const [id = '', ...numberFields] = Buffer.from(cursor, 'base64url').toString().split(' ');
  const [score = NaN, offsetMs = NaN, farePerSeatInr = NaN] = numberFields.map(Number);
  if (!UUID_PATTERN.test(id) || ![score, offsetMs, farePerSeatInr].every(Number.isFinite)) {
    throw createInvalidCursorError();
  }
  return { score, offsetMs, fit: { farePerSeatInr }, ride: { id } };
}
