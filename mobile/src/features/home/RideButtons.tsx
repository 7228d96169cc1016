import { useTranslation } from 'react-i18next';
import { Button, Columns } from '../../design-system';
import { useAppNavigation } from '../../navigation';
import { useCurrentUser } from '../../services';

export function RideButtons() {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const { isDriver } = useCurrentUser();

  return (
    <Columns>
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
        onPress={() => navigation.navigate(isDriver ? 'OfferRide' : 'Verification')}
      />
    </Columns>
  );
}
