import { RADIUS, SPACE } from '@ekraah/core/tokens';
import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Icon,
  IconBadge,
  Row,
  Stack,
  Text,
  Touchable,
  useIsSingleColumn,
  useTheme,
} from '../../../design-system';
import type { PhotoRequest } from '../../../device/types';

interface PhotoFrameProps {
  label: string;
  subject: PhotoRequest['subject'];
  source: ImageSource | null;
  hasError: boolean;
  /** Shown over the dimmed photo. */
  overlay: ReactNode;
  /** Without it, the photo cannot be replaced. */
  onPress?: () => void;
}

/** A dashed frame that asks for a photo, and then shows it. */
export function PhotoFrame({
  label,
  subject,
  source,
  hasError,
  overlay,
  onPress,
}: PhotoFrameProps) {
  const { t } = useTranslation('verification', { keyPrefix: 'slot' });
  const { colors } = useTheme();
  const isSizedByText = useIsSingleColumn() && !source;
  const validColor = source ? colors.border : colors.muted;
  const actionLabel = t(source ? 'retake' : 'add');

  return (
    <Touchable
      aria-label={onPress ? `${label}: ${actionLabel}` : label}
      disabled={!onPress}
      onPress={onPress}
      style={[
        styles.frame,
        isSizedByText ? { paddingVertical: SPACE.lg } : styles[subject],
        !source && styles.empty,
        { backgroundColor: colors.card, borderColor: hasError ? colors.danger : validColor },
      ]}
    >
      {source ? (
        // A document is never written to the device's image cache.
        <Image
          accessibilityLabel=""
          source={source}
          cachePolicy="none"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Stack gap="xs" align="center" paddingX="lg">
          <IconBadge
            icon={subject === 'portrait' ? 'person-outline' : 'camera-outline'}
            size={52}
          />
          <Text variant="strong" color="accent">
            {actionLabel}
          </Text>
          <Text variant="caption" color="muted" align="center">
            {t(`tips.${subject}`)}
          </Text>
        </Stack>
      )}
      {source && onPress && (
        <Row
          gap="xs"
          paddingX="md"
          paddingY="sm"
          style={[styles.retake, { backgroundColor: colors.scrim }]}
        >
          <Icon name="camera-outline" size={16} color="onFill" />
          <Text variant="captionStrong" color="onFill">
            {actionLabel}
          </Text>
        </Row>
      )}
      {overlay ? (
        <Stack
          justify="center"
          paddingX="huge"
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        >
          {overlay}
        </Stack>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  document: { aspectRatio: 1.8 },
  portrait: { aspectRatio: 1 },
  empty: { borderStyle: 'dashed' },
  retake: { position: 'absolute', right: SPACE.sm, bottom: SPACE.sm, borderRadius: RADIUS.round },
});
