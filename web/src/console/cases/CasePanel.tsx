import { reviewCaseEndpoints } from '@ekraah/core/api/review-cases';
import { useTranslation } from 'react-i18next';
import { IconBadge, Pill } from '../../components';
import { formatDateTime, formatName } from '../../i18n/format';
import { useApiQuery, useDecision } from '../api-hooks';
import { Card, Detail, DetailFallback } from '../components';
import { AccountEvidence } from './AccountEvidence';
import { CASE_BADGES } from './case-rows';
import { CaseAction } from './CaseAction';
import { TripEvidence } from './TripEvidence';

export function CasePanel({ id }: { id: string }) {
  const { t } = useTranslation('console');
  const query = useApiQuery(reviewCaseEndpoints.getCase, { params: { id } });
  const { mutateAsync: decideCase, error } = useDecision(reviewCaseEndpoints.decideCase);
  if (!query.data) return <DetailFallback query={query} />;

  const reviewCase = query.data;
  const { kind, user, openedAt, closedAt, outcome, reviewer, trip } = reviewCase;
  return (
    <Detail
      leading={<IconBadge {...CASE_BADGES[kind]} />}
      title={t(`cases.kinds.${kind}`)}
      caption={t('cases.opened', { name: formatName(user), time: formatDateTime(openedAt) })}
      trailing={
        <Pill tone={outcome ? 'success' : 'warning'}>
          {outcome ? t(`cases.outcomes.${outcome}`) : t('cases.statuses.open')}
        </Pill>
      }
      hint={
        reviewer && closedAt
          ? t('cases.decided', { name: formatName(reviewer), time: formatDateTime(closedAt) })
          : t(`cases.hints.${kind}`)
      }
      error={error}
      actions={reviewCase.options.map((option) => (
        <CaseAction
          key={option.outcome}
          reviewCase={reviewCase}
          option={option}
          onConfirm={(note) =>
            decideCase({ params: { id }, body: { outcome: option.outcome, note } })
          }
        />
      ))}
    >
      {reviewCase.note && (
        <Card title={t('note.title')}>
          <blockquote>{reviewCase.note}</blockquote>
        </Card>
      )}
      {trip ? (
        <TripEvidence reviewCase={reviewCase} trip={trip} />
      ) : (
        <AccountEvidence reviewCase={reviewCase} />
      )}
    </Detail>
  );
}
