import { reviewEndpoints } from '@ekraah/core/api/review';
import { handRightOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components';
import { formatDateTime, formatName, formatTime } from '../../i18n/format';
import { useDecision } from '../api-hooks';
import { Card, Detail, DetailFallback, NoteAction, RideCard, ShortcutButton } from '../components';
import { describeResponse } from './incident-state';
import { IncidentBadge } from './IncidentBadge';
import { IncidentMap } from './IncidentMap';
import { IncidentPeople } from './IncidentPeople';
import { useIncident } from './queries';

export function IncidentPanel({ id }: { id: string }) {
  const { t } = useTranslation('console');
  const query = useIncident(id);
  const taking = useDecision(reviewEndpoints.takeIncident);
  const closing = useDecision(reviewEndpoints.closeIncident);
  if (!query.data) return <DetailFallback query={query} />;

  const incident = query.data;
  const { at, takenAt, safeAt, closedAt } = incident;
  const name = formatName(incident.sender);
  const openHint = t(takenAt ? 'incidents.hints.taken' : 'incidents.hints.untaken');
  return (
    <Detail
      leading={<IncidentBadge status={incident.status} />}
      title={t('incidents.from', { name })}
      caption={formatDateTime(at)}
      trailing={
        <>
          {safeAt && (
            <Pill tone="success">{t('incidents.markedSafe', { time: formatTime(safeAt) })}</Pill>
          )}
          <Pill tone={takenAt ? 'accent' : 'danger'}>{describeResponse(t, incident)}</Pill>
        </>
      }
      hint={closedAt ? t('incidents.hints.closed', { time: formatDateTime(closedAt) }) : openHint}
      error={closing.isIdle ? taking.error : closing.error}
      actions={
        !closedAt && (
          <>
            <NoteAction
              shortcut="C"
              variant={takenAt ? 'primary' : 'secondary'}
              label={t('incidents.close.label')}
              title={t('incidents.close.title')}
              message={t('incidents.close.message', { name })}
              onConfirm={(note) => closing.mutateAsync({ params: { id }, body: { note } })}
            />
            {!takenAt && (
              <ShortcutButton
                shortcut="T"
                variant="sos"
                icon={handRightOutline}
                isBusy={taking.isPending}
                onClick={() => taking.mutate({ params: { id } })}
              >
                {t('incidents.take')}
              </ShortcutButton>
            )}
          </>
        )
      }
    >
      {incident.note && (
        <Card title={t('note.title')}>
          <blockquote>{incident.note}</blockquote>
        </Card>
      )}
      <IncidentMap incident={incident} />
      <div className="detail-columns">
        <IncidentPeople incident={incident} />
        <RideCard ride={incident.ride} vehicle={incident.vehicle} />
      </div>
    </Detail>
  );
}
