import { MINUTE_MS } from '@ekraah/core/time';
import { startTestBackend } from '@ekraah/test/backend';
import { listNotices } from '@ekraah/test/notices';
import { buildRideRequest } from '@ekraah/test/rides';
import { submitDocument, submitDriverDocuments, submitIdentity } from '@ekraah/test/verification';
import { beforeEach, describe, expect, it } from 'vitest';
import { decideDocument, listVerificationQueue, loadVerificationCase } from '.';
import { runTransaction } from '../../lib/context';

const backend = await startTestBackend();

const getUserRow = ({ id }) => backend.db.user.findUnique({ where: { id } });

let reviewer;

beforeEach(async () => {
  reviewer = await getUserRow(await backend.createReviewer());
});

function submitDecision({ id, revision }, decision, decider = reviewer) {
  return runTransaction(backend.context, (transaction) =>
    decideDocument(transaction, decider, id, { revision, ...decision }),
  );
}

const approveDocument = (document, decider?) =>
  submitDecision(document, { status: 'approved' }, decider);
const rejectDocument = (document, reason) =>
  submitDecision(document, { status: 'rejected', reason });

async function approveDocuments(documents) {
  for (const document of Object.values(documents)) await approveDocument(document);
}

describe('decideDocument', () => {
  it('approves the identity with the ID and the selfie', async () => {
    const user = await backend.createUser();

    await approveDocuments(await submitIdentity(user));

    expect((await user.get('/me')).body).toMatchObject({
      verification: 'approved',
      isDriver: false,
    });
  });

  it('lets a user publish once all four documents are approved', async () => {
    const user = await backend.createUser();
    const documents = await submitDriverDocuments(user);

    await approveDocuments(documents);

    const response = await user.post(
      '/rides',
      buildRideRequest({ vehicleId: documents.rc.vehicleId }),
    );
    expect(response.status).toBe(201);
  });

  it('sends one notice for the identity, not one for each document', async () => {
    const user = await backend.createUser();

    await approveDocuments(await submitIdentity(user));

    expect(await listNotices(user)).toMatchObject([{ kind: 'verification_approved' }]);
  });

  it('tells the user the reason for a rejection', async () => {
    const user = await backend.createUser();
    const { selfie } = await submitIdentity(user);

    await rejectDocument(selfie, 'The photo is blurred');

    expect(await listNotices(user)).toMatchObject([
      { kind: 'verification_rejected', details: { reason: 'The photo is blurred' } },
    ]);
  });

  it('requires a reason for a rejection', async () => {
    const { selfie } = await submitIdentity(await backend.createUser());

    await expect(rejectDocument(selfie, '')).rejects.toMatchObject({
      fields: { reason: 'required' },
    });
  });

  it('allows another try after a rejection', async () => {
    const user = await backend.createUser();
    await rejectDocument((await submitIdentity(user)).selfie, 'The photo is blurred');

    expect(await submitDocument(user, 'selfie')).toMatchObject({ status: 'pending', reason: null });
  });

  it('refuses a user who is not a reviewer', async () => {
    const { selfie } = await submitIdentity(await backend.createUser());
    const stranger = await getUserRow(await backend.createUser());

    await expect(approveDocument(selfie, stranger)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it("refuses the reviewer's own document", async () => {
    const owner = await backend.createReviewer();
    const { selfie } = await submitIdentity(owner);

    await expect(approveDocument(selfie, await getUserRow(owner))).rejects.toMatchObject({
      code: 'self_review',
    });
  });

  it('accepts one of two concurrent decisions', async () => {
    const { selfie } = await submitIdentity(await backend.createUser());

    const results = await Promise.allSettled([
      approveDocument(selfie),
      rejectDocument(selfie, 'Too dark'),
    ]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'document_already_decided' } },
    ]);
  });

  it('refuses a document that was replaced after the reviewer loaded it', async () => {
    const user = await backend.createUser();
    const { selfie } = await submitIdentity(user);

    await submitDocument(user, 'selfie');

    await expect(approveDocument(selfie)).rejects.toMatchObject({ code: 'document_changed' });
  });

  it('refuses an ID whose owner changed their name after the reviewer loaded it', async () => {
    const user = await backend.createUser();
    const documents = await submitIdentity(user);

    await user.patch('/me', { name: 'Someone Else' });

    await expect(approveDocument(documents.id)).rejects.toMatchObject({ code: 'document_changed' });
  });

  it('refuses a registration whose plate changed after the reviewer loaded it', async () => {
    const user = await backend.createUser();
    const { rc } = await submitDriverDocuments(user);

    await user.patch(`/vehicles/${rc.vehicleId}`, { plate: 'MH 14 CD 5678' });

    await expect(approveDocument(rc)).rejects.toMatchObject({ code: 'document_changed' });
  });
});

describe('listVerificationQueue', () => {
  beforeEach(() => backend.db.user.updateMany({ data: { reviewQueuedAt: null } }));

  const listQueue = (query = {}) => listVerificationQueue(backend.context, reviewer, query);

  it('pages through one case a user, oldest first', async () => {
    const users = await Promise.all([1, 2, 3].map(() => backend.createUser()));
    for (const user of users) {
      await submitIdentity(user);
      await backend.advanceClock(MINUTE_MS);
    }

    const firstPage = await listQueue({ limit: 2 });
    const secondPage = await listQueue({ limit: 2, cursor: firstPage.nextCursor });

    const userIds = [...firstPage.items, ...secondPage.items].map((item) => item.userId);
    expect(userIds).toEqual(users.map((user) => user.id));
  });

  it('omits a user who has not submitted a selfie', async () => {
    await submitDocument(await backend.createUser(), 'id');

    expect((await listQueue()).items).toEqual([]);
  });

  it('omits a user whose documents are all decided', async () => {
    await approveDocuments(await submitIdentity(await backend.createUser()));

    expect((await listQueue()).items).toEqual([]);
  });

  it('lists an approved driver again after a change of name', async () => {
    const driver = await backend.createDriver();

    await driver.patch('/me', { name: 'Arjun Patil' });

    expect((await listQueue()).items).toMatchObject([
      { name: 'Arjun Patil', pendingTypes: ['id', 'licence'] },
    ]);
  });
});

it('loads a case with the details that its documents must match', async () => {
  const user = await backend.createUser({ name: 'Kavya Rao', gender: 'female' });
  const documents = await submitDriverDocuments(user);

  expect(await loadVerificationCase(backend.context, reviewer, user.id)).toMatchObject({
    name: 'Kavya Rao',
    gender: 'female',
    documents: Object.values(documents),
    vehicles: [{ id: documents.rc.vehicleId, plate: 'KA 01 AB 1234' }],
  });
});
