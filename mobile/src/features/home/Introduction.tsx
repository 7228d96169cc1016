import { useTranslation } from 'react-i18next';
import { IconBadge, ListGroup, ListRow, SectionHeader } from '../../design-system';
import { useAppNavigation } from '../../navigation';
import { useCurrentUser } from '../../services';
import { EcoCard } from '../profile';

/** Stands in for upcoming trips: how the app works, or what the user's past trips have saved. */
export function Introduction() {
  const { t } = useTranslation('home', { keyPrefix: 'introduction' });
  const navigation = useAppNavigation();
  const { tripCount, verification } = useCurrentUser();
  if (tripCount > 0) return <EcoCard onPress={() => navigation.navigate('EcoImpact')} />;
  const isUnverified = verification === 'none';

  return (
    <>
      <SectionHeader title={t('heading')} />
      <ListGroup>
        <ListRow
          leading={<IconBadge icon="git-merge-outline" />}
          title={t('join.title')}
          subtitle={t('join.message')}
        />
        <ListRow
          leading={<IconBadge icon="wallet-outline" tone="warning" />}
          title={t('fare.title')}
          subtitle={t('fare.message')}
        />
        <ListRow
          leading={<IconBadge icon="shield-checkmark-outline" tone="success" />}
          title={t('trust.title')}
          subtitle={t(isUnverified ? 'trust.unverified' : 'trust.message')}
          onPress={isUnverified ? () => navigation.navigate('Verification') : undefined}
        />
      </ListGroup>
    </>
  );
}
