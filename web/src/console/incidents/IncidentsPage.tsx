import type { SosIncident } from '@ekraah/core/api/safety';
import { SOS_STATUSES } from '@ekraah/core/safety';
import { shieldCheckmarkOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Segments } from '../../components';
import { formatName } from '../../i18n/format';
import { QueuePage, TimeAgo, useQueueFilter } from '../components';
import { describeResponse } from './incident-state';
import { IncidentBadge } from './IncidentBadge';
import { IncidentPanel } from './IncidentPanel';
import { useIncidents } from './queries';

export function IncidentsPage() {
  const { t } = useTranslation('console');
  const [status, setStatus] = useQueueFilter<SosIncident['status']>('/incidents', 'open');
  return (
    <QueuePage
      title={t('incidents.title')}
      toolbar={
        <Segments
          label={t('queue.filter')}
          values={SOS_STATUSES}
          selectedValue={status}
          getLabel={(value) => t(`incidents.statuses.${value}`)}
          onChange={setStatus}
        />
      }
      query={useIncidents(status)}
      toRow={(incident) => ({
        to: `/incidents/${incident.id}`,
        leading: <IncidentBadge status={incident.status} />,
        title: formatName(incident.sender),
        caption: describeResponse(t, incident),
        trailing: <TimeAgo at={incident.at} />,
      })}
      emptyState={{
        icon: shieldCheckmarkOutline,
        tone: 'success',
        title: t(`incidents.empty.${status}`),
        message: t('incidents.empty.message'),
      }}
      Panel={IncidentPanel}
    />
  );
}
