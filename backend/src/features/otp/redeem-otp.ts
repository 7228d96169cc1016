import { runTransaction, type Context, type Transaction } from '../../lib/context';
import { ApiError, createFieldError } from '../../lib/errors';
import { lockUser } from '../users';
import { hashOtpCode, toScopeColumns, type OtpScope } from './otp-scope';

const MAX_ATTEMPT_COUNT = 5;

type OtpAttempt = OtpScope & { code: string };

/**
 * Checks `attempt.code`, then runs `operation` in the transaction that marks the code as used, with
 * the user locked. A wrong or expired code is a 422 on the field `code`.
 */
export async function redeemOtp<Result>(
  context: Context,
  attempt: OtpAttempt,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  // The attempt is counted outside the transaction, so that a refusal does not roll the count back.
  const challengeId = await verifyAttempt(context, attempt);

  return runTransaction(context, async (transaction) => {
    await lockUser(transaction, attempt.userId);
    const { count } = await transaction.db.otpChallenge.updateMany({
      where: { id: challengeId, usedAt: null },
      data: { usedAt: transaction.clock.now() },
    });
    if (count === 0) throw new ApiError('otp_already_used', 'code has already been used');
    return operation(transaction);
  });
}

/** Returns the id of the challenge that `attempt` answers. */
async function verifyAttempt({ db, config, clock }: Context, attempt: OtpAttempt): Promise<string> {
  const challenge = await db.otpChallenge.findFirst({
    where: { ...toScopeColumns(config, attempt), codeHash: { not: null } },
  });
  if (!challenge) throw createFieldError('code', 'otp_wrong');
  if (challenge.expiresAt <= clock.now()) throw createFieldError('code', 'otp_expired');

  // One conditional update both checks and counts, so concurrent attempts cannot exceed the limit.
  const { count } = await db.otpChallenge.updateMany({
    where: { id: challenge.id, attemptCount: { lt: MAX_ATTEMPT_COUNT } },
    data: { attemptCount: { increment: 1 } },
  });
  if (count === 0) throw createFieldError('code', 'otp_attempts_exceeded');
  if (challenge.codeHash !== hashOtpCode(config, attempt, attempt.code)) {
    throw createFieldError('code', 'otp_wrong');
  }
  return challenge.id;
}
