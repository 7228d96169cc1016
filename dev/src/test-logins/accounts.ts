import type { Row } from '@ekraah/backend/lib/database';
import type { NewDevUser } from '../api/endpoints';

export interface IdTokenClaims {
  sub: string;
  email: string;
  name: string;
}

/** A user who starts with a finished profile. */
export interface TestAccount {
  claims: IdTokenClaims;
  profile: Omit<NewDevUser, 'name' | 'email'>;
  /** Replaces details of a driver's default car. */
  vehicle?: Partial<Row.Vehicle>;
  reputation?: Pick<Row.User, 'ratingAvg' | 'ratingCount' | 'tripCount'>;
}

/** A row of the login chooser. One without a profile starts at Profile setup. */
type TestLogin = (TestAccount | { claims: IdTokenClaims }) & { description: string };

export function buildClaims(handle: string, name: string): IdTokenClaims {
  return { sub: `test-${handle}`, email: `${handle}@example.com`, name };
}

export const TEST_LOGINS = {
  verifiedRider: {
    claims: buildClaims('meera', 'Meera Iyer'),
    description: 'Rider with an approved ID',
    profile: { gender: 'female', verified: 'identity' },
  },
  rider: {
    claims: buildClaims('kabir', 'Kabir Shah'),
    description: 'Rider, not verified',
    profile: { gender: 'male', verified: 'none' },
  },
  driver: {
    claims: buildClaims('arjun', 'Arjun Deshmukh'),
    description: 'Verified driver',
    profile: { gender: 'male', verified: 'driver' },
  },
  newUser: {
    claims: buildClaims('neha', 'Neha Joshi'),
    description: 'New user',
  },
} satisfies Record<string, TestLogin>;

export const PROFILED_TEST_LOGINS: TestAccount[] = Object.values(TEST_LOGINS).filter(
  (login) => 'profile' in login,
);
