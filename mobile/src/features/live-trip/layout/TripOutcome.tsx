import { useTranslation } from 'react-i18next';
import { Button, Card, Columns, Stack, StatusHeader, Text } from '../../../design-system';
import { formatNumber } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { RateTripButton } from '../../ratings';

const APPEARANCES = {
  dropped: { icon: 'checkmark', tone: 'success' },
  completed: { icon: 'flag', tone: 'success' },
  cancelled: { icon: 'close', tone: 'danger' },
  notAboard: { icon: 'car-outline', tone: 'neutral' },
} as const;

interface Figure {
  value: string;
  caption: string;
}

interface TripOutcomeProps {
  outcome: keyof typeof APPEARANCES;
  totals?: { figure: Figure; co2SavedKg: number };
  /** Adds a button that opens this booking. */
  bookingId?: string;
  /** Adds a button that rates the people with whom the user travelled on this ride. */
  travelledRideId?: string;
}

/** How the trip ended for the user. */
export function TripOutcome({ outcome, totals, bookingId, travelledRideId }: TripOutcomeProps) {
  const { t } = useTranslation(['liveTrip', 'common']);
  const navigation = useAppNavigation();

  return (
    <Stack gap="lg">
      <StatusHeader
        {...APPEARANCES[outcome]}
        size="small"
        title={t(`outcomes.${outcome}.title`)}
        message={t(`outcomes.${outcome}.message`)}
      />
      {totals && (
        <Card variant="eco" paddingY="md" accessibilityLabel={t('outcomes.totals')}>
          <Columns align="flex-start">
            <OutcomeFigure {...totals.figure} />
            <OutcomeFigure
              value={t('common:units.kilograms', { value: formatNumber(totals.co2SavedKg) })}
              caption={t('outcomes.co2Saved')}
            />
          </Columns>
        </Card>
      )}
      {travelledRideId !== undefined && <RateTripButton rideId={travelledRideId} />}
      <Columns>
        {bookingId !== undefined && (
          <Button
            flex
            variant="secondary"
            label={t('rider.viewBooking')}
            onPress={() => navigation.popTo('BookingDetail', { bookingId })}
          />
        )}
        <Button flex label={t('common:actions.done')} onPress={() => navigation.popToTop()} />
      </Columns>
    </Stack>
  );
}

function OutcomeFigure({ value, caption }: Figure) {
  return (
    <Stack flex accessible gap="none" align="center">
      <Text variant="figure">{value}</Text>
      <Text variant="caption" color="muted" align="center">
        {caption}
      </Text>
    </Stack>
  );
}
