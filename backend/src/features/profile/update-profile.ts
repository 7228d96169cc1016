import type { ProfileChanges } from '@ekraah/core/api/users';
import type { User } from '@ekraah/core/entities';
import { listOutdatedDocumentTypes } from '@ekraah/core/verification';
import { runTransaction, type Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { createFieldError } from '../../lib/errors';
import { loadOwnUser, lockUser } from '../users';
import { reopenDocuments } from '../verification';
import { assertGenderUnlocked } from './gender-lock';

export function updateProfile(
  context: Context,
  userId: string,
  changes: ProfileChanges,
): Promise<User> {
  return runTransaction(context, async (transaction) => {
    const previous = await lockUser(transaction, userId);
    const preferences = { ...previous.preferences, ...changes.preferences };
    const next = { ...previous, ...changes, preferences };

    assertValidEmergencyContact(next);
    assertGenderStatedIfRequired(next, changes);
    if (next.gender !== previous.gender) await assertGenderUnlocked(transaction, userId);

    const outdatedTypes = listOutdatedDocumentTypes(previous, next);
    if (outdatedTypes.length > 0) {
      await reopenDocuments(transaction, userId, { type: { in: outdatedTypes } });
    }
    const user = await transaction.db.user.update({
      where: { id: userId },
      data: { ...changes, preferences },
    });
    return loadOwnUser(transaction, user);
  });
}

function assertValidEmergencyContact({ phone, emergencyName, emergencyPhone }: Row.User): void {
  if (emergencyName === null && emergencyPhone === null) return;
  if (emergencyName === null) throw createFieldError('emergencyName', 'required');
  if (emergencyPhone === null) throw createFieldError('emergencyPhone', 'required');
  if (emergencyPhone === phone) throw createFieldError('emergencyPhone', 'own_phone');
}

/** Clearing the gender is refused, since it would otherwise switch off a safety preference. */
function assertGenderStatedIfRequired(next: Row.User, changes: ProfileChanges): void {
  if (next.gender !== null || !next.preferences.sameGenderOnly) return;
  if (changes.preferences?.sameGenderOnly) {
    throw createFieldError('preferences.sameGenderOnly', 'gender_required');
  }
  if (changes.gender === null) {
    throw createFieldError('gender', 'gender_required', 'is required while sameGenderOnly is set');
  }
}
