import { useTranslation } from 'react-i18next';
import { TextButton } from '../../design-system';
import { useAppNavigation } from '../../navigation';
import { RequestList, useSeatRequests } from '../trips';

const MAX_REQUEST_COUNT = 2;

export function PendingRequests() {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const { data: requests = [] } = useSeatRequests();

  return (
    <>
      <RequestList requests={requests.slice(0, MAX_REQUEST_COUNT)} />
      {requests.length > MAX_REQUEST_COUNT && (
        <TextButton
          label={t('allRequests')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Trips' })}
        />
      )}
    </>
  );
}
