import type { CaseDetail } from '@ekraah/core/api/review-cases';
import { cashOutline, close, warningOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { IconBadge, Pill } from '../../components';
import { formatDateTime, formatRoute, formatRupees } from '../../i18n/format';
import { Card, LinkRow, PersonRow } from '../components';
import { toCaseRow } from './case-rows';

/** The evidence of a case that is about an account rather than one ride. */
export function AccountEvidence({ reviewCase }: { reviewCase: CaseDetail }) {
  const { t } = useTranslation('console');
  const hasStrikes = reviewCase.kind === 'three_strikes';
  return (
    <>
      <Card title={t('users.account')}>
        <PersonRow
          person={reviewCase.user}
          caption={t(hasStrikes ? 'ride.driver' : 'evidence.askedForDeletion')}
        />
      </Card>
      {hasStrikes ? <StrikeList {...reviewCase} /> : <OpenItemList {...reviewCase} />}
    </>
  );
}

function StrikeList({ strikes }: Pick<CaseDetail, 'strikes'>) {
  const { t } = useTranslation('console');
  return (
    <Card title={t('evidence.strikes')}>
      {strikes.map(({ at, ride, riderCount }) => (
        <div key={ride.id} className="row">
          <IconBadge icon={close} tone="danger" />
          <div className="row-text">
            <strong>{formatRoute(ride.origin, ride.destination)}</strong>
            <span className="caption">
              {t('evidence.strikeTimes', {
                departure: formatDateTime(ride.departAt),
                cancellation: formatDateTime(at),
              })}
            </span>
          </div>
          <Pill tone="neutral">{t('evidence.riderCount', { count: riderCount })}</Pill>
        </div>
      ))}
    </Card>
  );
}

function OpenItemList({
  openCases,
  openIncidents,
  unpayableEarningInr,
}: Pick<CaseDetail, 'openCases' | 'openIncidents' | 'unpayableEarningInr'>) {
  const { t } = useTranslation('console');
  const isEmpty = openCases.length + openIncidents.length === 0 && unpayableEarningInr === 0;
  return (
    <Card title={t('evidence.openItems')}>
      {openIncidents.map(({ id, at }) => (
        <LinkRow
          key={id}
          to={`/incidents/${id}`}
          leading={<IconBadge icon={warningOutline} tone="danger" />}
          title={t('incidents.sos')}
          caption={formatDateTime(at)}
        />
      ))}
      {openCases.map((summary) => (
        <LinkRow key={summary.id} {...toCaseRow(t, summary)} />
      ))}
      {unpayableEarningInr > 0 && (
        <div className="row">
          <IconBadge icon={cashOutline} tone="warning" />
          <div className="row-text">
            <strong>
              {t('evidence.unpayableEarning', { amount: formatRupees(unpayableEarningInr) })}
            </strong>
            <span className="caption">{t('evidence.unpayableEarningHint')}</span>
          </div>
        </div>
      )}
      {isEmpty && <p>{t('evidence.noOpenItems')}</p>}
    </Card>
  );
}
