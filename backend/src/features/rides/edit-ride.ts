import type { BodyOf } from '@ekraah/core/api/endpoint';
import type { rideEndpoints } from '@ekraah/core/api/rides';
import { pickRideOffer, type Ride } from '@ekraah/core/entities';
import { findDepartureErrors } from '@ekraah/core/rides';
import { getOnlyItem } from '../../lib/collections';
import { runTransaction, type Context } from '../../lib/context';
import { lockUser } from '../users';
import { assertRideDriver, getRide, lockRide } from './access';
import { assertRideEditable } from './held-rides';
import { assertOfferValid, buildRideFields, routeOffer } from './offers';
import { updateRides } from './ride-writes';
import { assertNoConflictingRides } from './schedule-conflicts';
import { toRide } from './serializers';

/**
 * Serialises the operations that read one of a driver's offers, route it outside a transaction,
 * and then write it. Without this lock, one of two concurrent edits would be lost.
 */
export function runWithOfferLock<Result>(
  { locks }: Context,
  driverId: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  return locks.runExclusive(`offers:${driverId}`, operation);
}

export function editRide(
  context: Context,
  driverId: string,
  rideId: string,
  changes: BodyOf<typeof rideEndpoints.editRide>,
): Promise<Ride> {
  return runWithOfferLock(context, driverId, async () => {
    const original = await getRide(context, rideId);
    assertRideDriver(original, driverId);
    const departAt = new Date(changes.departAt ?? original.departAt);
    const input = { ...pickRideOffer(original), ...changes };
    const routedOffer = await routeOffer(context, input, original.preferences, departAt);
    const fields = buildRideFields(routedOffer, departAt);

    // A departure that was valid when it was set must not block an edit of other fields.
    const isDepartureUnchanged =
      departAt.getTime() === original.departAt.getTime() && fields.mode === original.mode;

    return runTransaction(context, async (transaction) => {
      const now = transaction.clock.now();
      const driver = await lockUser(transaction, driverId);
      const departureErrors = isDepartureUnchanged
        ? {}
        : findDepartureErrors(departAt, fields.mode, now);
      await assertOfferValid(transaction, driver, routedOffer, departureErrors);

      const ride = await lockRide(transaction, rideId);
      await assertRideEditable(transaction, ride);
      await assertNoConflictingRides(transaction, [{ ...fields, driverId }], [rideId]);
      const edit = { ride, fields: { ...fields, editedAt: now } };
      return toRide(getOnlyItem(await updateRides(transaction, [edit])));
    });
  });
}
