import type { RideAlert } from '@ekraah/core/api/commutes';
import { getDistanceKm } from '@ekraah/core/geometry';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../../design-system';
import { useAddRideAlert, useRemoveRideAlert, useRideAlerts } from '../../commutes';
import type { RideSearch } from '../search-criteria';

export function RideAlertControl({ search }: { search: RideSearch }) {
  const { t } = useTranslation('findRide', { keyPrefix: 'alert' });
  const addMutation = useAddRideAlert();
  const removeMutation = useRemoveRideAlert();
  const alert = useRideAlerts().data?.items.find((item) => isAlertForSearch(item, search));

  if (!alert) {
    return (
      <Button
        icon="notifications-outline"
        label={t('create')}
        onPress={() => addMutation.mutateAsync({ body: search })}
      />
    );
  }
  return (
    <Banner
      tone="success"
      icon="notifications"
      title={t('createdTitle')}
      message={t('createdMessage')}
      action={{
        label: t('remove'),
        isDisabled: removeMutation.isPending,
        onPress: () => removeMutation.mutate({ params: { id: alert.id } }),
      }}
    />
  );
}

function isAlertForSearch(alert: RideAlert, search: RideSearch): boolean {
  return (
    getDistanceKm(alert.from, search.from) === 0 &&
    getDistanceKm(alert.to, search.to) === 0 &&
    Date.parse(alert.at) === Date.parse(search.at) &&
    alert.toleranceMin === search.toleranceMin &&
    alert.seats === search.seats
  );
}
