import type { BookingRefusal, RideDetail } from '@ekraah/core/api/ride-detail';
import { useTranslation } from 'react-i18next';
import { ActionBar, Banner, Button, Stack } from '../../../design-system';
import { useAppNavigation, type ScreenProps } from '../../../navigation';
import { useCurrentUser, useNow } from '../../../services';
import { listStopChoices } from '../route/stop-choices';
import { useFindAnotherRide } from '../use-find-another-ride';

interface RefusalBarProps {
  detail: RideDetail;
  refusal: BookingRefusal;
  params: ScreenProps<'RideDetail'>['route']['params'];
  onChangePickup: () => void;
  onQuoteWholeRide: () => void;
}

/** Says why the viewer cannot book, and offers the next step. */
export function RefusalBar({
  detail,
  refusal,
  params,
  onChangePickup,
  onQuoteWholeRide,
}: RefusalBarProps) {
  const { t } = useTranslation(['rideDetail', 'errors']);
  const navigation = useAppNavigation();
  const findAnotherRide = useFindAnotherRide();
  const now = useNow();
  const { preferences } = useCurrentUser();
  const { ride, quote } = detail;
  const { bookingId } = detail.viewer;

  function getAction() {
    if (bookingId !== null) {
      return {
        label: t('actions.viewBooking'),
        onPress: () => navigation.popTo('BookingDetail', { bookingId }),
      };
    }
    if (refusal === 'own_ride') {
      return {
        label: t('actions.manageRide'),
        onPress: () => navigation.popTo('ManageRide', { rideId: ride.id }),
      };
    }
    if (refusal === 'same_gender_needs_id' || refusal === 'verified_riders_only') {
      return { label: t('actions.verifyId'), onPress: () => navigation.navigate('Verification') };
    }
    if (refusal === 'off_route') {
      return { label: t('actions.quoteWholeRide'), onPress: onQuoteWholeRide };
    }
    if (refusal === 'pickup_passed' && listStopChoices(detail, 'pickup', now).length > 0) {
      return { label: t('actions.joinLater'), onPress: onChangePickup };
    }
    const { from = ride.origin, to = ride.destination, seats } = params;
    return {
      label: t('actions.findAnother'),
      onPress: () => findAnotherRide({ from, to, seats, at: quote?.pickupAt ?? ride.departAt }),
    };
  }

  const isOwnTrip = bookingId !== null || refusal === 'own_ride';
  const message =
    refusal === 'ride_full' || refusal === 'off_route'
      ? t(`refusals.${refusal}`)
      : t(`errors:${refusal}`);
  const isCausedByOwnPreference =
    preferences.sameGenderOnly &&
    (refusal === 'same_gender_needs_id' || refusal === 'same_gender_only');
  const preferencesAction = {
    label: t('actions.changePreferences'),
    onPress: () => navigation.navigate('EditPreferences'),
  };

  return (
    <>
      <Stack paddingX="lg" paddingY="sm">
        <Banner
          tone={isOwnTrip ? 'accent' : 'warning'}
          message={message}
          action={isCausedByOwnPreference ? preferencesAction : undefined}
        />
      </Stack>
      <ActionBar>
        <Button flex {...getAction()} />
      </ActionBar>
    </>
  );
}
