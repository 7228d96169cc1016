import type { CaseDetail, CaseTrip } from '@ekraah/core/api/review-cases';
import { useTranslation } from 'react-i18next';
import { Pill, PositionAge, RouteMap } from '../../components';
import { formatRupees } from '../../i18n/format';
import { Card, PersonRow, RideCard } from '../components';
import { DisputeEvidence } from './DisputeEvidence';

export function TripEvidence({ reviewCase, trip }: { reviewCase: CaseDetail; trip: CaseTrip }) {
  const { t } = useTranslation('console');
  const { ride, vehicle, driver, bookings, carPosition, track } = trip;
  const disputedBooking = bookings.find(({ id }) => id === reviewCase.bookingId);
  return (
    <>
      {disputedBooking && (
        <DisputeEvidence dispute={reviewCase} booking={disputedBooking} track={track} />
      )}
      <div className="detail-map">
        <RouteMap
          route={ride}
          segment={disputedBooking}
          trackPolyline={track?.polyline ?? ''}
          car={carPosition}
        />
        <div className="map-overlay">
          <Pill tone={track ? 'accent' : 'warning'}>
            {track ? t('evidence.track', { count: track.pingCount }) : t('evidence.noTrack')}
          </Pill>
          {carPosition && ride.status === 'started' && <PositionAge at={carPosition.at} />}
        </div>
      </div>
      <div className="detail-columns">
        <Card title={t('ride.people')}>
          <PersonRow person={driver} caption={t('ride.driver')} />
          {bookings.map(({ id, rider, status, paidInr }) => (
            <PersonRow
              key={id}
              person={rider}
              caption={`${t(`ride.bookingStatuses.${status}`)} · ${formatRupees(paidInr)}`}
            />
          ))}
        </Card>
        <RideCard ride={ride} vehicle={vehicle} />
      </div>
    </>
  );
}
