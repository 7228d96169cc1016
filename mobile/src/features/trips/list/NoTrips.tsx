import type { TripPeriod } from '@ekraah/core/api/trips';
import { useTranslation } from 'react-i18next';
import { Button, Columns, EmptyState, Stack, StatusHeader } from '../../../design-system';
import { useAppNavigation } from '../../../navigation';

export function NoTrips({ period }: { period: TripPeriod }) {
  const { t } = useTranslation('trips', { keyPrefix: 'empty' });
  const navigation = useAppNavigation();
  const text = { title: t(`${period}.title`), message: t(`${period}.message`) };
  if (period === 'cancelled') return <EmptyState icon="checkmark-done" {...text} />;

  return (
    <Stack gap="xl" paddingX="lg" paddingY="huge">
      <StatusHeader
        size="small"
        icon={period === 'upcoming' ? 'car-outline' : 'time-outline'}
        {...text}
      />
      <Columns>
        <Button flex label={t('findRide')} onPress={() => navigation.navigate('FindRide')} />
        <Button
          flex
          variant="secondary"
          label={t('offerRide')}
          onPress={() => navigation.navigate('OfferRide')}
        />
      </Columns>
    </Stack>
  );
}
