import { useTranslation } from 'react-i18next';
import { IconButton } from '../../design-system';
import { useAppNavigation } from '../../navigation';
import { useUnreadCount } from './queries';

export function InboxButton() {
  const { t } = useTranslation('inbox');
  const navigation = useAppNavigation();
  const unreadCount = useUnreadCount();

  return (
    <IconButton
      variant="raised"
      icon="notifications-outline"
      label={unreadCount > 0 ? `${t('title')}, ${t('unreadCount', { unreadCount })}` : t('title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
