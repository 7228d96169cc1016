import type { NewDevUser } from '../api/endpoints';

export interface TestLogin {
  /** The claims of the login's ID token. */
  claims: { sub: string; email: string; name: string };
  description: string;
  /** Absent for a login that starts at Profile setup. */
  profile?: Omit<NewDevUser, 'name' | 'email'>;
}

export function buildClaims(handle: string, name: string): TestLogin['claims'] {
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
