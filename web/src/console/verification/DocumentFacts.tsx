import type { VerificationCase } from '@ekraah/core/api/verification';
import type { VerificationDocument } from '@ekraah/core/verification';
import { useTranslation } from 'react-i18next';
import { formatDateTime, formatVehicle } from '../../i18n/format';
import { Card, Facts } from '../components';

interface DocumentFactsProps {
  verification: VerificationCase;
  document: VerificationDocument;
}

/** What the user typed, which the document has to confirm. */
export function DocumentFacts({
  verification: { name, gender, vehicles },
  document,
}: DocumentFactsProps) {
  const { t } = useTranslation('console');
  const vehicle = vehicles.find(({ id }) => id === document.vehicleId);
  return (
    <Card title={t('verification.compareWith')}>
      <Facts
        rows={[
          [t('users.name'), vehicle ? null : name],
          [
            t('users.gender'),
            document.type === 'id' ? t(`users.genders.${gender ?? 'unstated'}`) : null,
          ],
          [t('vehicle.plate'), vehicle && <span className="plate">{vehicle.plate}</span>],
          [t('vehicle.model'), vehicle && formatVehicle(vehicle)],
          [t('vehicle.seatCount'), vehicle?.seatCount],
          [t('vehicle.fuel'), vehicle && t(`vehicle.fuelTypes.${vehicle.fuelType}`)],
          [t('documents.submittedAt'), formatDateTime(document.submittedAt)],
        ]}
      />
    </Card>
  );
}
