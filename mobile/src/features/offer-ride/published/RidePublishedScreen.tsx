import { getArrivalTime } from '@ekraah/core/rides';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  Button,
  Card,
  Chip,
  Row,
  Screen,
  StatusHeader,
  Timeline,
} from '../../../design-system';
import {
  formatDate,
  formatDayTime,
  formatRupees,
  formatSeatCount,
  formatWeekdays,
} from '../../../i18n';
import type { ScreenProps } from '../../../navigation';
import { useVehicles } from '../../verification';
import { ReturnTripSection } from './ReturnTripSection';

export function RidePublishedScreen({ route, navigation }: ScreenProps<'RidePublished'>) {
  const { t } = useTranslation(['offerRide', 'common']);
  const { published, seriesId, rideIds, isReturnTrip } = route.params;
  const { offer, departAt, durationMin, recurrence } = published;
  const vehicle = useVehicles().data?.find(({ id }) => id === offer.vehicleId);
  const [firstRideId] = rideIds;

  function openDetails(): void {
    if (seriesId) navigation.replace('Series', { seriesId });
    else if (firstRideId) navigation.replace('ManageRide', { rideId: firstRideId });
  }

  const footer = (
    <ActionBar>
      <Button
        flex
        variant="secondary"
        label={t(seriesId ? 'published.viewSeries' : 'published.viewRide')}
        onPress={openDetails}
      />
      <Button
        flex
        label={t('common:actions.done')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Trips' })}
      />
    </ActionBar>
  );

  return (
    <Screen footer={footer}>
      <StatusHeader
        icon="checkmark"
        tone="success"
        title={
          rideIds.length === 0
            ? t('published.seriesTitle')
            : t(isReturnTrip ? 'published.returnTitle' : 'published.title', {
                count: rideIds.length,
              })
        }
        message={
          recurrence
            ? t('published.schedule', {
                weekdays: formatWeekdays(recurrence.weekdays),
                endDate: formatDate(recurrence.endDate),
              })
            : formatDayTime(departAt)
        }
      />
      <Card>
        <Timeline
          stops={[
            { kind: 'pickup', title: offer.origin.label, at: departAt },
            {
              kind: 'drop',
              title: offer.destination.label,
              at: getArrivalTime(new Date(departAt), durationMin),
            },
          ]}
        />
        <Row wrap>
          <Chip label={formatSeatCount(offer.seatsOffered)} />
          <Chip label={t('published.price', { amount: formatRupees(offer.pricePerSeatInr) })} />
          <Chip label={t(`booking.modes.${offer.mode}`)} />
        </Row>
      </Card>
      {!isReturnTrip && vehicle && <ReturnTripSection outbound={published} vehicle={vehicle} />}
    </Screen>
  );
}
