import type { SharedTrip } from '@ekraah/core/api/trip-sharing';
import { useTranslation } from 'react-i18next';
import { Avatar, RouteMap } from '../components';
import { formatTime, formatVehicle } from '../i18n/format';
import { PositionStatus } from './PositionStatus';
import { SosNotice } from './SosNotice';
import { TripHeadline } from './TripHeadline';

export function TripView({ trip, isOffline }: { trip: SharedTrip; isOffline: boolean }) {
  const { t } = useTranslation('trip');
  const { name, sos, carPosition } = trip;
  const arrivalAt = trip.stage === 'arrived' ? trip.endedAt : trip.etaAt;
  return (
    <>
      <title>{t('title', { name })}</title>
      {sos && <SosNotice name={name} sos={sos} />}
      <div className="trip-map">
        <RouteMap
          route={trip}
          segment={{ pickupKm: trip.fromKm, dropKm: trip.toKm }}
          car={carPosition}
          sos={sos?.position}
        />
        <PositionStatus trip={trip} isOffline={isOffline} />
      </div>
      <section className="trip-sheet">
        <TripHeadline trip={trip} />
        <div className="trip-driver row">
          <Avatar name={trip.driverName} />
          <div className="row-text">
            <strong>{t('driver', { name: trip.driverName })}</strong>
            <span className="caption">{formatVehicle(trip.vehicle)}</span>
          </div>
          <span className="plate">{trip.vehicle.plate}</span>
        </div>
        <ol className="trip-stops" aria-label={t('stops')}>
          <li>
            <strong>{trip.from.label}</strong>
            <span className="caption">{formatTime(trip.startAt)}</span>
          </li>
          <li>
            <strong>{trip.to.label}</strong>
            <span className="caption">{arrivalAt && formatTime(arrivalAt)}</span>
          </li>
        </ol>
      </section>
    </>
  );
}
