import type { Config } from '../../lib/config';
import { computeKeyedHash } from '../../lib/crypto';
import type { Row } from '../../lib/database';

/** A code is valid only for the user, the phone and the purpose that it was sent for. */
export interface OtpScope {
  userId: string;
  /** In E.164 form. */
  phone: string;
  purpose: Row.OtpPurpose;
}

export function toScopeColumns(config: Config, { userId, phone, purpose }: OtpScope) {
  return { userId, purpose, phoneHash: computeKeyedHash(config, 'otp', phone) };
}

export function hashOtpCode(config: Config, scope: OtpScope, code: string): string {
  return computeKeyedHash(config, 'otp', [scope.userId, scope.phone, scope.purpose, code].join());
}
