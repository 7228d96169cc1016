import type { Chat } from '@ekraah/core/api/chat';
import { getMessageLength, MAX_MESSAGE_LENGTH } from '@ekraah/core/chat';
import { GUTTER, SPACE } from '@ekraah/core/tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip, IconButton, Row, Text, useDiscardGuard, useTheme } from '../../../design-system';
import { formatDayTime, formatNumber } from '../../../i18n';
import { useCurrentUser } from '../../../services';
import { MessageInput } from './MessageInput';

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH - 100;

const QUICK_REPLIES = {
  driver: ['leaving', 'arrived', 'late', 'where'],
  rider: ['waiting', 'coming', 'late', 'where', 'thanks'],
} as const;

interface ComposerProps {
  /** Undefined while it loads, or offline on a first visit. Messages can be queued without it. */
  chat: Chat | undefined;
  onSend: (text: string) => void;
}

export function Composer({ chat, onSend }: ComposerProps) {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  const length = getMessageLength(text);
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  useDiscardGuard(length > 0);

  function sendDraft(): void {
    onSend(text);
    setDraft('');
  }

  function renderAccessory() {
    if (length > COUNTER_THRESHOLD) {
      const values = { length: formatNumber(length), max: formatNumber(MAX_MESSAGE_LENGTH) };
      return (
        <Text variant="small" color={isTooLong ? 'danger' : 'muted'} style={styles.caption}>
          {t(isTooLong ? 'composer.tooLong' : 'composer.length', values)}
        </Text>
      );
    }
    if (chat?.readOnlyAt) {
      return (
        <Text variant="small" color="muted" style={styles.caption}>
          {t('composer.closing', { time: formatDayTime(chat.readOnlyAt) })}
        </Text>
      );
    }
    if (!chat || length > 0) return null;
    return <QuickReplies role={chat.driverId === user.id ? 'driver' : 'rider'} onSend={onSend} />;
  }

  return (
    <View style={[styles.composer, { paddingBottom: insets.bottom, borderColor: colors.border }]}>
      {renderAccessory()}
      <Row align="flex-end" paddingX="lg" paddingY="sm">
        <MessageInput value={draft} onChangeText={setDraft} />
        <IconButton
          variant="primary"
          icon="arrow-up"
          color="onFill"
          label={t('composer.send')}
          isDisabled={length === 0 || isTooLong}
          onPress={sendDraft}
        />
      </Row>
    </View>
  );
}

function QuickReplies({
  role,
  onSend,
}: Pick<ComposerProps, 'onSend'> & { role: keyof typeof QUICK_REPLIES }) {
  const { t } = useTranslation('chat', { keyPrefix: 'quickReplies' });
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.quickReplies}
    >
      {QUICK_REPLIES[role].map((key) => (
        <Chip key={key} label={t(key)} onPress={() => onSend(t(key))} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  composer: { paddingTop: SPACE.xs, borderTopWidth: 1 },
  caption: { paddingHorizontal: GUTTER, paddingTop: SPACE.xs },
  quickReplies: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingVertical: SPACE.sm },
});
