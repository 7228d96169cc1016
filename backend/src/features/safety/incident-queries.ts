import type { SosIncident } from '@ekraah/core/api/safety';
import type { Page, PageQuery } from '@ekraah/core/schema';
import type { DataContext } from '../../lib/context';
import type { Prisma, Row } from '../../lib/database';
import { requireFound } from '../../lib/errors';
import { getKeysetArgs, toKeysetPage } from '../../lib/pagination';
import { toRide } from '../rides';
import { toCarPosition } from '../tracking';
import { toContactSms } from '../trip-sharing';
import { assertReviewer } from '../users';
import { toVehicle } from '../vehicles';
import { toSosEvent } from './serializers';

const PERSON_SELECT = { id: true, name: true, phone: true } satisfies Prisma.UserSelect;

const INCIDENT_INCLUDE = {
  user: { select: { ...PERSON_SELECT, emergencyName: true, emergencyPhone: true } },
  takenBy: { select: { id: true, name: true } },
  ride: {
    include: {
      driver: { select: PERSON_SELECT },
      vehicle: true,
      carPosition: true,
      bookings: {
        where: { confirmedAt: { not: null } },
        select: { status: true, rider: { select: PERSON_SELECT } },
        orderBy: { pickupKm: 'asc' },
      },
    },
  },
} satisfies Prisma.SosEventInclude;

/** Nobody in the car learns of an incident, even if they are a reviewer. */
export function getReviewerScope(
  { config }: DataContext,
  reviewer: Row.User,
): Prisma.SosEventWhereInput {
  assertReviewer(config, reviewer);
  return { ride: { driverId: { not: reviewer.id }, bookings: { none: { riderId: reviewer.id } } } };
}

/** Open incidents come oldest first, and handled ones newest first. */
export async function listSosIncidents(
  context: DataContext,
  reviewer: Row.User,
  query: PageQuery & { status: Row.SosStatus },
): Promise<Page<SosIncident>> {
  const { status } = query;
  const { afterCursor, ...paging } = getKeysetArgs(query, 'at', status === 'open' ? 'asc' : 'desc');
  const where = { ...getReviewerScope(context, reviewer), ...afterCursor, status };
  const incidents = await loadIncidents(context, { where, ...paging });
  return toKeysetPage(incidents, query, ({ at, id }) => ({ at: new Date(at), id }));
}

export async function getSosIncident(
  context: DataContext,
  reviewer: Row.User,
  id: string,
): Promise<SosIncident> {
  const where = { ...getReviewerScope(context, reviewer), id };
  const [incident] = await loadIncidents(context, { where });
  return requireFound(incident, `Incident ${id}`);
}

async function loadIncidents(
  { db, clock }: DataContext,
  args: Pick<Prisma.SosEventFindManyArgs, 'where' | 'orderBy' | 'take'>,
): Promise<SosIncident[]> {
  const events = await db.sosEvent.findMany({ ...args, include: INCIDENT_INCLUDE });
  const smsMessages = await db.smsMessage.findMany({
    where: { id: { in: events.flatMap((event) => event.contactSmsId ?? []) } },
  });
  return events.map(({ ride, user, takenBy, ...event }) => {
    const sms = smsMessages.find(({ id }) => id === event.contactSmsId);
    return {
      ...toSosEvent(event, sms ? toContactSms(sms, clock.now()) : null),
      sender: user,
      lastPressedAt: event.lastPressedAt.toISOString(),
      ride: toRide(ride),
      vehicle: toVehicle(ride.vehicle, { isPlateVisible: true }),
      carPosition: ride.carPosition && toCarPosition(ride.carPosition),
      driver: ride.driver,
      riders: ride.bookings.map(({ rider, status }) => ({ ...rider, bookingStatus: status })),
      takenBy,
      note: event.note,
    };
  });
}
