import type { RideDetail } from '@ekraah/core/api/ride-detail';
import type { Quote } from '@ekraah/core/entities';
import { getCo2SavedKg } from '@ekraah/core/fares';
import { useTranslation } from 'react-i18next';
import { Note, SectionHeader } from '../../design-system';
import { formatNumber, formatPersonName } from '../../i18n';
import { FareCard } from './FareCard';

interface ShareSectionProps {
  detail: RideDetail;
  quote: Quote;
  seatCount: number;
}

export function ShareSection({ detail: { ride, driver }, quote, seatCount }: ShareSectionProps) {
  const { t } = useTranslation('rideDetail', { keyPrefix: 'fare' });
  const kilograms = formatNumber(getCo2SavedKg(seatCount, quote.segmentKm));

  return (
    <>
      <SectionHeader title={t('title')} />
      <FareCard ride={ride} segment={quote} seatCount={seatCount} />
      <Note icon="leaf" color="success" message={t('co2Saved', { kilograms })} />
      {ride.mode === 'approval' && (
        <Note icon="time-outline" message={t('approval', { name: formatPersonName(driver) })} />
      )}
    </>
  );
}
