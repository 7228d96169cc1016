import type { Commute } from '@ekraah/core/api/commutes';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen, SectionHeader } from '../../../design-system';
import { useAppNavigation } from '../../../navigation';
import { SavedPlaceList } from '../../places';
import { CommuteInvitation } from '../CommuteInvitation';
import { refreshCommutes, useCommutes } from '../queries';
import { CommuteCard } from './CommuteCard';
import { RideAlertSection } from './RideAlertSection';

export function CommutesScreen() {
  const { t } = useTranslation('commutes');
  const commutesQuery = useCommutes();

  return (
    <Screen title={t('title')} onRefresh={refreshCommutes}>
      <QueryState query={commutesQuery}>
        {({ items }) => (
          <>
            {items.length > 0 ? <CommuteSection commutes={items} /> : <CommuteInvitation />}
            <RideAlertSection />
            <SectionHeader title={t('list.places')} />
            <SavedPlaceList />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function CommuteSection({ commutes }: { commutes: Commute[] }) {
  const { t } = useTranslation('commutes', { keyPrefix: 'list' });
  const navigation = useAppNavigation();

  return (
    <>
      <SectionHeader
        title={t('commutes')}
        action={{
          icon: 'add',
          label: t('add'),
          accessibilityLabel: t('addCommute'),
          onPress: () => navigation.navigate('AddCommute'),
        }}
      />
      {commutes.map((commute) => (
        <CommuteCard key={commute.id} commute={commute} />
      ))}
    </>
  );
}
