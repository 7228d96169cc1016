import { getFirstName, type PublicProfile, type User } from '@ekraah/core/entities';
import type { DataContext } from '../../lib/context';
import type { Prisma, Row } from '../../lib/database';
import { isProfileComplete, isReviewer } from './account-state';

export const PUBLIC_PROFILE_SELECT = {
  id: true,
  name: true,
  photoId: true,
  verification: true,
  ratingAvg: true,
  ratingCount: true,
  tripCount: true,
} satisfies Prisma.UserSelect;

export function toPublicProfile(
  user: Pick<Row.User, keyof typeof PUBLIC_PROFILE_SELECT>,
): PublicProfile {
  return {
    id: user.id,
    name: getFirstName(user.name),
    photoUrl: getPhotoUrl(user.photoId),
    idVerified: user.verification === 'approved',
    ratingAvg: user.ratingAvg,
    ratingCount: user.ratingCount,
    tripCount: user.tripCount,
  };
}

export async function loadOwnUser({ db, config }: DataContext, user: Row.User): Promise<User> {
  return {
    id: user.id,
    name: user.name,
    email: user.email,
    phone: user.phone,
    phoneVerified: user.phone !== null,
    gender: user.gender,
    photoUrl: getPhotoUrl(user.photoId),
    emergencyName: user.emergencyName,
    emergencyPhone: user.emergencyPhone,
    preferences: user.preferences,
    language: user.language,
    profileComplete: isProfileComplete(user),
    verification: user.verification,
    isDriver: user.isDriver,
    isReviewer: isReviewer(config, user),
    ratingAvg: user.ratingAvg,
    ratingCount: user.ratingCount,
    tripCount: user.tripCount,
    strikes: await db.strike.count({ where: { driverId: user.id } }),
    co2SavedKg: user.co2SavedKg,
    fuelSavedLitres: user.fuelSavedLitres,
    createdAt: user.createdAt.toISOString(),
    suspendedAt: user.suspendedAt?.toISOString() ?? null,
    deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
  };
}

/** Relative to the backend's origin. */
function getPhotoUrl(photoId: string | null): string | null {
  return photoId === null ? null : `/photos/${photoId}`;
}
