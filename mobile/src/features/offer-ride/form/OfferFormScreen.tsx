import { getFarePerSeatInr } from '@ekraah/core/fares';
import type { ScheduledOffer } from '@ekraah/core/rides';
import { useTranslation } from 'react-i18next';
import { ActionBar, Banner, Button, Screen, useDiscardGuard } from '../../../design-system';
import { formatRupees } from '../../../i18n';
import { BookingFields } from './BookingFields';
import { ConflictWarning } from './ConflictWarning';
import { DepartureFields } from './DepartureFields';
import { PreferencesField } from './PreferencesField';
import { PriceField } from './PriceField';
import { RecurrenceFields } from './RecurrenceFields';
import { RouteFields } from './RouteFields';
import { RoutePreview } from './RoutePreview';
import { SeatFields } from './SeatFields';
import { useOfferForm, type OfferForm, type OfferFormOptions } from './use-offer-form';

interface OfferFormScreenProps<Result> extends OfferFormOptions {
  title: string;
  saveOffer: (scheduledOffer: ScheduledOffer) => Promise<Result>;
  onSaved: (result: Result) => void;
}

export function OfferFormScreen<Result>({
  title,
  saveOffer,
  onSaved,
  ...options
}: OfferFormScreenProps<Result>) {
  const { t } = useTranslation('offerRide');
  const form = useOfferForm(options);
  const { allowLeave } = useDiscardGuard(form.isDirty);

  async function saveAndLeave(scheduledOffer: ScheduledOffer): Promise<void> {
    const result = await saveOffer(scheduledOffer);
    allowLeave();
    onSaved(result);
  }

  return (
    <Screen
      title={title}
      footer={<SubmitBar form={form} onPress={() => form.submitOffer(saveAndLeave)} />}
    >
      {form.target.kind === 'series' && <Banner message={t('editSeries.note')} />}
      <RoutePreview form={form} />
      <RouteFields form={form} />
      <DepartureFields form={form} />
      {form.target.kind !== 'ride' && <RecurrenceFields form={form} />}
      <ConflictWarning form={form} />
      <SeatFields form={form} />
      <PriceField form={form} />
      <BookingFields form={form} />
      <PreferencesField form={form} />
    </Screen>
  );
}

function SubmitBar({ form, onPress }: { form: OfferForm; onPress: () => Promise<void> }) {
  const { t } = useTranslation('offerRide', { keyPrefix: 'submit' });
  const totalInr = getFullCarFaresInr(form);
  const rideCount = form.departures.length;
  const publishLabel = rideCount > 1 ? t('publishMany', { rideCount }) : t('publish');

  return (
    <ActionBar
      title={totalInr === undefined ? undefined : t('total', { amount: formatRupees(totalInr) })}
      caption={t(form.recurrence ? 'totalPerRide' : 'totalForRide')}
    >
      <Button
        flex
        label={form.target.kind === 'new' ? publishLabel : t('save')}
        isBusy={form.isRouting}
        onPress={onPress}
      />
    </ActionBar>
  );
}

function getFullCarFaresInr({ offer, route, errors }: OfferForm): number | undefined {
  const hasValidPrice = offer && offer.pricePerSeatInr > 0 && !errors.price && !errors.destination;
  if (!route || !hasValidPrice) return undefined;
  return offer.seatsOffered * getFarePerSeatInr({ ...offer, ...route }, route.distanceKm);
}
