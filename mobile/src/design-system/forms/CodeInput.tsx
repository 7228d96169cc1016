import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/ThemeProvider';
import { Field, FieldBox, type FieldProps } from './Field';

interface CodeInputProps extends FieldProps {
  length: 4 | 6;
  value: string;
  onChange: (code: string) => void;
  /** Called when the last digit is typed or pasted. */
  onComplete: (code: string) => void;
  autoFocus?: boolean;
}

/** One invisible input over a box for each digit, so that paste and SMS autofill work. */
export function CodeInput({
  length,
  value,
  onChange,
  onComplete,
  autoFocus,
  ...field
}: CodeInputProps) {
  const { colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, length - 1);

  function handleChangeText(text: string): void {
    const code = text.replace(/\D/g, '').slice(0, length);
    if (code === value) return;
    onChange(code);
    if (code.length === length) onComplete(code);
  }

  return (
    <Field {...field}>
      <View>
        <Row aria-hidden>
          {Array.from({ length }, (_, index) => (
            <FieldBox
              key={index}
              hasError={Boolean(field.error)}
              isFocused={isFocused && index === activeIndex}
              style={styles.box}
            >
              <Text variant="title">{value[index]}</Text>
            </FieldBox>
          ))}
        </Row>
        <TextInput
          aria-label={field.label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={colorScheme}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: 'center', minHeight: 58, paddingHorizontal: 0 },
  // iOS ignores touches on a view whose opacity is under 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
