import type { Receipt, WalletEntry } from '@ekraah/core/api/wallet';
import { getFirstName } from '@ekraah/core/entities';
import type { Page, PageQuery } from '@ekraah/core/schema';
import type { DataContext } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError, requireFound } from '../../lib/errors';
import { getKeysetArgs, mapPage, toKeysetPage } from '../../lib/pagination';

const RECEIPT_NO_DIGIT_COUNT = 8;

type EntryWithTrip = Row.LedgerEntry & {
  booking: Pick<Row.Booking, 'rideId' | 'pickup' | 'drop'> | null;
};

export async function listWalletEntries(
  { db }: DataContext,
  userId: string,
  query: PageQuery & { kind?: WalletEntry['kind'] },
): Promise<Page<WalletEntry>> {
  const { afterCursor, orderBy, take } = getKeysetArgs(query, 'at', 'desc');
  const entries = await db.ledgerEntry.findMany({
    where: { userId, kind: query.kind, ...afterCursor },
    include: { booking: { select: { rideId: true, pickup: true, drop: true } } },
    orderBy,
    take,
  });
  return mapPage(
    toKeysetPage(entries, query, (entry) => entry),
    toWalletEntry,
  );
}

export async function getReceipt(
  context: DataContext,
  userId: string,
  entryId: string,
): Promise<Receipt> {
  const entry = requireFound(
    await context.db.ledgerEntry.findUnique({
      where: { id: entryId },
      include: { booking: true, payout: true },
    }),
    `Wallet entry ${entryId}`,
  );
  if (entry.userId !== userId) {
    throw new ApiError('forbidden', `The caller is not the owner of wallet entry ${entryId}`);
  }
  const { booking, payout } = entry;
  return {
    ...toWalletEntry(entry),
    receiptNo: `EK${String(entry.serialNo).padStart(RECEIPT_NO_DIGIT_COUNT, '0')}`,
    trip: booking && (await loadReceiptTrip(context, booking, userId)),
    payout: payout && {
      bankName: payout.bankName,
      lastDigits: payout.lastDigits,
      sentAt: payout.sentAt?.toISOString() ?? null,
    },
  };
}

async function loadReceiptTrip(
  { db }: DataContext,
  booking: Row.Booking,
  userId: string,
): Promise<Receipt['trip']> {
  const counterpart = await db.user.findUniqueOrThrow({
    where: { id: userId === booking.riderId ? booking.driverId : booking.riderId },
    select: { name: true },
  });
  return {
    counterpartName: getFirstName(counterpart.name),
    pickupAt: booking.pickupAt.toISOString(),
    segmentKm: booking.segmentKm,
    seatCount: booking.seatNos.length,
    farePerSeatInr: booking.farePerSeatInr,
    paidInr: booking.paidInr,
    refundedInr: booking.refundedInr,
    earnedInr: booking.earnedInr,
  };
}

function toWalletEntry(entry: EntryWithTrip): WalletEntry {
  return {
    id: entry.id,
    kind: entry.kind,
    reason: entry.reason,
    amountInr: entry.amountInr,
    at: entry.at.toISOString(),
    bookingId: entry.bookingId ?? undefined,
    rideId: entry.booking?.rideId,
    pickupLabel: entry.booking?.pickup.label,
    dropLabel: entry.booking?.drop.label,
  };
}
