import type { DataContext } from '../../../lib/context';
import type { Row } from '../../../lib/database';
import { findBankAccount } from '../../payouts';
import { loadOwnUser } from '../../users';
import { selectColumns } from './select-columns';

/** Images of documents are listed by id only, since the file leaves the app through a share sheet. */
export async function exportAccount(context: DataContext, user: Row.User) {
  const { db } = context;
  const where = { userId: user.id };
  const photo = await db.profilePhoto.findUnique({ where });
  return {
    profile: { ...(await loadOwnUser(context, user)), googleAccountId: user.authId },
    photo: photo && `data:image/jpeg;base64,${Buffer.from(photo.jpeg).toString('base64')}`,
    sessions: await db.session.findMany({ where, select: selectColumns('expiresAt') }),
    oneTimeCodes: await db.otpChallenge.findMany({
      where,
      select: selectColumns('purpose', 'createdAt', 'usedAt'),
    }),
    documents: await db.verificationDocument.findMany({
      where,
      select: {
        ...selectColumns('type', 'vehicleId', 'status', 'reason', 'submittedAt', 'decidedAt'),
        images: { select: selectColumns('id', 'uploadedAt') },
      },
    }),
    vehicles: await db.vehicle.findMany({
      where: { ownerId: user.id },
      select: {
        ...selectColumns('id', 'make', 'model', 'colour', 'plate', 'seatCount', 'fuelType'),
        ...selectColumns('kmPerLitre', 'verification', 'createdAt', 'removedAt'),
      },
    }),
  };
}

export async function exportMoney(context: DataContext, userId: string) {
  const { db } = context;
  return {
    bankAccount: await findBankAccount(context, userId),
    statement: await db.ledgerEntry.findMany({
      where: { userId },
      select: {
        ...selectColumns('kind', 'reason', 'amountInr', 'bookingId', 'at'),
        payout: { select: selectColumns('bankName', 'lastDigits', 'sentAt') },
      },
      orderBy: { serialNo: 'asc' },
    }),
    unpaidEarnings: await db.unpaidEarning.findMany({
      where: { driverId: userId },
      select: selectColumns('bookingId', 'amountInr', 'payoutAt'),
    }),
  };
}
