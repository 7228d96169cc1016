import { SPACE } from '@ekraah/core/tokens';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import type { IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { MAX_FONT_SCALE } from '../theme/font-scale';
import { getFontStyle } from '../theme/fonts';
import { useTheme } from '../theme/ThemeProvider';
import { Field, FIELD_HEIGHT, FieldBox, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  /** Fixed text before the value, such as ₹. */
  prefix?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  flex,
  icon,
  prefix,
  trailing,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A line height would misplace the text of a single-line input on iOS.
  const { fontFamily, fontSize } = getFontStyle('lead', [input.value, input.placeholder].join(''));

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} flex={flex}>
      <FieldBox
        icon={icon}
        hasError={Boolean(error)}
        isFocused={isFocused}
        style={trailing ? styles.withTrailing : undefined}
      >
        {prefix ? (
          <Text variant="lead" color="muted" style={styles.prefix}>
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            { fontFamily, fontSize, color: colors.text },
          ]}
          {...input}
        />
        {trailing}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  prefix: { flexShrink: 0 },
  withTrailing: { paddingRight: SPACE.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT - 2,
    paddingHorizontal: 0,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { maxHeight: 140, paddingVertical: SPACE.md, textAlignVertical: 'top' },
});
