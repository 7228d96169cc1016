import type { IncomingHttpHeaders } from 'node:http';
import type { BodyOf } from '@ekraah/core/api/endpoint';
import type { rideEndpoints } from '@ekraah/core/api/rides';
import { createSchedule } from '@ekraah/core/recurrence';
import { findDepartureErrors } from '@ekraah/core/rides';
import { runTransaction, type Context, type Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import {
  assertNoConflictingRides,
  assertOfferValid,
  buildRideFields,
  insertRides,
  routeOffer,
  type RoutedOffer,
} from '../rides';
import { createSeries } from '../series';
import { lockUser } from '../users';
import { findEarlierPublication, identifyRequest, saveReceipt, type Publication } from './receipts';

export async function publishRides(
  context: Context,
  user: Row.User,
  body: BodyOf<typeof rideEndpoints.publishRide>,
  headers: IncomingHttpHeaders,
): Promise<Publication> {
  const identity = identifyRequest(user.id, headers, body);
  const departAt = new Date(body.departAt);
  const routedOffer = await routeOffer(context, body, user.preferences, departAt);

  return runTransaction(context, async (transaction) => {
    // A concurrent duplicate, on any process, waits here and then finds the first one's receipt.
    const driver = await lockUser(transaction, user.id);
    const earlierPublication = identity && (await findEarlierPublication(transaction, identity));
    if (earlierPublication) return earlierPublication;

    const publication = body.recurrence
      ? await createSeries(
          transaction,
          driver,
          routedOffer,
          createSchedule(departAt, body.recurrence),
        )
      : await createSingleRide(transaction, driver, routedOffer, departAt);
    if (identity) await saveReceipt(transaction, identity, publication);
    return publication;
  });
}

async function createSingleRide(
  transaction: Transaction,
  driver: Row.User,
  routedOffer: RoutedOffer,
  departAt: Date,
): Promise<Publication> {
  const ride = { ...buildRideFields(routedOffer, departAt), driverId: driver.id };
  const departureErrors = findDepartureErrors(departAt, ride.mode, transaction.clock.now());
  await assertOfferValid(transaction, driver, routedOffer, departureErrors);
  await assertNoConflictingRides(transaction, [ride]);
  return { rides: await insertRides(transaction, [ride]) };
}
