import { randomUUID } from 'node:crypto';
import type { Config } from '../../lib/config';
import type { Transaction } from '../../lib/context';
import { computeKeyedHash, hashToken } from '../../lib/crypto';
import type { Row } from '../../lib/database';

export function createTripLink(
  { db, config, clock }: Transaction,
  subject: Pick<Row.TripLink, 'rideId' | 'userId' | 'bookingId' | 'sosEventId'>,
): Promise<Row.TripLink> {
  const id = randomUUID();
  const tokenHash = hashToken(deriveToken(config, id));
  return db.tripLink.create({ data: { ...subject, id, tokenHash, createdAt: clock.now() } });
}

export function getTripLinkUrl(config: Config, link: Row.TripLink): string {
  return `${config.publicUrl}/trip/${deriveToken(config, link.id)}`;
}

/** The server can send a link again, but a copy of the database does not reveal it. */
function deriveToken(config: Config, linkId: string): string {
  return computeKeyedHash(config, 'trip-link', linkId);
}
