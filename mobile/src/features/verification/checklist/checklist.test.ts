import { DOCUMENT_TYPES } from '@ekraah/core/verification';
import { buildChecklist } from './checklist';

const VEHICLES = [{ id: 'first' }, { id: 'second' }];

/** `statuses` lists the ID, the selfie, the licence and the first vehicle's registration. */
function buildDocuments(statuses) {
  return statuses.map((status, index) => {
    const type = DOCUMENT_TYPES[index];
    return { type, status, vehicleId: type === 'rc' ? 'first' : null };
  });
}

it.each([
  [[], 'start', 'id'],
  [['pending'], 'start', 'selfie'],
  [['pending', 'pending'], 'identityInReview', 'licence'],
  [['approved', 'approved'], 'identityApproved', 'licence'],
  [['approved', 'rejected'], 'rejected', 'selfie'],
  [['approved', 'approved', 'pending', 'pending'], 'inReview', undefined],
  [['approved', 'approved', 'approved', 'approved'], 'driver', undefined],
])(
  'gives documents %j the stage %s and the next step %s',
  (statuses, expectedStage, expectedType) => {
    const { stage, nextStep } = buildChecklist(buildDocuments(statuses), VEHICLES);

    expect([stage, nextStep?.type]).toEqual([expectedStage, expectedType]);
  },
);

it('follows the vehicle that is nearest to approval', () => {
  const documents = [
    ...buildDocuments(['approved', 'approved', 'approved', 'rejected']),
    { type: 'rc', status: 'pending', vehicleId: 'second' },
  ];

  expect(buildChecklist(documents, VEHICLES).stage).toBe('inReview');
});
