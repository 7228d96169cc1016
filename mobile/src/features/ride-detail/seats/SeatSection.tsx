import type { RideDetail } from '@ekraah/core/api/ride-detail';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Divider,
  Note,
  Row,
  SeatMap,
  SectionHeader,
  Stepper,
  Text,
} from '../../../design-system';
import type { SeatSelection } from './use-seat-selection';

interface SeatSectionProps {
  detail: RideDetail;
  selection: SeatSelection;
}

export function SeatSection({ detail, selection }: SeatSectionProps) {
  const { t } = useTranslation('rideDetail', { keyPrefix: 'seats' });
  const { ride, vehicle, seats, viewer } = detail;
  const ownSeatNos = seats.filter((seat) => seat.isOwn).map((seat) => seat.seatNo);

  return (
    <>
      <SectionHeader
        title={viewer.canBook ? t('choose', { count: selection.seatNos.length }) : t('title')}
      />
      <Card>
        <SeatMap
          seatCount={vehicle.seatCount}
          seats={seats.map((seat) => ({ ...seat, free: seat.free || seat.isOwn }))}
          selectedSeatNos={viewer.canBook ? selection.seatNos : ownSeatNos}
          onToggleSeat={viewer.canBook ? selection.toggleSeat : undefined}
        />
        {viewer.maxSeatCount > 1 && (
          <>
            <Divider />
            <Row>
              <Text flex variant="strong">
                {t('count')}
              </Text>
              <Stepper
                label={t('count')}
                value={selection.seatNos.length}
                min={1}
                max={viewer.maxSeatCount}
                onChange={selection.setSeatCount}
              />
            </Row>
          </>
        )}
      </Card>
      {viewer.canBook && selection.isShortOfSeats && (
        <Note color="warning" message={t('limit', { count: viewer.maxSeatCount })} />
      )}
      {ride.reuseSeats && detail.quote && <Note message={t('reuse')} />}
    </>
  );
}
