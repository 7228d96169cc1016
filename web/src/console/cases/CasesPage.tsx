import { CASE_STATUSES, type CaseStatus } from '@ekraah/core/api/review-cases';
import { checkmarkDoneOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Segments } from '../../components';
import { QueuePage, useQueueFilter } from '../components';
import { toCaseRow } from './case-rows';
import { CasePanel } from './CasePanel';
import { useCases } from './queries';

export function CasesPage() {
  const { t } = useTranslation('console');
  const [status, setStatus] = useQueueFilter<CaseStatus>('/cases', 'open');
  return (
    <QueuePage
      title={t('cases.title')}
      toolbar={
        <Segments
          label={t('queue.filter')}
          values={CASE_STATUSES}
          selectedValue={status}
          getLabel={(value) => t(`cases.statuses.${value}`)}
          onChange={setStatus}
        />
      }
      query={useCases(status)}
      toRow={(summary) => toCaseRow(t, summary)}
      emptyState={{
        icon: checkmarkDoneOutline,
        tone: 'success',
        title: t(`cases.empty.${status}`),
        message: t('cases.empty.message'),
      }}
      Panel={CasePanel}
    />
  );
}
