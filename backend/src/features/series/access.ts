import type { DataContext } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError, requireFound } from '../../lib/errors';

export type SeriesWithVehicle = Row.RideSeries & { vehicle: Row.Vehicle };

/** Every change to a series holds `lockUser` on its driver, so the series has no lock of its own. */
export async function getOwnSeries(
  { db }: DataContext,
  driverId: string,
  seriesId: string,
): Promise<SeriesWithVehicle> {
  const series = requireFound(
    await db.rideSeries.findUnique({ where: { id: seriesId }, include: { vehicle: true } }),
    `Series ${seriesId}`,
  );
  if (series.driverId !== driverId) {
    throw new ApiError('forbidden', `The caller is not the driver of series ${seriesId}`);
  }
  return series;
}

export function assertSeriesNotEnded(series: Row.RideSeries): void {
  if (series.endedAt) throw new ApiError('series_ended', `Series ${series.id} has ended`);
}
