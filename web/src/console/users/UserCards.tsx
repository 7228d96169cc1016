import type { UserRecord } from '@ekraah/core/api/review-users';
import { useTranslation } from 'react-i18next';
import { toCaseRow } from '../cases/case-rows';
import { Card, Facts, LinkRow, PhoneLink, VehicleRow } from '../components';
import { VerificationPill } from '../verification/VerificationPill';

export function UserCards({ user }: { user: UserRecord }) {
  const { t } = useTranslation('console');
  const { suspensionNote, ratingAvg, ratingCount, vehicles, cases } = user;
  const identityPill = <VerificationPill status={user.verification} />;
  return (
    <>
      {suspensionNote && (
        <Card title={t('suspension.note')}>
          <blockquote>{suspensionNote}</blockquote>
        </Card>
      )}
      <div className="user-figures">
        <Card title={t('users.trips')}>
          <strong>{user.tripCount}</strong>
        </Card>
        <Card title={t('users.ratingCount', { count: ratingCount })}>
          <strong>{ratingCount > 0 ? ratingAvg.toFixed(1) : t('users.unrated')}</strong>
        </Card>
        <Card title={t('users.strikes')}>
          <strong>{user.strikes}</strong>
        </Card>
      </div>
      <Card title={t('users.account')}>
        <Facts
          rows={[
            [t('users.phone'), user.phone && <PhoneLink phone={user.phone} />],
            [t('users.email'), user.email],
            [t('users.gender'), t(`users.genders.${user.gender ?? 'unstated'}`)],
            [t('users.identity'), identityPill],
            [t('users.role'), t(user.isDriver ? 'users.roles.driver' : 'users.roles.rider')],
          ]}
        />
      </Card>
      {vehicles.length > 0 && (
        <Card title={t('users.vehicles')}>
          {vehicles.map((vehicle) => (
            <VehicleRow
              key={vehicle.id}
              vehicle={vehicle}
              caption={t(`documents.statuses.${vehicle.verification}`)}
            />
          ))}
        </Card>
      )}
      <Card title={t('cases.title')}>
        {cases.map((summary) => (
          <LinkRow key={summary.id} {...toCaseRow(t, summary)} />
        ))}
        {cases.length === 0 && <p>{t('users.noCases')}</p>}
      </Card>
    </>
  );
}
