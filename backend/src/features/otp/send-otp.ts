import { OTP_LENGTH } from '@ekraah/core/api/auth';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@ekraah/core/time';
import { runTransaction, type Context, type Transaction } from '../../lib/context';
import { generateDigits } from '../../lib/crypto';
import { ApiError } from '../../lib/errors';
import { queueSms } from '../sms';
import { lockUser } from '../users';
import { OTP_TEMPLATES } from './messages';
import { hashOtpCode, toScopeColumns, type OtpScope } from './otp-scope';

const OTP_LIFETIME_MINUTES = 5;
const OTP_LIFETIME_MS = OTP_LIFETIME_MINUTES * MINUTE_MS;

/** Each limit applies to a user across phones, and to a phone across users. */
const SEND_LIMITS = [
  { windowMs: HOUR_MS, maxCount: 10 },
  { windowMs: DAY_MS, maxCount: 20 },
];
const RETENTION_MS = Math.max(...SEND_LIMITS.map((limit) => limit.windowMs));

/** Sends a new code, which replaces any earlier code of the same scope. */
export function sendOtp(
  context: Context,
  scope: OtpScope,
): Promise<{ phone: string; expiresAt: string }> {
  return runTransaction(context, async (transaction) => {
    const { db, config, clock } = transaction;
    const { userId, phone, purpose } = scope;
    const columns = toScopeColumns(config, scope);

    const { language } = await lockUser(transaction, userId);
    // Different users can request codes for one phone, so the user's lock does not cover its count.
    await db.$executeRaw`SELECT pg_advisory_xact_lock(hashtextextended(${columns.phoneHash}, 0))`;
    await assertBelowSendLimits(transaction, { userId });
    await assertBelowSendLimits(transaction, { phoneHash: columns.phoneHash });

    const code = generateDigits(OTP_LENGTH);
    const createdAt = clock.now();
    const expiresAt = addMilliseconds(createdAt, OTP_LIFETIME_MS);
    await db.otpChallenge.updateMany({ where: columns, data: { codeHash: null } });
    await db.otpChallenge.create({
      data: { ...columns, codeHash: hashOtpCode(config, scope, code), createdAt, expiresAt },
    });
    await queueSms(transaction, {
      userId,
      to: phone,
      text: OTP_TEMPLATES[language][purpose](code, OTP_LIFETIME_MINUTES),
      lifetimeMs: OTP_LIFETIME_MS,
    });
    return { phone, expiresAt: expiresAt.toISOString() };
  });
}

export async function deleteOldOtpChallenges({ db, clock }: Context): Promise<number> {
  const { count } = await db.otpChallenge.deleteMany({
    where: { createdAt: { lte: addMilliseconds(clock.now(), -RETENTION_MS) } },
  });
  return count;
}

async function assertBelowSendLimits(
  { db, clock }: Transaction,
  subject: { userId: string } | { phoneHash: string },
): Promise<void> {
  const now = clock.now();
  for (const { windowMs, maxCount } of SEND_LIMITS) {
    const sentCount = await db.otpChallenge.count({
      where: { ...subject, createdAt: { gt: addMilliseconds(now, -windowMs), lte: now } },
    });
    if (sentCount >= maxCount) {
      throw new ApiError(
        'otp_send_limit_reached',
        `The limit of ${maxCount} codes in ${windowMs / HOUR_MS} h is reached`,
      );
    }
  }
}
