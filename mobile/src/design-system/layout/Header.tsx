import { GUTTER, MIN_TOUCH_SIZE, SPACE } from '@ekraah/core/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { MAX_BAR_FONT_SCALE } from '../theme/font-scale';

interface HeaderProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  right?: ReactNode;
}

/** A back chevron and a centred title. */
export function Header({ title, subtitle, onBack, right }: HeaderProps) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" padding="xs">
      <Row style={styles.side}>
        {onBack && <IconButton icon="chevron-back" label={t('actions.back')} onPress={onBack} />}
      </Row>
      <Stack flex gap="none">
        {title ? (
          <Text
            role="heading"
            variant="section"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="small"
            color="muted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      <Row gap="none" justify="flex-end" style={[styles.side, styles.right]}>
        {right}
      </Row>
    </Row>
  );
}

interface LargeHeaderProps {
  title: string;
  overline?: string;
  right?: ReactNode;
}

export function LargeHeader({ title, overline, right }: LargeHeaderProps) {
  return (
    <Row style={styles.large}>
      <Stack flex gap="none">
        {overline ? (
          <Text variant="label" color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {overline}
          </Text>
        ) : null}
        <Text role="heading" variant="display" numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {title}
        </Text>
      </Stack>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  side: { minWidth: MIN_TOUCH_SIZE + SPACE.xs, minHeight: MIN_TOUCH_SIZE },
  right: { paddingRight: SPACE.xs },
  large: { paddingHorizontal: GUTTER, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
});
