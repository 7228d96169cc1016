import type { RideOffer } from '@ekraah/core/entities';
import { useTranslation } from 'react-i18next';
import { DetailRow, PreferenceChips } from '../../../design-system';
import { formatRupees } from '../../../i18n';

/** The terms of a ride or a series, as rows for a card. */
export function OfferTerms({ offer }: { offer: RideOffer }) {
  const { t } = useTranslation('trips', { keyPrefix: 'offer' });
  return (
    <>
      <DetailRow
        label={t('seats')}
        value={t('seatsAtPrice', {
          count: offer.seatsOffered,
          amount: formatRupees(offer.pricePerSeatInr),
        })}
      />
      <DetailRow label={t('mode')} value={t(`modes.${offer.mode}`)} />
      {offer.verifiedRidersOnly && <DetailRow label={t('riders')} value={t('verifiedOnly')} />}
      <PreferenceChips preferences={offer.preferences} />
    </>
  );
}
