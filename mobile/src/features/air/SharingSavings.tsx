import { getCo2SavedKg } from '@ekraah/core/fares';
import { useTranslation } from 'react-i18next';
import { Text } from '../../design-system';
import { formatDistance, formatNumber } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { EcoCard } from '../profile';

const EXAMPLE_TRIP_KM = 10;
/** To work and back on 22 days. */
const TRIPS_PER_MONTH = 44;

export function SharingSavings() {
  const { t } = useTranslation('air');
  const navigation = useAppNavigation();
  const tripKg = getCo2SavedKg(1, EXAMPLE_TRIP_KM);

  return (
    <>
      <Text color="muted">
        {t('savings.example', {
          distance: formatDistance(EXAMPLE_TRIP_KM),
          tripKg: formatNumber(tripKg),
          monthKg: Math.round(tripKg * TRIPS_PER_MONTH),
        })}
      </Text>
      <EcoCard onPress={() => navigation.navigate('EcoImpact')} />
    </>
  );
}
