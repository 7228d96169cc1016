import { chatEvents, type Message } from '@ekraah/core/api/chat';
import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPersonName } from '../../i18n';
import { useAppNavigation, useTopRoute } from '../../navigation';
import {
  emitSocketEvent,
  getErrorCode,
  showToast,
  translateError,
  useCurrentUser,
  useQueuedWrite,
  useSocketConnect,
  useSocketEvent,
} from '../../services';
import {
  receiveMessage,
  refreshChats,
  refreshHistory,
  refreshUnreadCounts,
  removeStaleChats,
} from './queries';
import { useOutbox } from './use-outbox';

/** Receives messages and sends the outbox, whichever screen is open. */
export function ChatSync() {
  const { t } = useTranslation('chat');
  const user = useCurrentUser();
  const showChatToast = useChatToast();
  const { outbox, updateMessage, removeMessage } = useOutbox();

  useEffect(() => removeStaleChats(), []);
  useSocketConnect(() => void refreshChats());

  useSocketEvent(chatEvents.messageCreated, (message: Message) => {
    receiveMessage(message);
    if (message.senderId === user.id) return;
    void refreshUnreadCounts();
    showChatToast(message.rideId, formatPersonName({ name: message.senderName }), message.text);
  });

  // Only the oldest queued message is in flight, which keeps the order.
  const nextMessage = outbox.find((message) => message.status === 'queued');
  useQueuedWrite(nextMessage, {
    async sendWrite({ rideId, clientId, text }) {
      await emitSocketEvent(chatEvents.sendMessage, { rideId, clientId, text });
      updateMessage(clientId, { status: 'sent' });
    },
    onRefusal({ rideId, clientId }, error) {
      updateMessage(clientId, { status: 'refused', errorCode: getErrorCode(error) });
      showChatToast(rideId, t('refusedToast'), translateError(error));
      void refreshChats();
    },
  });

  const sentMessage = outbox.find((message) => message.status === 'sent');
  const removeSentMessage = useEffectEvent(removeMessage);
  useEffect(() => {
    if (!sentMessage) return;
    void refreshHistory(sentMessage.rideId).then(() => removeSentMessage(sentMessage.clientId));
  }, [sentMessage]);

  return null;
}

/** The toast opens the chat. It is not shown over that chat, nor over an SOS. */
function useChatToast() {
  const navigation = useAppNavigation();
  const { name, params } = useTopRoute() ?? {};

  return (rideId: string, title: string, detail: string) => {
    const isChatOpen = name === 'Chat' && params && 'rideId' in params && params.rideId === rideId;
    if (isChatOpen || name === 'Sos') return;
    showToast(title, {
      kind: 'info',
      detail,
      // `navigate` would reuse another ride's open chat, and discard its draft.
      onPress: () => navigation.dispatch(StackActions.push('Chat', { rideId })),
    });
  };
}
