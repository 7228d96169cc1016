import { pickRideOffer, type Series } from '@ekraah/core/entities';
import { toIndiaDate } from '@ekraah/core/time';
import type { Row } from '../../lib/database';
import type { SeriesWithVehicle } from './access';

export function getSeriesStatus(
  series: SeriesWithVehicle,
  driver: Row.User,
  now: Date,
): Series['status'] {
  if (series.endedAt || series.endDate < toIndiaDate(now)) return 'ended';
  const canDriverPublish = driver.isDriver && !driver.suspendedAt && !driver.deletionRequestedAt;
  const isVehicleApproved = series.vehicle.verification === 'approved' && !series.vehicle.removedAt;
  const hasRequiredGender = driver.gender !== null || !series.preferences.sameGenderOnly;
  return canDriverPublish && isVehicleApproved && hasRequiredGender ? 'active' : 'paused';
}

export function toSeries(series: SeriesWithVehicle, driver: Row.User, now: Date): Series {
  return {
    ...pickRideOffer(series),
    id: series.id,
    driverId: series.driverId,
    weekdays: series.weekdays,
    departTime: series.departTime,
    startDate: series.startDate,
    endDate: series.endDate,
    status: getSeriesStatus(series, driver, now),
  };
}
