import type { Roster } from '@ekraah/core/api/trips';
import type { Ride } from '@ekraah/core/entities';
import { useTranslation } from 'react-i18next';
import { Row, StatusHeader } from '../../../design-system';
import { formatDayTime, formatRupees } from '../../../i18n';
import { StartRideButton } from '../../trips';
import { TripOutcome } from '../layout/TripOutcome';
import { TripPanel } from '../layout/TripPanel';

/** The driver's panel before the start of a ride, and after its end. */
export function RideStatusPanel({ ride, roster }: { ride: Ride; roster: Roster | undefined }) {
  const { t } = useTranslation('liveTrip');

  if (ride.status === 'scheduled') {
    return (
      <TripPanel>
        <StatusHeader
          size="small"
          icon="time-outline"
          title={t('driver.notStarted')}
          message={formatDayTime(ride.departAt)}
        />
        <Row>
          <StartRideButton ride={ride} />
        </Row>
      </TripPanel>
    );
  }

  const earnedInr = roster?.totals.earnedInr ?? 0;
  const totals = {
    figure: { value: formatRupees(earnedInr), caption: t('outcomes.earned') },
    co2SavedKg: roster?.entries.reduce((sum, { booking }) => sum + booking.co2SavedKg, 0) ?? 0,
  };
  return (
    <TripPanel>
      <TripOutcome
        outcome={ride.status === 'cancelled' ? 'cancelled' : 'completed'}
        totals={earnedInr > 0 ? totals : undefined}
        travelledRideId={ride.id}
      />
    </TripPanel>
  );
}
