import { DEFAULT_PREFERENCES } from '@ekraah/core/entities';
import type { Row } from '../../../lib/database';
import { banPhone } from '../../auth';
import type { PurgeScope } from './purge-scope';

type RetainedUserColumn = 'id' | 'createdAt' | 'deletionRequestedAt' | 'ratingAvg' | 'ratingCount';

/** The row stays, since payment records and other people's trips refer to it. */
export function anonymizeAccount({ db, clock, userId }: PurgeScope) {
  const data: Omit<Row.User, RetainedUserColumn> = {
    authId: null,
    email: null,
    name: '',
    phone: null,
    gender: null,
    photoId: null,
    emergencyName: null,
    emergencyPhone: null,
    preferences: DEFAULT_PREFERENCES,
    language: 'en',
    verification: 'none',
    reviewQueuedAt: null,
    isDriver: false,
    tripCount: 0,
    co2SavedKg: 0,
    fuelSavedLitres: 0,
    suspendedAt: null,
    suspensionNote: null,
    purgedAt: clock.now(),
  };
  return db.user.update({ where: { id: userId }, data });
}

export function anonymizeVehicles({ db, clock, userId }: PurgeScope) {
  return db.vehicle.updateMany({
    where: { ownerId: userId },
    data: {
      make: '',
      model: '',
      colour: '',
      plate: '',
      verification: 'none',
      removedAt: clock.now(),
    },
  });
}

export async function banSuspendedPhone(scope: PurgeScope): Promise<void> {
  const { suspendedAt, phone } = scope.user;
  if (suspendedAt && phone) await banPhone(scope, phone);
}
