import type { SeatRequest } from '@ekraah/core/api/trips';
import { isPendingRequest } from '@ekraah/core/rides';
import { useTranslation } from 'react-i18next';
import { SectionLabel } from '../../../design-system';
import { useNow } from '../../../services';
import { RequestCard } from './RequestCard';

/** The members of `requests` that can still be answered, under a heading. */
export function RequestList({ requests }: { requests: SeatRequest[] }) {
  const { t } = useTranslation('trips');
  const now = useNow();
  const pendingRequests = requests.filter(({ booking }) => isPendingRequest(booking, now));
  if (pendingRequests.length === 0) return null;

  return (
    <>
      <SectionLabel color="warning" title={t('request.heading')} />
      {pendingRequests.map((request) => (
        <RequestCard key={request.booking.id} request={request} />
      ))}
    </>
  );
}
