import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '@ekraah/core/tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { getFontStyle, IconButton, Row, Text, useTheme } from '../../../design-system';
import { formatRupees } from '../../../i18n';
import { getDevice } from '../../../services';
import { parsePrice, stepPrice } from './price-input';

const MAX_TEXT_LENGTH = 8;

interface PriceStepperProps {
  label: string;
  /** NaN while the typed text is not a whole number. */
  priceInr: number;
  suggestedInr: number;
  capInr: number;
  hasError: boolean;
  onChange: (priceInr: number) => void;
}

export function PriceStepper({
  label,
  priceInr,
  suggestedInr,
  capInr,
  hasError,
  onChange,
}: PriceStepperProps) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const [typedText, setTypedText] = useState<string | null>(null);
  const isNumber = !Number.isNaN(priceInr);
  const text = typedText ?? formatRupees(priceInr);
  const { fontFamily, fontSize } = getFontStyle('figure', text);

  function changeText(newText: string): void {
    setTypedText(newText);
    onChange(parsePrice(newText));
  }

  function changeByStep(direction: 1 | -1): void {
    getDevice().playHaptic('selection');
    setTypedText(null);
    onChange(isNumber ? stepPrice(priceInr, direction, capInr) : suggestedInr);
  }

  return (
    <Row gap="none">
      <IconButton
        variant="accent"
        size={32}
        icon="remove"
        label={t('actions.decrease', { label })}
        isDisabled={priceInr <= 1}
        onPress={() => changeByStep(-1)}
      />
      <View style={styles.inputBox}>
        {/* An input does not grow with its text, so an invisible copy of the text sets its width. */}
        <Text aria-hidden variant="figure" style={styles.sizer}>
          {text}
        </Text>
        <TextInput
          aria-label={label}
          value={text}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          maxLength={MAX_TEXT_LENGTH}
          maxFontSizeMultiplier={1.3}
          keyboardAppearance={colorScheme}
          cursorColor={colors.accent}
          onChangeText={changeText}
          onBlur={() => {
            if (isNumber) setTypedText(null);
          }}
          style={[
            StyleSheet.absoluteFill,
            styles.input,
            {
              fontFamily,
              fontSize,
              color: hasError ? colors.danger : colors.text,
              backgroundColor: colors.page,
            },
          ]}
        />
      </View>
      <IconButton
        variant="accent"
        size={32}
        icon="add"
        label={t('actions.increase', { label })}
        isDisabled={priceInr >= capInr}
        onPress={() => changeByStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  inputBox: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  sizer: { opacity: 0, paddingHorizontal: SPACE.md },
  input: { width: '100%', padding: 0, textAlign: 'center', borderRadius: RADIUS.chip },
});
