import type { DataContext } from '../../lib/context';
import { computeKeyedHash } from '../../lib/crypto';

/** Keeps `phone` from being verified again, without storing the number. */
export async function banPhone({ db, config }: DataContext, phone: string): Promise<void> {
  await db.bannedPhone.createMany({
    data: { phoneHash: computeKeyedHash(config, 'banned-phone', phone) },
    skipDuplicates: true,
  });
}

export async function isPhoneBanned({ db, config }: DataContext, phone: string): Promise<boolean> {
  const phoneHash = computeKeyedHash(config, 'banned-phone', phone);
  return (await db.bannedPhone.count({ where: { phoneHash } })) > 0;
}
