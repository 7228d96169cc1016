import type { Booking, Ride } from '@ekraah/core/entities';
import { canRiderRaiseSos, isSosWindowOpen } from '@ekraah/core/safety';
import { useTranslation } from 'react-i18next';
import { Card, Columns, Stack, Text } from '../../../design-system';
import { useNow } from '../../../services';
import { SosButton } from './SosButton';
import type { SosTrip } from './use-sos-press';

interface SosCardProps {
  ride: Pick<Ride, 'id' | 'departAt' | 'endedAt'>;
  vehicle: SosTrip['vehicle'];
  /** Omitted for the driver. */
  booking?: Booking;
}

/** Offers SOS outside the live trip. It draws nothing while SOS is unavailable. */
export function SosCard({ ride, vehicle, booking }: SosCardProps) {
  const { t } = useTranslation('safety');
  const now = useNow();
  if (!isSosWindowOpen(ride, now) || (booking && !canRiderRaiseSos(booking))) return null;

  return (
    <Card>
      <Columns gap="lg">
        <Stack flex gap="xxs">
          <Text variant="strong">{t('card.title')}</Text>
          <Text variant="caption" color="muted">
            {t('button.hint')}
          </Text>
        </Stack>
        <SosButton trip={{ rideId: ride.id, vehicle }} />
      </Columns>
    </Card>
  );
}
