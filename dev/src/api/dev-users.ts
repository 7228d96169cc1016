import { randomInt, randomUUID } from 'node:crypto';
import { createSession } from '@ekraah/backend/features/auth';
import { saveBankAccount } from '@ekraah/backend/features/payouts';
import { loadOwnUser } from '@ekraah/backend/features/users';
import { runTransaction, type Context, type Transaction } from '@ekraah/backend/lib/context';
import { generateDigits } from '@ekraah/backend/lib/crypto';
import { DEFAULT_PREFERENCES } from '@ekraah/core/entities';
import { createApprovedDocuments } from './dev-documents';
import type { NewDevUser } from './endpoints';

const DEFAULT_SEAT_COUNT = 5;

export function createDevUser(context: Context, input: NewDevUser, authId = `dev-${randomUUID()}`) {
  const { verified = 'none', seatCount = DEFAULT_SEAT_COUNT } = input;
  return runTransaction(context, async (transaction) => {
    const user = await transaction.db.user.create({
      data: {
        authId,
        email: input.email ?? `${authId}@example.com`,
        name: input.name,
        gender: input.gender,
        phone: await generateUnusedPhone(transaction),
        // A contact shared by every dev user would look like personal data that survived a purge.
        emergencyName: `Sunita ${input.name.slice(input.name.lastIndexOf(' ') + 1)}`,
        emergencyPhone: `+9199${generateDigits(8)}`,
        preferences: { ...DEFAULT_PREFERENCES, ...input.preferences },
        verification: verified === 'none' ? 'none' : 'approved',
        isDriver: verified === 'driver',
        createdAt: transaction.clock.now(),
      },
    });
    const vehicle = user.isDriver
      ? await createVehicle(transaction, user.id, seatCount)
      : undefined;
    if (verified !== 'none') await createApprovedDocuments(transaction, user.id, vehicle?.id);
    if (user.isDriver) {
      await saveBankAccount(transaction, user.id, {
        holderName: user.name,
        accountNumber: generateDigits(14),
        ifsc: 'HDFC0000007',
      });
    }
    return {
      token: await createSession(transaction, user.id),
      user: await loadOwnUser(transaction, user),
      vehicleId: vehicle?.id,
    };
  });
}

async function generateUnusedPhone({ db }: Transaction): Promise<string> {
  for (;;) {
    const phone = `+9198${generateDigits(8)}`;
    if ((await db.user.count({ where: { phone } })) === 0) return phone;
  }
}

function createVehicle({ db, clock }: Transaction, ownerId: string, seatCount: number) {
  const isLargeCar = seatCount > DEFAULT_SEAT_COUNT;
  return db.vehicle.create({
    data: {
      ownerId,
      make: isLargeCar ? 'Toyota' : 'Honda',
      model: isLargeCar ? 'Innova' : 'City',
      colour: 'White',
      plate: `MH 12 AB ${randomInt(1000, 10_000)}`,
      seatCount,
      fuelType: 'petrol',
      kmPerLitre: 15,
      verification: 'approved',
      createdAt: clock.now(),
    },
  });
}
