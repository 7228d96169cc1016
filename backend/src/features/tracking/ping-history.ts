import type { DataContext } from '../../lib/context';
import type { Prisma, Row } from '../../lib/database';

export function findLatestPing(
  { db }: DataContext,
  rideId: string,
  timeRange: Prisma.DateTimeFilter<'LocationPing'>,
): Promise<Row.LocationPing | null> {
  return db.locationPing.findFirst({
    where: { rideId, at: timeRange },
    orderBy: { revision: 'desc' },
  });
}
