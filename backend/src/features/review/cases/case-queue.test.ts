import { requireSuccess } from '@ekraah/test/api-client';
import { startTestBackend } from '@ekraah/test/backend';
import { createStartedRide } from '@ekraah/test/booking-scenarios';
import { bookSeats } from '@ekraah/test/bookings';
import {
  addThreeStrikes,
  getCase,
  insertCase,
  insertDispute,
  postCaseDecision,
} from '@ekraah/test/review';
import { publishRide } from '@ekraah/test/rides';
import { raiseSos } from '@ekraah/test/safety';
import { beforeEach, describe, expect, it } from 'vitest';

const backend = await startTestBackend();

beforeEach(() => backend.db.reviewCase.deleteMany());

/** Follows the cursor, one case a page. */
async function listCaseIds(reviewer, query = {}) {
  const { items, nextCursor } = await requireSuccess(
    reviewer.get('/review/cases', { ...query, limit: 1 }),
  );
  const laterIds = nextCursor ? await listCaseIds(reviewer, { ...query, cursor: nextCursor }) : [];
  return [...items.map(({ id }) => id), ...laterIds];
}

async function insertDeletionFlags(dates) {
  const { id: userId } = await backend.createUser();
  return Promise.all(
    dates.map((date) =>
      insertCase(backend, { kind: 'deletion_flag', userId, openedAt: new Date(date) }),
    ),
  );
}

it('lists open cases oldest first', async () => {
  const [middle, newest, oldest] = await insertDeletionFlags([
    '2027-01-02',
    '2027-01-03',
    '2027-01-01',
  ]);

  expect(await listCaseIds(await backend.createReviewer())).toEqual([oldest, middle, newest]);
});

it('moves decided cases to the closed list, latest decision first', async () => {
  const reviewer = await backend.createReviewer();
  const caseIds = await insertDeletionFlags(['2027-01-02', '2027-01-01']);

  for (const caseId of caseIds) {
    await backend.advanceClock(1000);
    await requireSuccess(postCaseDecision(reviewer, caseId, 'dismissed'));
  }

  expect(await listCaseIds(reviewer)).toEqual([]);
  expect(await listCaseIds(reviewer, { status: 'closed' })).toEqual(caseIds.toReversed());
});

describe('a reviewer who is part of a case', () => {
  async function expectCaseHidden(reviewer, caseId) {
    expect(await listCaseIds(reviewer)).toEqual([]);
    expect((await reviewer.get(`/review/cases/${caseId}`)).status).toBe(404);
    expect((await postCaseDecision(reviewer, caseId, 'dismissed')).status).toBe(404);
    expect(await listCaseIds(await backend.createReviewer())).toEqual([caseId]);
  }

  it.each(['driver', 'rider', 'coRider'])('cannot reach a dispute as its %s', async (role) => {
    const people = {
      driver: await backend.createReviewer({ verified: 'driver' }),
      rider: await backend.createReviewer(),
      coRider: await backend.createReviewer(),
    };
    const ride = await publishRide(people.driver);
    await bookSeats(people.coRider, ride, { seatNos: [2] });

    const caseId = await insertDispute(backend, await bookSeats(people.rider, ride));

    await expectCaseHidden(people[role], caseId);
  });

  it('cannot reach the strikes of a driver who cancelled on them', async () => {
    const reviewer = await backend.createReviewer();

    const caseId = await addThreeStrikes(backend, await backend.createDriver(), reviewer);

    await expectCaseHidden(reviewer, caseId);
  });

  it('cannot reach their own deletion flag', async () => {
    const reviewer = await backend.createReviewer();

    const caseId = await insertCase(backend, { kind: 'deletion_flag', userId: reviewer.id });

    await expectCaseHidden(reviewer, caseId);
  });

  it("cannot reach their driver's deletion flag, which could reveal a co-rider's SOS", async () => {
    const reviewer = await backend.createReviewer();
    const driver = await backend.createDriver();
    await bookSeats(reviewer, await publishRide(driver));

    const caseId = await insertCase(backend, { kind: 'deletion_flag', userId: driver.id });

    await expectCaseHidden(reviewer, caseId);
  });
});

describe('three strikes', () => {
  it('shows each cancelled ride with its riders', async () => {
    const caseId = await addThreeStrikes(backend, await backend.createDriver());

    const { strikes } = await getCase(await backend.createReviewer(), caseId);

    expect(strikes.map(({ riderCount }) => riderCount)).toEqual([1, 1, 1]);
  });

  it('can end in a suspension', async () => {
    const driver = await backend.createDriver();
    const caseId = await addThreeStrikes(backend, driver);

    await requireSuccess(
      postCaseDecision(await backend.createReviewer(), caseId, 'driver_suspended'),
    );

    expect((await driver.get('/me')).body.suspendedAt).not.toBeNull();
  });
});

it("shows the user's open dispute and incident in a deletion flag", async () => {
  const { driver, rider, ride, booking } = await createStartedRide(backend);
  const disputeId = await insertDispute(backend, booking);
  const incident = await raiseSos(rider, ride);

  const caseId = await insertCase(backend, { kind: 'deletion_flag', userId: driver.id });

  expect(await getCase(await backend.createReviewer(), caseId)).toMatchObject({
    openCases: [{ id: disputeId }],
    openIncidents: [{ id: incident.id }],
  });
});
