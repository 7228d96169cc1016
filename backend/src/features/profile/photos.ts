import type { User } from '@ekraah/core/entities';
import { runTransaction, type Context } from '../../lib/context';
import { requireFound } from '../../lib/errors';
import { reencodeImage } from '../uploads';
import { loadOwnUser, lockUser } from '../users';

const PHOTO_BOUNDS = { maxEdgePixels: 512, fit: 'cover' } as const;

export async function setProfilePhoto(
  context: Context,
  userId: string,
  file: Buffer,
): Promise<User> {
  return replacePhoto(context, userId, await reencodeImage(file, PHOTO_BOUNDS));
}

export function removeProfilePhoto(context: Context, userId: string): Promise<User> {
  return replacePhoto(context, userId, null);
}

export async function readProfilePhoto({ db }: Context, id: string): Promise<Uint8Array> {
  return requireFound(await db.profilePhoto.findUnique({ where: { id } }), `Photo ${id}`).jpeg;
}

/** A new photo has a new id, so a client can cache each address without revalidating. */
function replacePhoto(
  context: Context,
  userId: string,
  jpeg: Uint8Array<ArrayBuffer> | null,
): Promise<User> {
  return runTransaction(context, async (transaction) => {
    const { db } = transaction;
    await lockUser(transaction, userId);
    await db.profilePhoto.deleteMany({ where: { userId } });
    const photo =
      jpeg && (await db.profilePhoto.create({ data: { userId, jpeg }, select: { id: true } }));
    const user = await db.user.update({
      where: { id: userId },
      data: { photoId: photo?.id ?? null },
    });
    return loadOwnUser(transaction, user);
  });
}
