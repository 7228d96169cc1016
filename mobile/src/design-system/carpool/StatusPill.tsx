import type { BookingStatus, RideStatus } from '@ekraah/core/entities';
import type { Tone } from '@ekraah/core/tokens';
import { useTranslation } from 'react-i18next';
import { Pill } from '../primitives/Pill';

const BOOKING_TONES: Record<BookingStatus, Tone> = {
  created: 'warning',
  requested: 'warning',
  confirmed: 'success',
  picked_up: 'accent',
  dropped: 'neutral',
  declined: 'danger',
  cancelled: 'danger',
  no_show: 'danger',
};

const RIDE_TONES: Record<RideStatus, Tone> = {
  scheduled: 'accent',
  started: 'success',
  completed: 'neutral',
  cancelled: 'danger',
};

export function BookingStatusPill({ status }: { status: BookingStatus }) {
  const { t } = useTranslation();
  return <Pill tone={BOOKING_TONES[status]} label={t(`bookingStatuses.${status}`)} />;
}

/** A ride's status, worded for its driver. */
export function RideStatusPill({ status }: { status: RideStatus }) {
  const { t } = useTranslation();
  return <Pill tone={RIDE_TONES[status]} label={t(`rideStatuses.${status}`)} />;
}
