import { startTestBackend } from '@ekraah/test/backend';
import { createCompletedRide } from '@ekraah/test/booking-scenarios';
import { bookSeats, completeRide } from '@ekraah/test/bookings';
import { listNoticeKinds } from '@ekraah/test/notices';
import { publishRide } from '@ekraah/test/rides';
import { expect, it } from 'vitest';
import { runTransaction } from '../../lib/context';
import { refundDisputedBooking } from '../ride-lifecycle';
import { lockUser } from '../users';
import { payOutUsersNow } from './create-payouts';

// Each ride ends on Sunday the 10th at 18:00, too late for Monday the 11th.
const PAYOUT_TIME = '2027-01-18T00:00:00+05:30';
const NEXT_PAYOUT_TIME = '2027-01-25T00:00:00+05:30';

const backend = await startTestBackend({ logLevel: 'silent' });

/** The amounts that the gateway has paid to `driver`. */
async function listSentAmounts(driver) {
  const payouts = await backend.db.payout.findMany({ where: { userId: driver.id } });
  return (await backend.standIns.payments.listPayouts())
    .filter(({ idempotencyKey }) => payouts.some(({ id }) => id === idempotencyKey))
    .map(({ amountInr }) => amountInr);
}

async function completeMondayRide({ driver, rider }) {
  const ride = await publishRide(driver, {
    departAt: '2027-01-11T09:00:00+05:30',
    pricePerSeatInr: 100,
  });
  await completeRide(backend, driver, ride, [await bookSeats(rider, ride)]);
}

function payOutNow(driver) {
  return runTransaction(backend.context, async (transaction) => {
    await lockUser(transaction, driver.id);
    await payOutUsersNow(transaction, [driver.id]);
  });
}

it('pays on the first Monday that is at least 24 hours after the ride', async () => {
  const { driver } = await createCompletedRide(backend);
  await backend.setClock('2027-01-17T23:59:59+05:30');
  expect(await listSentAmounts(driver)).toEqual([]);

  await backend.setClock(PAYOUT_TIME);

  expect(await listSentAmounts(driver)).toEqual([80]);
});

it('pays each driver of one sweep their own earnings', async () => {
  const first = await createCompletedRide(backend);
  const second = { driver: await backend.createDriver(), rider: first.rider };
  await completeMondayRide(second);

  await backend.setClock(PAYOUT_TIME);

  expect(await listSentAmounts(first.driver)).toEqual([80]);
  expect(await listSentAmounts(second.driver)).toEqual([100]);
});

it("pays a week's earnings together, once", async () => {
  const scenario = await createCompletedRide(backend);
  await completeMondayRide(scenario);

  await backend.setClock(PAYOUT_TIME);
  await backend.setClock(NEXT_PAYOUT_TIME);

  expect(await listSentAmounts(scenario.driver)).toEqual([180]);
});

it('holds an earning until its dispute is closed', async () => {
  const { driver, rider, booking } = await createCompletedRide(backend);
  const { id } = await backend.db.reviewCase.create({
    data: {
      kind: 'dispute',
      userId: rider.id,
      bookingId: booking.id,
      driverId: driver.id,
      openedAt: await backend.getTime(),
    },
  });
  await backend.setClock(PAYOUT_TIME);
  expect(await listSentAmounts(driver)).toEqual([]);

  await backend.db.reviewCase.update({ where: { id }, data: { closedAt: new Date(PAYOUT_TIME) } });
  await backend.setClock(NEXT_PAYOUT_TIME);

  expect(await listSentAmounts(driver)).toEqual([80]);
});

it('keeps the earnings of a driver without a bank account, and asks for one', async () => {
  const { driver } = await createCompletedRide(backend);
  await backend.db.bankAccount.delete({ where: { userId: driver.id } });

  await backend.setClock(PAYOUT_TIME);

  expect((await driver.get('/me/wallet/summary')).body.payableInr).toBe(80);
  expect(await listNoticeKinds(driver)).toContain('payout_account_needed');
});

it.each(['fail', 'lose_response'])('pays once after the gateway fault %s', async (fault) => {
  const { driver } = await createCompletedRide(backend);
  await backend.setFaults({ gateway: fault });
  await backend.setClock(PAYOUT_TIME);

  await backend.setFaults({});
  await backend.runSweep();

  expect(await listSentAmounts(driver)).toEqual([80]);
  expect((await listNoticeKinds(driver)).filter((kind) => kind === 'payout_sent')).toHaveLength(1);
});

it('pays a departing user without waiting for Monday', async () => {
  const { driver } = await createCompletedRide(backend);

  await payOutNow(driver);

  await expect.poll(() => listSentAmounts(driver)).toEqual([80]);
});

it('deducts an earning that was taken back after its payout from the next', async () => {
  const scenario = await createCompletedRide(backend);
  await payOutNow(scenario.driver);
  await runTransaction(backend.context, (transaction) =>
    refundDisputedBooking(transaction, scenario.booking),
  );
  await completeMondayRide(scenario);

  await backend.setClock(PAYOUT_TIME);

  expect(await listSentAmounts(scenario.driver)).toEqual([80, 20]);
});
