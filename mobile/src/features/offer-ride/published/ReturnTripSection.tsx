import type { Vehicle } from '@ekraah/core/entities';
import type { ScheduledOffer } from '@ekraah/core/rides';
import { useTranslation } from 'react-i18next';
import { Banner, Button, SectionHeader, Text } from '../../../design-system';
import { formatRoute, formatWeekdays } from '../../../i18n';
import { useScreenExit } from '../../../navigation';
import { getNow } from '../../../services';
import { ConflictWarning } from '../form/ConflictWarning';
import { DepartureFields } from '../form/DepartureFields';
import { createReturnDraft } from '../form/offer-draft';
import { useOfferForm } from '../form/use-offer-form';
import { usePublishOffer } from '../use-publish-offer';

export function ReturnTripSection({
  outbound,
  vehicle,
}: {
  outbound: ScheduledOffer;
  vehicle: Vehicle;
}) {
  const { t } = useTranslation('offerRide', { keyPrefix: 'returnTrip' });
  const { replaceScreen } = useScreenExit();
  const publishOffer = usePublishOffer();
  const form = useOfferForm({
    target: { kind: 'new' },
    initialDraft: createReturnDraft(outbound, getNow()),
    vehicles: [vehicle],
  });
  const summary = [
    formatRoute(outbound.offer.destination, outbound.offer.origin),
    form.recurrence && formatWeekdays(form.recurrence.weekdays),
  ];

  async function publishReturnTrip(scheduledOffer: ScheduledOffer): Promise<void> {
    const result = await publishOffer(scheduledOffer);
    replaceScreen('RidePublished', { ...result, isReturnTrip: true });
  }

  return (
    <>
      <SectionHeader
        title={t('heading')}
        action={{
          label: t('change'),
          onPress: () => replaceScreen('OfferRide', { returnOf: outbound }),
        }}
      />
      <Text color="muted">{summary.filter(Boolean).join(' · ')}</Text>
      <DepartureFields form={form} />
      <ConflictWarning form={form} />
      {/* One-way roads can make the way back shorter, and so lower its price cap. */}
      {form.errors.price !== undefined && <Banner tone="warning" message={t('priceAboveCap')} />}
      <Button
        variant="secondary"
        icon="swap-vertical"
        label={t('publish')}
        isBusy={form.isRouting}
        onPress={() => form.submitOffer(publishReturnTrip)}
      />
    </>
  );
}
