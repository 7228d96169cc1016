import { useTranslation } from 'react-i18next';
import { Button, Chip, CountBadge, IconButton, ListRow } from '../../design-system';
import { useAppNavigation } from '../../navigation';
import { useUnreadCount } from './queries';

interface ChatEntryProps {
  rideId: string;
}

/** Takes the free space of a row. */
export function ChatButton({ rideId }: ChatEntryProps) {
  const { t } = useTranslation('chat');
  const { label, unreadCount, openChat } = useChatEntry(rideId);
  return (
    <Button
      flex
      variant="secondary"
      icon="chatbubbles-outline"
      label={t('entry.button')}
      accessibilityLabel={label}
      badgeCount={unreadCount}
      onPress={openChat}
    />
  );
}

export function ChatIconButton({ rideId }: ChatEntryProps) {
  const { label, unreadCount, openChat } = useChatEntry(rideId);
  return (
    <IconButton
      variant="accent"
      size={40}
      icon="chatbubbles"
      label={label}
      badgeCount={unreadCount}
      onPress={openChat}
    />
  );
}

export function ChatRow({ rideId }: ChatEntryProps) {
  const { t } = useTranslation('chat');
  const { label, unreadCount, openChat } = useChatEntry(rideId);
  const hasUnread = unreadCount > 0;
  return (
    <ListRow
      icon="chatbubbles-outline"
      title={t('title')}
      subtitle={hasUnread ? t('entry.unread', { count: unreadCount }) : t('entry.hint')}
      trailing={hasUnread ? <CountBadge count={unreadCount} /> : undefined}
      accessibilityLabel={label}
      onPress={openChat}
    />
  );
}

/** For a trip's card. It draws nothing if every message is read. */
export function UnreadChip({ rideId }: ChatEntryProps) {
  const { t } = useTranslation('chat');
  const count = useUnreadCount(rideId);
  if (count === 0) return null;
  return <Chip icon="chatbubbles" iconColor="accent" label={t('entry.unread', { count })} />;
}

function useChatEntry(rideId: string) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const unreadCount = useUnreadCount(rideId);
  const unreadSuffix = unreadCount > 0 ? `, ${t('entry.unread', { count: unreadCount })}` : '';
  return {
    unreadCount,
    label: t('title') + unreadSuffix,
    openChat: () => navigation.navigate('Chat', { rideId }),
  };
}
