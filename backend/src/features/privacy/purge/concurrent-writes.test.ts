import { ERASED_POINT, PURGE_DELAY_MS } from '@ekraah/core/privacy';
import { addMilliseconds } from '@ekraah/core/time';
import { startTestBackend } from '@ekraah/test/backend';
import { createCompletedRide } from '@ekraah/test/booking-scenarios';
import { beginTransaction, waitForBlockedQuery } from '@ekraah/test/draining';
import { expect, it } from 'vitest';
import { runTransaction } from '../../../lib/context';
import { createNotices } from '../../notices';
import { purgeDueUsers } from './purge-users';
import { anonymizeBookings } from './trips';

const backend = await startTestBackend({ logLevel: 'silent' });
const { context, db } = backend;

const countNotices = (user) => db.notice.count({ where: { userId: user.id } });

function createPayoutNotice(user) {
  const notice = { userId: user.id, kind: 'payout_sent', details: { amountInr: 80 } };
  return runTransaction(context, (transaction) => createNotices(transaction, [notice]));
}

async function purgeNow(user) {
  const deletionRequestedAt = addMilliseconds(context.clock.now(), -PURGE_DELAY_MS);
  await db.user.update({ where: { id: user.id }, data: { deletionRequestedAt } });
  await purgeDueUsers(context);
}

it('deletes a notice that is created while the purge runs', async () => {
  const driver = await backend.createDriver();
  const lockHolder = await beginTransaction(context.pool);
  await lockHolder.query('SELECT FROM vehicles WHERE owner_id = $1 FOR UPDATE', [driver.id]);
  const purge = purgeNow(driver);
  // The first attempt gives up after 100 ms.
  await waitForBlockedQuery(context.pool, { minWaitMs: 500 });

  await createPayoutNotice(driver);
  await lockHolder.query('COMMIT');
  await purge;

  expect(await countNotices(driver)).toBe(0);
});

it('skips a notice that is created just before the purge commits', async () => {
  const user = await backend.createUser();
  const purge = await beginTransaction(context.pool);
  await purge.query('UPDATE users SET auth_id = NULL, purged_at = now() WHERE id = $1', [user.id]);

  const creation = createPayoutNotice(user);
  await waitForBlockedQuery(context.pool);
  await purge.query('COMMIT');
  await creation;

  expect(await countNotices(user)).toBe(0);
});

it("does not restore a drop that the rider's own purge erases meanwhile", async () => {
  const { driver, booking } = await createCompletedRide(backend, {}, { toKm: 10 });
  const riderPurge = await beginTransaction(context.pool);
  await riderPurge.query('UPDATE bookings SET "drop" = $2 WHERE id = $1', [
    booking.id,
    ERASED_POINT,
  ]);
  const userIds = [driver.id];
  const scope = { userIds, anyUser: { in: userIds }, findPublicPoint: (point) => point };

  const driverPurge = runTransaction(context, (transaction) =>
    anonymizeBookings({ ...transaction, ...scope }),
  );
  await waitForBlockedQuery(context.pool);
  await riderPurge.query('COMMIT');
  await driverPurge;

  const { drop } = await db.booking.findUnique({ where: { id: booking.id } });
  expect(drop).toEqual(ERASED_POINT);
});
