import type { Roster } from '@ekraah/core/api/trips';
import { LIVE_BOOKING_STATUSES } from '@ekraah/core/entities';
import { getPassengerSeatCount } from '@ekraah/core/rides';
import { useTranslation } from 'react-i18next';
import { ListRow, Stepper } from '../../../design-system';
import { useSetSeatsOffered } from '../queries';

export function SeatsOfferedRow({ roster: { ride, vehicle, entries } }: { roster: Roster }) {
  const { t } = useTranslation('trips');
  const { mutate, isPending, variables } = useSetSeatsOffered();
  const heldSeatNos = entries
    .filter(({ booking }) => LIVE_BOOKING_STATUSES.includes(booking.status))
    .flatMap(({ booking }) => booking.seatNos);

  function setSeatsOffered(seatsOffered: number): void {
    if (!isPending) mutate({ params: { id: ride.id }, body: { seatsOffered } });
  }

  return (
    <ListRow
      icon="people-outline"
      title={t('actions.seatsOffered')}
      action={
        <Stepper
          label={t('actions.seatsOffered')}
          value={isPending ? variables.body.seatsOffered : ride.seatsOffered}
          min={Math.max(1, ...heldSeatNos)}
          max={getPassengerSeatCount(vehicle.seatCount)}
          onChange={setSeatsOffered}
        />
      }
    />
  );
}
