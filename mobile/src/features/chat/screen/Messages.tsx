import type { Chat } from '@ekraah/core/api/chat';
import { RADIUS, SPACE, type ColorRole } from '@ekraah/core/tokens';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Icon,
  Row,
  Stack,
  Text,
  TextButton,
  useTheme,
  type IconName,
} from '../../../design-system';
import { formatPersonName, formatTime } from '../../../i18n';
import { useOutbox } from '../use-outbox';
import type { MessageRow } from './message-rows';

const AVATAR_SIZE = 30;

const STATUS_ICONS: Record<MessageRow['status'], IconName> = {
  queued: 'time-outline',
  sent: 'checkmark',
  refused: 'alert-circle',
};

export function OwnMessage({ row }: { row: MessageRow }) {
  const { t } = useTranslation('chat');
  const isRefused = row.status === 'refused';
  return (
    <Stack gap="xs" align="flex-end">
      <Bubble row={row} fill={isRefused ? 'raised' : 'primary'}>
        <Icon
          name={STATUS_ICONS[row.status]}
          size={14}
          color={isRefused ? 'danger' : 'onFill'}
          label={t(`status.${row.status}`)}
        />
      </Bubble>
      {isRefused && <RefusalNote row={row} />}
    </Stack>
  );
}

export function ReceivedMessage({ row, chat }: { row: MessageRow; chat: Chat | undefined }) {
  const { t } = useTranslation('chat');
  const sender = chat?.members.find(({ id }) => id === row.senderId) ?? { name: row.senderName };
  return (
    <Stack gap="xs">
      {row.startsGroup && (
        <Row gap="sm" style={styles.sender}>
          <Text variant="smallStrong" color="neutral" numberOfLines={1}>
            {formatPersonName(sender)}
          </Text>
          {row.senderId === chat?.driverId && (
            <Row gap="xs">
              <Icon name="car-sport" size={13} color="accent" />
              <Text variant="smallStrong" color="accent">
                {t('driver')}
              </Text>
            </Row>
          )}
        </Row>
      )}
      <Row align="flex-end">
        <View style={styles.avatar}>
          {row.endsGroup && <Avatar person={sender} size={AVATAR_SIZE} />}
        </View>
        <Bubble row={row} fill="card" />
      </Row>
    </Stack>
  );
}

function Bubble({ row, fill, children }: PropsWithChildren<{ row: MessageRow; fill: ColorRole }>) {
  const { colors } = useTheme();
  const isFilled = fill === 'primary';
  const topRadius = row.startsGroup ? RADIUS.card : RADIUS.plate;
  const corners = row.isOwn
    ? { borderTopRightRadius: topRadius, borderBottomRightRadius: RADIUS.plate }
    : { borderTopLeftRadius: topRadius, borderBottomLeftRadius: RADIUS.plate };

  return (
    <View style={[styles.bubble, corners, { backgroundColor: colors[fill] }]}>
      <Text selectable color={isFilled ? 'onFill' : 'text'} style={styles.text}>
        {row.text}
      </Text>
      <Row gap="xxs" style={styles.meta}>
        <Text variant="small" color={isFilled ? 'onFill' : 'muted'}>
          {formatTime(row.sentAt)}
        </Text>
        {children}
      </Row>
    </View>
  );
}

function RefusalNote({ row: { clientId, errorCode } }: { row: MessageRow }) {
  const { t } = useTranslation(['chat', 'common']);
  const { updateMessage, removeMessage } = useOutbox();
  const isFinal = errorCode === 'chat_read_only' || errorCode === 'forbidden';
  return (
    <Row wrap gap="md" justify="flex-end" paddingY="xs" style={styles.text}>
      <Text role="alert" variant="caption" color="danger">
        {isFinal ? t(`refusals.${errorCode}`) : t('status.refused')}
      </Text>
      {!isFinal && (
        <TextButton
          label={t('common:actions.retry')}
          onPress={() => updateMessage(clientId, { status: 'queued' })}
        />
      )}
      <TextButton label={t('common:actions.remove')} onPress={() => removeMessage(clientId)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  sender: { marginLeft: AVATAR_SIZE + SPACE.md },
  avatar: { width: AVATAR_SIZE },
  // The time sits beside a short text, and wraps below a long one.
  bubble: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACE.sm,
    maxWidth: '80%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  text: { maxWidth: '100%' },
  meta: { marginLeft: 'auto' },
});
