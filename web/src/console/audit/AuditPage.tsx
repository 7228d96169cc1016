import { reviewEndpoints } from '@ekraah/core/api/review';
import { close, receiptOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';
import { callApi } from '../../api/client';
import { ErrorState, Icon, Segments, Skeleton, StateMessage } from '../../components';
import { usePagedQuery } from '../api-hooks';
import { LoadMoreButton } from '../components';
import './audit.css';
import { AuditTable } from './AuditTable';

const SCOPES = ['all', 'decisions'] as const;

const { listAuditEntries } = reviewEndpoints;

export function AuditPage() {
  const { t } = useTranslation('console');
  const { userId } = useParams();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('all');
  const query = usePagedQuery([listAuditEntries.path, userId, scope], (cursor) =>
    callApi(listAuditEntries, { query: { userId, scope, cursor } }),
  );
  const entries = query.data;

  return (
    <div className="audit-page">
      <header className="row">
        <div className="row-text">
          <h1>{t('audit.title')}</h1>
          <p className="caption">{t(userId ? 'audit.userCaption' : 'audit.caption')}</p>
        </div>
        {userId && (
          <Link className="button" to="/audit">
            <Icon icon={close} />
            {t('audit.showAllUsers')}
          </Link>
        )}
        <Segments
          label={t('queue.filter')}
          values={SCOPES}
          selectedValue={scope}
          getLabel={(value) => t(`audit.scopes.${value}`)}
          onChange={setScope}
        />
      </header>
      {query.isPending && <Skeleton heights={[52, 52, 52, 52, 52]} />}
      {query.isLoadingError && <ErrorState error={query.error} onRetry={query.refetch} />}
      {entries?.length === 0 && (
        <StateMessage
          icon={receiptOutline}
          tone="neutral"
          title={t('audit.empty.title')}
          message={t('audit.empty.message')}
        />
      )}
      {entries && entries.length > 0 && <AuditTable entries={entries} />}
      <LoadMoreButton query={query} />
    </div>
  );
}
