import { reviewUserEndpoints } from '@ekraah/core/api/review-users';
import { idCardOutline, receiptOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Avatar, Button, Icon, Pill } from '../../components';
import { formatDate, formatDateTime, formatRupees } from '../../i18n/format';
import { useApiQuery, useDecision } from '../api-hooks';
import { Detail, DetailFallback, NoteAction } from '../components';
import { UserCards } from './UserCards';

export function UserPanel({ id }: { id: string }) {
  const { t } = useTranslation('console');
  const params = { id };
  const query = useApiQuery(reviewUserEndpoints.getUser, { params });
  const suspension = useDecision(reviewUserEndpoints.suspendUser);
  const reinstatement = useDecision(reviewUserEndpoints.reinstateUser);
  if (!query.data) return <DetailFallback query={query} />;

  const { name, photoUrl, createdAt, suspendedAt, deletionRequestedAt, suspensionCost } =
    query.data;
  const lastDecision =
    suspension.submittedAt > reinstatement.submittedAt ? suspension : reinstatement;
  return (
    <Detail
      leading={<Avatar name={name} photoUrl={photoUrl} />}
      title={name}
      caption={t('users.joined', { date: formatDate(createdAt) })}
      trailing={
        <>
          {suspendedAt && <Pill tone="danger">{t('users.suspended')}</Pill>}
          {deletionRequestedAt && <Pill tone="warning">{t('users.deletionPending')}</Pill>}
          <Link className="button" data-variant="quiet" to={`/verification/${id}`}>
            <Icon icon={idCardOutline} />
            {t('documents.title')}
          </Link>
          <Link className="button" data-variant="quiet" to={`/audit/${id}`}>
            <Icon icon={receiptOutline} />
            {t('audit.title')}
          </Link>
        </>
      }
      hint={
        suspendedAt
          ? t('suspension.since', { time: formatDateTime(suspendedAt) })
          : t('suspension.hint')
      }
      error={lastDecision.error}
      actions={
        suspendedAt ? (
          <Button
            variant="primary"
            isBusy={reinstatement.isPending}
            onClick={() => reinstatement.mutate({ params })}
          >
            {t('suspension.reinstate')}
          </Button>
        ) : (
          <NoteAction
            shortcut="S"
            variant="danger"
            label={t('suspension.label')}
            title={t('suspension.title', { name })}
            message={t('suspension.message', {
              rides: t('suspension.rideCount', { count: suspensionCost.rideCount }),
              bookings: t('suspension.bookingCount', { count: suspensionCost.bookingCount }),
              refund: formatRupees(suspensionCost.refundInr),
            })}
            onConfirm={(note) => suspension.mutateAsync({ params, body: { note } })}
          />
        )
      }
    >
      <UserCards user={query.data} />
    </Detail>
  );
}
