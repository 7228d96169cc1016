import { DEFAULT_PREFERENCES } from '@ekraah/core/entities';
import type { Row } from '../../../lib/database';
import { banPhones } from '../../auth';
import type { PurgeScope } from './purge-scope';

type RetainedUserColumn = 'id' | 'createdAt' | 'deletionRequestedAt' | 'ratingAvg' | 'ratingCount';

/** The rows stay, since payment records and other people's trips refer to them. */
export function anonymizeAccounts({ db, clock, anyUser }: PurgeScope) {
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
  return db.user.updateMany({ where: { id: anyUser }, data });
}

export function anonymizeVehicles({ db, clock, anyUser }: PurgeScope) {
  return db.vehicle.updateMany({
    where: { ownerId: anyUser },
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

export async function banSuspendedPhones(scope: PurgeScope): Promise<void> {
  const suspendedUsers = scope.users.filter(({ suspendedAt }) => suspendedAt);
  const phones = suspendedUsers.flatMap(({ phone }) => phone ?? []);
  await banPhones(scope, phones);
}
