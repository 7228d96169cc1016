import type { RideAlert } from '@ekraah/core/api/commutes';
import { useTranslation } from 'react-i18next';
import { IconButton, ListGroup, ListRow, SectionHeader } from '../../../design-system';
import { formatDayTime, formatRoute, formatSeatCount } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { useRemoveRideAlert, useRideAlerts } from '../queries';

export function RideAlertSection() {
  const { t } = useTranslation('commutes', { keyPrefix: 'alerts' });
  const alerts = useRideAlerts().data?.items ?? [];
  if (alerts.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('heading')} caption={t('caption')} />
      <ListGroup>
        {alerts.map((alert) => (
          <RideAlertRow key={alert.id} alert={alert} />
        ))}
      </ListGroup>
    </>
  );
}

function RideAlertRow({ alert: { id, ...search } }: { alert: RideAlert }) {
  const { t } = useTranslation('commutes', { keyPrefix: 'alerts' });
  const navigation = useAppNavigation();
  const removeAlert = useRemoveRideAlert();
  const route = formatRoute(search.from, search.to);

  return (
    <ListRow
      icon="notifications-outline"
      tone="warning"
      title={route}
      subtitle={`${formatDayTime(search.at)} · ${formatSeatCount(search.seats)}`}
      onPress={() => navigation.navigate('FindRide', search)}
      action={
        <IconButton
          icon="close"
          size={34}
          color="muted"
          label={t('stop', { route })}
          isDisabled={removeAlert.isPending}
          onPress={() => removeAlert.mutate({ params: { id } })}
        />
      }
    />
  );
}
