import { requireSuccess } from '@ekraah/test/api-client';
import { startTestBackend } from '@ekraah/test/backend';
import { createStartedRide } from '@ekraah/test/booking-scenarios';
import { bookSeats } from '@ekraah/test/bookings';
import {
  insertCase,
  listAuditEntries,
  postCaseDecision,
  postSuspension,
} from '@ekraah/test/review';
import { raiseSos } from '@ekraah/test/safety';
import { submitIdentity } from '@ekraah/test/verification';
import { beforeEach, expect, it } from 'vitest';

const backend = await startTestBackend();
let reviewer;
let user;

beforeEach(async () => {
  reviewer = await backend.createReviewer();
  user = await backend.createUser({ name: 'Kavya Rao' });
});

function postDocumentDecision({ id, revision }, decision = { status: 'approved' }) {
  return reviewer.post(`/review/documents/${id}/decision`, { revision, ...decision });
}

it('records each view of a document, with its side', async () => {
  const { id: document } = await submitIdentity(user);

  await requireSuccess(reviewer.get(`/review/document-images/${document.imageIds[1]}`));

  expect(await listAuditEntries(reviewer, user)).toMatchObject([
    { action: 'document_viewed', reviewer: { id: reviewer.id }, documentType: 'id', sideIndex: 1 },
  ]);
});

it('can leave out document views', async () => {
  const { selfie } = await submitIdentity(user);
  await requireSuccess(reviewer.get(`/review/document-images/${selfie.imageIds[0]}`));
  await requireSuccess(postDocumentDecision(selfie));

  const entries = await listAuditEntries(reviewer, user, { scope: 'decisions' });

  expect(entries).toMatchObject([{ action: 'document_approved', documentType: 'selfie' }]);
});

it('does not record a refused decision', async () => {
  const { selfie } = await submitIdentity(user);

  await Promise.all([postDocumentDecision(selfie), postDocumentDecision(selfie)]);

  expect(await listAuditEntries(reviewer, user)).toHaveLength(1);
});

it('records taking and closing an incident', async () => {
  const { rider, ride } = await createStartedRide(backend);
  const { id } = await raiseSos(rider, ride);

  await requireSuccess(reviewer.post(`/review/incidents/${id}/take`));
  await requireSuccess(reviewer.post(`/review/incidents/${id}/close`, { note: 'She is safe.' }));

  expect(await listAuditEntries(reviewer, rider)).toMatchObject([
    { action: 'sos_taken', incidentId: id },
    { action: 'sos_closed', incidentId: id },
  ]);
});

it('records a repeated take once', async () => {
  const { rider, ride } = await createStartedRide(backend);
  const { id } = await raiseSos(rider, ride);

  await requireSuccess(reviewer.post(`/review/incidents/${id}/take`));
  await requireSuccess(reviewer.post(`/review/incidents/${id}/take`));

  expect(await listAuditEntries(reviewer, rider)).toHaveLength(1);
});

it('hides an incident from a reviewer who was in the car', async () => {
  const { rider, ride } = await createStartedRide(backend);
  const coRider = await backend.createReviewer();
  await bookSeats(coRider, ride, { seatNos: [2], fromKm: 10 });
  const { id } = await raiseSos(rider, ride);

  await requireSuccess(reviewer.post(`/review/incidents/${id}/take`));

  expect(await listAuditEntries(coRider, rider)).toEqual([]);
});

it('fills a page with the entries that follow a hidden incident', async () => {
  const { rider, ride } = await createStartedRide(backend);
  const coRider = await backend.createReviewer();
  await bookSeats(coRider, ride, { seatNos: [2], fromKm: 10 });
  const caseId = await insertCase(backend, { kind: 'three_strikes', userId: rider.id });
  await requireSuccess(postCaseDecision(reviewer, caseId, 'dismissed'));
  const { id } = await raiseSos(rider, ride);

  await requireSuccess(reviewer.post(`/review/incidents/${id}/take`));

  expect(await listAuditEntries(coRider, rider, { limit: 1 })).toMatchObject([{ caseId }]);
});

it('stores no name, reason or note', async () => {
  const { selfie } = await submitIdentity(user);
  await requireSuccess(postDocumentDecision(selfie, { status: 'rejected', reason: 'Not Kavya' }));
  await requireSuccess(postSuspension(reviewer, user, 'Kavya sent a stolen ID'));

  const rows = await backend.db.auditEntry.findMany({ where: { userId: user.id } });

  expect(rows).toHaveLength(2);
  expect(JSON.stringify(rows)).not.toContain('Kavya');
});

it.each([
  'UPDATE audit_entries SET at = now()',
  'DELETE FROM audit_entries',
  'TRUNCATE audit_entries',
])('refuses %s', async (statement) => {
  await expect(backend.context.pool.query(statement)).rejects.toThrow('append-only');
});
