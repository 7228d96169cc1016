import type { BankAccount, BankAccountDetails } from '@ekraah/core/api/wallet';
import type { Config } from '../../lib/config';
import type { Context, DataContext } from '../../lib/context';
import { decryptBytes, encryptBytes } from '../../lib/crypto';
import type { Row } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { redeemOtp, sendOtp } from '../otp';
import { requireBankName } from './bank-directory';

const VISIBLE_DIGIT_COUNT = 4;

export function sendBankAccountOtp(context: Context, user: Row.User) {
  return sendOtp(context, getOtpScope(user));
}

export function changeBankAccount(
  context: Context,
  user: Row.User,
  { code, ...details }: BankAccountDetails & { code: string },
): Promise<BankAccount> {
  // Checked first, so that a mistyped IFSC does not use up an attempt at the code.
  requireBankName(details.ifsc);
  return redeemOtp(context, { ...getOtpScope(user), code }, (transaction) =>
    saveBankAccount(transaction, user.id, details),
  );
}

export async function saveBankAccount(
  { db, config, clock }: DataContext,
  userId: string,
  details: BankAccountDetails,
): Promise<BankAccount> {
  const columns = {
    encryptedDetails: encryptBytes(config, 'bank-account', Buffer.from(JSON.stringify(details))),
    bankName: requireBankName(details.ifsc),
    lastDigits: details.accountNumber.slice(-VISIBLE_DIGIT_COUNT),
    updatedAt: clock.now(),
  };
  const account = await db.bankAccount.upsert({
    where: { userId },
    create: { userId, ...columns },
    update: columns,
  });
  return toBankAccount(config, account);
}

export async function findBankAccount(
  { db, config }: DataContext,
  userId: string,
): Promise<BankAccount | null> {
  const account = await db.bankAccount.findUnique({ where: { userId } });
  return account && toBankAccount(config, account);
}

export function decryptAccountDetails(config: Config, encrypted: Uint8Array): BankAccountDetails {
  return JSON.parse(
    decryptBytes(config, 'bank-account', encrypted).toString(),
  ) as BankAccountDetails;
}

function toBankAccount(config: Config, account: Row.BankAccount): BankAccount {
  const { holderName, ifsc } = decryptAccountDetails(config, account.encryptedDetails);
  return { holderName, ifsc, bankName: account.bankName, lastDigits: account.lastDigits };
}

function getOtpScope({ id, phone }: Row.User) {
  if (!phone) throw new ApiError('profile_incomplete', 'A bank account needs a verified phone');
  return { userId: id, phone, purpose: 'payout_account' as const };
}
