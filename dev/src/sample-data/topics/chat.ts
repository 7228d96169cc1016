import { randomUUID } from 'node:crypto';
import { sendMessage } from '@ekraah/backend/features/chat';
import { addMilliseconds, MINUTE_MS } from '@ekraah/core/time';
import { TEST_LOGINS } from '../../test-logins/accounts';
import { COMPANIONS } from '../people';
import type { Seeder } from '../seeder';

const { driver: arjun, verifiedRider: meera } = TEST_LOGINS;
const { kavya } = COMPANIONS;

const CONVERSATION = [
  { sender: arjun, minutesAgo: 48, text: "Hi both! I'll leave at 8:28 sharp." },
  { sender: arjun, minutesAgo: 47, text: 'The boot is empty if you have bags.' },
  { sender: meera, minutesAgo: 35, text: "Thanks. I'll wait at the bus stop, on the left side." },
  { sender: kavya, minutesAgo: 12, text: 'मैं भी पाँच मिनट पहले पहुँच जाऊँगी।' },
  { sender: arjun, minutesAgo: 10, text: 'Perfect, see you tomorrow.' },
];

/** A conversation on tomorrow morning's commute. */
export async function addChat(seeder: Seeder): Promise<void> {
  const riders = [await seeder.signIn(meera), await seeder.signIn(kavya)];
  const ride = await seeder.context.db.ride.findFirst({
    where: {
      driverId: (await seeder.signIn(arjun)).id,
      departAt: seeder.getRelativeTime(1, '08:28'),
      chatThread: null,
      AND: riders.map(({ id }) => ({ bookings: { some: { riderId: id, status: 'confirmed' } } })),
    },
  });
  if (!ride) return;

  for (const { sender, minutesAgo, text } of CONVERSATION) {
    await seeder.setTime(addMilliseconds(seeder.startTime, -minutesAgo * MINUTE_MS));
    const { id: senderId } = await seeder.signIn(sender);
    await sendMessage(seeder.context, senderId, { rideId: ride.id, clientId: randomUUID(), text });
  }
}
