import { getFirstName } from '@ekraah/core/entities';
import { toIndiaTime } from '@ekraah/core/time';
import { useTranslation } from 'react-i18next';
import { Button, Row, TabScreen } from '../../design-system';
import { useAppNavigation } from '../../navigation';
import { useCurrentUser, useNow } from '../../services';

export function HomeScreen() {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const now = useNow();

  return (
    <TabScreen overline={t(`greetings.${getGreetingPeriod(now)}`)} title={getFirstName(user.name)}>
      <Row>
        <Button
          flex
          icon="search"
          label={t('findRide')}
          onPress={() => navigation.navigate('FindRide')}
        />
        <Button
          flex
          variant="secondary"
          icon="add-circle-outline"
          label={t('offerRide')}
          onPress={() => navigation.navigate(user.isDriver ? 'OfferRide' : 'Verification')}
        />
      </Row>
    </TabScreen>
  );
}

function getGreetingPeriod(now: Date) {
  const { hour } = toIndiaTime(now);
  if (hour < 4 || hour >= 17) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}
