import type { Trip } from '@ekraah/core/api/trips';
import { useTranslation } from 'react-i18next';
import { BookingStatusPill, Pill, RideStatusPill } from '../../../design-system';

export function TripStatusPill({ trip: { ride, booking, totals } }: { trip: Trip }) {
  const { t } = useTranslation('trips');
  if (booking) return <BookingStatusPill status={booking.status} />;
  if (totals && totals.pendingRequestCount > 0) {
    return (
      <Pill tone="warning" label={t('card.requests', { count: totals.pendingRequestCount })} />
    );
  }
  return <RideStatusPill status={ride.status} />;
}
