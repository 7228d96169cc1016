import { getPurgeTime } from '@ekraah/core/privacy';
import { startTestBackend } from '@ekraah/test/backend';
import { createOfferedRide } from '@ekraah/test/booking-scenarios';
import { lockSeats } from '@ekraah/test/bookings';
import { purgeUser, requestDeletion } from '@ekraah/test/privacy';
import { Client } from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';
import { runTransaction } from '../../../lib/context';
import { lockUser } from '../../users';
import { countDueUsers } from './purge-users';

const backend = await startTestBackend();

const countSeatLocks = (ride) => backend.db.seatLock.count({ where: { rideId: ride.id } });

/** Runs `operation` while a purge is due, but cannot finish because its user's row is locked. */
async function runDuringBlockedPurge(operation) {
  const user = await backend.createUser();
  const { deletionRequestedAt } = await requestDeletion(user);
  await runTransaction(backend.context, async (transaction) => {
    await lockUser(transaction, user.id);
    await backend.standIns.clock.setTime(getPurgeTime(deletionRequestedAt).toISOString());
    await operation();
  });
  await backend.runSweep();
}

it('does not delay a deadline while it waits for a lock', async () => {
  const { ride } = await createOfferedRide(backend);
  const getRide = () => backend.db.ride.findUnique({ where: { id: ride.id } });

  await runDuringBlockedPurge(() => expect.poll(getRide).toMatchObject({ status: 'cancelled' }));
});

it('counts a due user in its backlog', async () => {
  await runDuringBlockedPurge(async () => expect(await countDueUsers(backend.context)).toBe(1));
});

it.each(['rider', 'driver'])('deletes an unbooked seat lock with its %s', async (role) => {
  const scenario = await createOfferedRide(backend);
  await lockSeats(scenario.rider, scenario.ride);

  await purgeUser(backend, scenario[role]);

  expect(await countSeatLocks(scenario.ride)).toBe(0);
});

it('keeps the unbooked seat locks of other users', async () => {
  const { rider, ride } = await createOfferedRide(backend);
  await lockSeats(rider, ride);

  await purgeUser(backend, await backend.createUser());

  expect(await countSeatLocks(ride)).toBe(1);
});

it('runs no NOT IN subquery, which PostgreSQL evaluates by reading its whole table', async () => {
  const user = await backend.createUser();
  const query = vi.spyOn(Client.prototype, 'query');
  onTestFinished(() => query.mockRestore());

  await purgeUser(backend, user);

  const statements = query.mock.calls.map(([statement]) => statement.text ?? statement);
  expect(statements).toContainEqual(expect.stringMatching(/DELETE FROM .*seat_locks/));
  expect(statements.filter((text) => text.includes('NOT IN (SELECT'))).toEqual([]);
});
