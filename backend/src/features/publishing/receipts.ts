import { hash } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { IDEMPOTENCY_KEY_HEADER } from '@ekraah/core/api/rides';
import { addMilliseconds, DAY_MS } from '@ekraah/core/time';
import type { Context, DataContext, Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError, createFieldError } from '../../lib/errors';

const MAX_KEY_LENGTH = 255;
const RECEIPT_LIFETIME_MS = DAY_MS;

export interface Publication {
  seriesId?: string;
  rides: Row.Ride[];
}

type RequestIdentity = Pick<Row.PublishReceipt, 'driverId' | 'idempotencyKey' | 'requestHash'>;

/** Returns undefined for a request without an Idempotency-Key. */
export function identifyRequest(
  driverId: string,
  headers: IncomingHttpHeaders,
  body: object,
): RequestIdentity | undefined {
  const idempotencyKey = headers[IDEMPOTENCY_KEY_HEADER]?.toString();
  if (!idempotencyKey) return undefined;
  if (idempotencyKey.length > MAX_KEY_LENGTH) {
    throw createFieldError(IDEMPOTENCY_KEY_HEADER, 'too_long');
  }
  return {
    driverId,
    idempotencyKey,
    requestHash: hash('sha256', JSON.stringify(body), 'base64url'),
  };
}

export async function findEarlierPublication(
  { db }: DataContext,
  { driverId, idempotencyKey, requestHash }: RequestIdentity,
): Promise<Publication | undefined> {
  const receipt = await db.publishReceipt.findUnique({
    where: { driverId_idempotencyKey: { driverId, idempotencyKey } },
  });
  if (!receipt) return undefined;
  if (receipt.requestHash !== requestHash) {
    throw new ApiError('idempotency_key_reused', 'The Idempotency-Key was used with another body');
  }
  const rides = await db.ride.findMany({
    where: { id: { in: receipt.rideIds } },
    orderBy: { departAt: 'asc' },
  });
  return { seriesId: receipt.seriesId ?? undefined, rides };
}

export async function saveReceipt(
  { db, clock }: Transaction,
  identity: RequestIdentity,
  { seriesId, rides }: Publication,
): Promise<void> {
  await db.publishReceipt.create({
    data: {
      ...identity,
      seriesId,
      rideIds: { set: rides.map((ride) => ride.id) },
      expiresAt: addMilliseconds(clock.now(), RECEIPT_LIFETIME_MS),
    },
  });
}

export async function deleteExpiredReceipts({ db, clock }: Context): Promise<number> {
  const { count } = await db.publishReceipt.deleteMany({
    where: { expiresAt: { lte: clock.now() } },
  });
  return count;
}
