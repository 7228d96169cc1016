import { startTestBackend } from '@ekraah/test/backend';
import { buildRideRequest, DEFAULT_DEPART_AT } from '@ekraah/test/rides';
import { expect, it } from 'vitest';
import { runTransaction } from '../../lib/context';
import { buildRideFields, routeOffer } from './offers';
import { insertRides, RIDE_PUBLISHED_JOB, updateRides } from './ride-writes';

const backend = await startTestBackend();

/** Counts inside the transaction, where no worker can have taken a job yet. */
async function countJobsAfterInsertAndEdit(changes) {
  const driver = await backend.createDriver();
  const departAt = new Date(DEFAULT_DEPART_AT);
  const routedOffer = await routeOffer(
    backend.context,
    buildRideRequest(driver),
    driver.user.preferences,
    departAt,
  );
  const fields = buildRideFields(routedOffer, departAt);

  return runTransaction(backend.context, async (transaction) => {
    const [ride] = await insertRides(transaction, [{ ...fields, driverId: driver.id }]);
    await updateRides(transaction, [{ ride, fields: { ...fields, ...changes } }]);
    const jobs = await transaction.db.$queryRaw`
      SELECT id FROM graphile_worker.jobs
      WHERE task_identifier = ${RIDE_PUBLISHED_JOB} AND created_at = now()`;
    return jobs.length;
  });
}

it('enqueues a job for a new ride, and none for a new price', async () => {
  expect(await countJobsAfterInsertAndEdit({ pricePerSeatInr: 90 })).toBe(1);
});

it('enqueues another job for a new time', async () => {
  const departAt = new Date('2027-01-10T17:55:00+05:30');

  expect(await countJobsAfterInsertAndEdit({ departAt })).toBe(2);
});
