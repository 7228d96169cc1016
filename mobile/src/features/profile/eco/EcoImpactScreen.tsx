import type { EcoMonth } from '@ekraah/core/api/users';
import { CO2_SAVED_KG_PER_SEAT_KM } from '@ekraah/core/fares';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ListRow,
  Note,
  PagedList,
  Screen,
  SectionHeader,
  SkeletonList,
  Stack,
  Text,
  useIsSingleColumn,
} from '../../../design-system';
import type { ScreenProps } from '../../../navigation';
import { useCurrentUser } from '../../../services';
import { useEcoMonths } from '../queries';
import { EcoCard } from './EcoCard';
import { EcoChart } from './EcoChart';
import { formatKilograms, formatLitres, formatMonth } from './format-eco';

const CO2_SAVED_GRAMS_PER_SEAT_KM = CO2_SAVED_KG_PER_SEAT_KM * 1000;

export function EcoImpactScreen({ navigation }: ScreenProps<'EcoImpact'>) {
  const { t } = useTranslation('profile', { keyPrefix: 'eco' });
  const hasImpact = useCurrentUser().co2SavedKg > 0;
  const monthsQuery = useEcoMonths();
  const method = t('method', { grams: CO2_SAVED_GRAMS_PER_SEAT_KM });

  const emptyState = (
    <EmptyState
      icon="leaf-outline"
      tone="success"
      title={t('emptyTitle')}
      message={method}
      action={{ label: t('findRide'), onPress: () => navigation.navigate('FindRide') }}
    />
  );
  if (!hasImpact) return <Screen title={t('title')}>{emptyState}</Screen>;

  return (
    <Screen title={t('title')} isScrollable={false}>
      <PagedList
        query={monthsQuery}
        layout="rows"
        getKey={({ month }) => month}
        renderItem={(month) => <MonthRow {...month} />}
        header={
          <>
            <EcoCard>
              <EcoChart months={monthsQuery.data ?? []} />
            </EcoCard>
            <Note message={method} />
            <SectionHeader title={t('byMonth')} />
          </>
        }
        skeleton={<SkeletonList shape="row" />}
        empty={emptyState}
      />
    </Screen>
  );
}

function MonthRow({ month, tripCount, co2SavedKg, fuelSavedLitres }: EcoMonth) {
  const { t } = useTranslation('profile', { keyPrefix: 'eco' });
  const isSingleColumn = useIsSingleColumn();
  if (tripCount === 0) {
    const trailing = (
      <Text variant="caption" color="muted">
        {t('noTrips')}
      </Text>
    );
    return <ListRow title={formatMonth(month)} titleColor="muted" trailing={trailing} />;
  }
  return (
    <ListRow
      title={formatMonth(month)}
      subtitle={t('tripCount', { count: tripCount })}
      trailing={
        <Stack gap="none" align={isSingleColumn ? 'flex-start' : 'flex-end'}>
          <Text variant="strong" color="success">
            {t('co2Amount', { amount: formatKilograms(co2SavedKg) })}
          </Text>
          <Text variant="caption" color="muted">
            {t('fuelAmount', { amount: formatLitres(fuelSavedLitres) })}
          </Text>
        </Stack>
      }
    />
  );
}
