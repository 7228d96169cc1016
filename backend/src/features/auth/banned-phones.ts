import type { DataContext } from '../../lib/context';
import { computeKeyedHash } from '../../lib/crypto';

/** Keeps `phones` from being verified again, without storing the numbers. */
export async function banPhones({ db, config }: DataContext, phones: string[]): Promise<void> {
  await db.bannedPhone.createMany({
    data: phones.map((phone) => ({ phoneHash: computeKeyedHash(config, 'banned-phone', phone) })),
    skipDuplicates: true,
  });
}

export async function isPhoneBanned({ db, config }: DataContext, phone: string): Promise<boolean> {
  const phoneHash = computeKeyedHash(config, 'banned-phone', phone);
  return (await db.bannedPhone.count({ where: { phoneHash } })) > 0;
}
