import { isChatReadOnly } from '@ekraah/core/chat';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type FlatList } from 'react-native';
import { ActionBar, EmptyState, Note, QueryState, Screen, Stack } from '../../../design-system';
import { formatRoute } from '../../../i18n';
import type { ScreenProps } from '../../../navigation';
import { getErrorCode, useCurrentUser, useIsOnline, useNow } from '../../../services';
import { getLatestSequence } from '../history';
import { useChat, useHistory, useMarkChatRead } from '../queries';
import { useOutbox } from '../use-outbox';
import { ChatSkeleton } from './ChatSkeleton';
import { Composer } from './Composer';
import { MembersButton } from './MembersButton';
import { buildMessageRows, type MessageRow } from './message-rows';
import { MessageList } from './MessageList';

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { rideId } = route.params;
  const { t } = useTranslation('chat');
  const user = useCurrentUser();
  const now = useNow();
  const listRef = useRef<FlatList<MessageRow>>(null);
  const chatQuery = useChat(rideId);
  const historyQuery = useHistory(rideId);
  const { outbox, queueMessage } = useOutbox();

  // A former member's device still holds the chat, which is then hidden.
  const isMember = !['forbidden', 'not_found'].includes(getErrorCode(historyQuery.error));
  const chat = isMember ? chatQuery.data : undefined;
  const history = isMember ? historyQuery.data : undefined;
  const isReadOnly = chat !== undefined && isChatReadOnly(chat.readOnlyAt, now);
  const rideOutbox = outbox.filter((message) => message.rideId === rideId);
  const rows = buildMessageRows(history?.items ?? [], rideOutbox, user.id);
  useReadMarker(rideId, getLatestSequence(history));

  function sendMessage(text: string): void {
    queueMessage(rideId, text);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function renderFooter() {
    if (!isMember) return rows.length > 0 && <LockedNotice message={t('noAccess.message')} />;
    if (isReadOnly) {
      return <LockedNotice message={t('readOnly')} />;
    }
    return <Composer chat={chat} onSend={sendMessage} />;
  }

  return (
    <Screen
      isScrollable={false}
      title={t('title')}
      subtitle={chat && formatRoute(chat.origin, chat.destination)}
      headerRight={chat && <MembersButton chat={chat} />}
      footer={renderFooter()}
    >
      {rows.length > 0 ? (
        <MessageList
          ref={listRef}
          rideId={rideId}
          chat={chat}
          rows={rows}
          olderCursor={history?.nextCursor ?? null}
        />
      ) : (
        <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
          {isMember ? (
            <QueryState query={historyQuery} skeleton={<ChatSkeleton />}>
              {() => (
                <EmptyState
                  icon="chatbubbles-outline"
                  title={t('empty.title')}
                  message={isReadOnly ? undefined : t('empty.message')}
                />
              )}
            </QueryState>
          ) : (
            <EmptyState
              icon="lock-closed-outline"
              tone="neutral"
              title={t('noAccess.title')}
              message={t('noAccess.message')}
            />
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

function LockedNotice({ message }: { message: string }) {
  return (
    <ActionBar>
      <Stack flex paddingY="xs">
        <Note icon="lock-closed-outline" message={message} />
      </Stack>
    </ActionBar>
  );
}

function useReadMarker(rideId: string, sequence: number): void {
  const { mutate: markRead } = useMarkChatRead();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isFocused && isOnline && sequence > 0) {
      markRead({ params: { id: rideId }, body: { sequence } });
    }
  }, [isFocused, isOnline, markRead, rideId, sequence]);
}
