import fc from 'fast-check';
import { expect, it } from 'vitest';
import { VERIFICATION_STATUSES } from '../entities';
import { getIdentityStatus, isApprovedDriver } from '.';

function buildDocuments(statusByType) {
  return Object.entries(statusByType)
    .filter(([, status]) => status !== 'none')
    .map(([type, status]) => ({ type, status, vehicleId: type === 'rc' ? 'vehicle' : null }));
}

it.each([
  ['none', 'none', 'none'],
  ['pending', 'none', 'none'],
  ['pending', 'pending', 'pending'],
  ['approved', 'pending', 'pending'],
  ['pending', 'rejected', 'rejected'],
  ['rejected', 'approved', 'rejected'],
  ['approved', 'approved', 'approved'],
])('derives the identity status of ID %s and selfie %s as %s', (id, selfie, expected) => {
  expect(getIdentityStatus(buildDocuments({ id, selfie }))).toBe(expected);
});

it('approves a driver only when all four documents are approved', () => {
  const status = fc.oneof(fc.constant('approved'), fc.constantFrom(...VERIFICATION_STATUSES));

  fc.assert(
    fc.property(
      fc.record({ id: status, selfie: status, licence: status, rc: status }),
      (statuses) => {
        const expected = Object.values(statuses).every((value) => value === 'approved');
        expect(isApprovedDriver(buildDocuments(statuses))).toBe(expected);
      },
    ),
    { seed: 1 },
  );
});
