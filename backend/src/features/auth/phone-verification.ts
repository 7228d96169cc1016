import type { User } from '@ekraah/core/entities';
import type { Context, Transaction } from '../../lib/context';
import { isUniqueViolation, type Row } from '../../lib/database';
import { ApiError, createFieldError } from '../../lib/errors';
import { redeemOtp, sendOtp } from '../otp';
import { assertAccountActive, loadOwnUser, lockUser } from '../users';
import { isPhoneBanned } from './banned-phones';

/** A taken or banned phone still gets a code, so that only its holder can learn its state. */
export function sendPhoneOtp(context: Context, user: Row.User, phone: string) {
  assertCanUsePhone(user, phone);
  return sendOtp(context, { userId: user.id, phone, purpose: 'phone' });
}

export async function verifyPhoneOtp(
  context: Context,
  userId: string,
  { phone, code }: { phone: string; code: string },
): Promise<User> {
  try {
    return await redeemOtp(context, { userId, phone, purpose: 'phone', code }, (transaction) =>
      assignPhone(transaction, userId, phone),
    );
  } catch (error) {
    throw isUniqueViolation(error)
      ? new ApiError('phone_in_use', 'phone belongs to another account')
      : error;
  }
}

async function assignPhone(transaction: Transaction, userId: string, phone: string): Promise<User> {
  assertCanUsePhone(await lockUser(transaction, userId), phone);
  if (await isPhoneBanned(transaction, phone)) {
    throw new ApiError('phone_banned', 'phone belonged to a suspended account');
  }
  const user = await transaction.db.user.update({ where: { id: userId }, data: { phone } });
  return loadOwnUser(transaction, user);
}

function assertCanUsePhone(user: Row.User, phone: string): void {
  // A suspended user who changed their phone would free the old number for a new account.
  assertAccountActive(user);
  if (phone === user.emergencyPhone) throw createFieldError('phone', 'emergency_phone');
}
