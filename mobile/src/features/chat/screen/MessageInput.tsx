import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@ekraah/core/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { getFontStyle, Text, useTheme } from '../../../design-system';

interface MessageInputProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** A hidden copy of the text sizes the field, so it grows with a draft and shrinks after a send. */
export function MessageInput({ value, onChangeText }: MessageInputProps) {
  const { t } = useTranslation('chat');
  const { colors, colorScheme } = useTheme();
  const label = t('composer.label');

  return (
    <View style={[styles.field, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <Text aria-hidden variant="lead" style={[styles.content, styles.hidden]}>
        {`${value || label} `}
      </Text>
      <TextInput
        multiline
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={2}
        style={[
          StyleSheet.absoluteFill,
          styles.content,
          styles.input,
          getFontStyle('lead', value || label),
          { color: colors.text },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 136,
    borderWidth: 1,
    borderRadius: RADIUS.hero,
    overflow: 'hidden',
  },
  content: { paddingHorizontal: SPACE.lg, paddingTop: 10, paddingBottom: 9 },
  hidden: { opacity: 0 },
  input: { textAlignVertical: 'top', outlineStyle: 'solid', outlineWidth: 0 },
});
