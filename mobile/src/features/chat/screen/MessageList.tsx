import type { Chat } from '@ekraah/core/api/chat';
import { GUTTER, SPACE } from '@ekraah/core/tokens';
import { memo, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Spinner, Stack, Text, TextButton } from '../../../design-system';
import { formatDay } from '../../../i18n';
import { useLoadOlderMessages } from '../queries';
import type { MessageRow } from './message-rows';
import { OwnMessage, ReceivedMessage } from './Messages';

/** A reader who has scrolled further than this from the newest message is not moved by a new one. */
const FOLLOW_THRESHOLD = 120;

interface MessageListProps {
  ref: Ref<FlatList<MessageRow>>;
  rideId: string;
  chat: Chat | undefined;
  rows: MessageRow[];
  olderCursor: string | null;
}

/** The list is inverted, so the newest message stays in view when the keyboard resizes it. */
export function MessageList({ ref, rideId, chat, rows, olderCursor }: MessageListProps) {
  const { t } = useTranslation('chat');
  const olderMessages = useLoadOlderMessages(rideId);

  function loadOlderMessages(): void {
    if (olderCursor !== null && !olderMessages.isPending) olderMessages.mutate(olderCursor);
  }

  function renderListStart() {
    if (olderCursor === null) {
      return (
        <Text variant="small" color="muted" align="center">
          {t('privacy')}
        </Text>
      );
    }
    if (olderMessages.isPending) return <Spinner />;
    return <TextButton label={t('loadOlder')} onPress={loadOlderMessages} />;
  }

  return (
    <FlatList
      inverted
      ref={ref}
      data={rows}
      keyExtractor={(row) => `${row.senderId} ${row.clientId}`}
      renderItem={({ item: row }) => (
        <MessageCell row={row} chat={chat} day={row.startsDay ? formatDay(row.sentAt) : null} />
      )}
      ListFooterComponent={
        <Stack paddingX="xxl" paddingY="sm">
          {renderListStart()}
        </Stack>
      }
      onEndReached={loadOlderMessages}
      initialNumToRender={20}
      maintainVisibleContentPosition={{
        minIndexForVisible: 0,
        autoscrollToTopThreshold: FOLLOW_THRESHOLD,
      }}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

interface MessageCellProps {
  row: MessageRow;
  chat: Chat | undefined;
  /** The heading above a day's first message. */
  day: string | null;
}

/** Rows are compared by value, because they are all rebuilt for each new message. */
const MessageCell = memo(
  function MessageCell({ row, chat, day }: MessageCellProps) {
    return (
      <View>
        {day !== null && (
          <Text role="heading" variant="label" color="muted" align="center" style={styles.day}>
            {day}
          </Text>
        )}
        <View style={{ marginTop: row.startsGroup ? SPACE.md : SPACE.xxs }}>
          {row.isOwn ? <OwnMessage row={row} /> : <ReceivedMessage row={row} chat={chat} />}
        </View>
      </View>
    );
  },
  (previous, next) =>
    previous.chat === next.chat && previous.day === next.day && shallow(previous.row, next.row),
);

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingVertical: SPACE.md },
  day: { marginTop: SPACE.xl },
});
