import { listSeatNos } from '@ekraah/core/matching';
import { getPassengerSeatCount } from '@ekraah/core/rides';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup, Select } from '../../../design-system';
import { formatVehicle } from '../../../i18n';
import type { OfferForm } from './use-offer-form';

export function SeatFields({
  form: { draft, vehicles, vehicle, errors, setField },
}: {
  form: OfferForm;
}) {
  const { t } = useTranslation('offerRide');
  const seatCounts = listSeatNos(getPassengerSeatCount(vehicle.seatCount));

  function chooseVehicle(vehicleId: string): void {
    const { seatCount } = vehicles.find(({ id }) => id === vehicleId) ?? vehicle;
    setField('vehicleId', vehicleId);
    setField('seatsOffered', Math.min(draft.seatsOffered, getPassengerSeatCount(seatCount)));
  }

  return (
    <>
      {vehicles.length > 1 && (
        <Select
          label={t('vehicle')}
          options={vehicles.map((option) => ({
            value: option.id,
            label: `${formatVehicle(option)} · ${option.plate}`,
          }))}
          value={vehicle.id}
          onChange={chooseVehicle}
        />
      )}
      <ChoiceGroup
        label={t('seats')}
        options={seatCounts.map((count) => ({ value: count, label: String(count) }))}
        value={draft.seatsOffered}
        error={errors.seatsOffered}
        onChange={(seatsOffered) => setField('seatsOffered', seatsOffered)}
      />
    </>
  );
}
