import { DEV_REVIEWER_EMAIL } from '../api/endpoints';
import { buildClaims, type TestAccount } from '../test-logins/accounts';

/** The people in the review console's cases and incidents. None of them is a test login. */
export const SUPPORT_PEOPLE = {
  reviewer: {
    claims: { ...buildClaims('colleague', 'Tarun Sethi'), email: DEV_REVIEWER_EMAIL },
    profile: { gender: 'male' },
  },
  vivek: {
    claims: buildClaims('vivek', 'Vivek Jadhav'),
    profile: { gender: 'male', verified: 'driver' },
    vehicle: { make: 'Hyundai', model: 'Verna', colour: 'Grey', plate: 'MH 12 RD 5521' },
  },
  harish: {
    claims: buildClaims('harish', 'Harish Shetty'),
    profile: { gender: 'male', verified: 'driver' },
    vehicle: { make: 'Tata', model: 'Altroz', colour: 'Red', plate: 'MH 14 JW 9046' },
  },
  pooja: {
    claims: buildClaims('pooja', 'Pooja Kulkarni'),
    profile: { gender: 'female', verified: 'identity' },
  },
  sameer: {
    claims: buildClaims('sameer', 'Sameer Khan'),
    profile: { gender: 'male', verified: 'identity' },
  },
} satisfies Record<string, TestAccount>;
