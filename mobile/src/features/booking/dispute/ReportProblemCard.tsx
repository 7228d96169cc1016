import type { Booking } from '@ekraah/core/entities';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../design-system';
import { formatDayTime } from '../../../i18n';
import { useDispute } from '../queries';
import { DisputeSheet } from './DisputeSheet';

export function ReportProblemCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation('booking', { keyPrefix: 'dispute' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data } = useDispute(booking);
  if (!data?.canDispute) return null;

  return (
    <>
      <ListGroup>
        <ListRow
          icon="flag-outline"
          tone="danger"
          title={t('title')}
          subtitle={
            data.deadline ? t('deadline', { time: formatDayTime(data.deadline) }) : t('hint')
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <DisputeSheet
          bookingId={booking.id}
          amountInr={data.amountInr}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
