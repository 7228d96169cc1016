import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../controls/Button';
import type { SingleChoiceProps } from '../controls/options';
import { Sheet } from '../overlays/Sheet';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useTheme } from '../theme/ThemeProvider';
import { Field, FieldBox, type FieldProps } from './Field';

interface SelectProps<Value> extends FieldProps, SingleChoiceProps<Value> {
  placeholder?: string;
}

/** iOS's picker is a wheel, shown in a sheet. Android's opens its own dialog from over the field. */
export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: SelectProps<Value>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const selectedOption = options.find((option) => option.value === value);
  const text = selectedOption?.label ?? placeholder ?? t('actions.choose');
  const closeSheet = () => setIsSheetOpen(false);

  const box = (
    <FieldBox hasError={Boolean(field.error)}>
      <Text flex variant="lead" color={selectedOption ? 'text' : 'muted'} numberOfLines={1}>
        {text}
      </Text>
      <Icon name="chevron-down" size={17} color="muted" />
    </FieldBox>
  );

  const picker = (
    <Picker
      accessibilityLabel={field.label}
      prompt={field.label}
      selectedValue={String(selectedOption?.value ?? '')}
      onValueChange={(pickedValue) => {
        const pickedOption = options.find((option) => String(option.value) === pickedValue);
        if (pickedOption) onChange(pickedOption.value);
      }}
      style={!isWheel && [StyleSheet.absoluteFill, styles.invisible]}
      itemStyle={{ color: colors.text }}
    >
      {!selectedOption && <Picker.Item label={text} value="" />}
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={String(option.value)} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <Field {...field}>
        <View>
          {box}
          {picker}
        </View>
      </Field>
    );
  }
  return (
    <Field {...field}>
      <Touchable
        aria-label={field.label}
        aria-valuetext={text}
        onPress={() => setIsSheetOpen(true)}
      >
        {box}
      </Touchable>
      <Sheet
        isOpen={isSheetOpen}
        title={field.label}
        onClose={closeSheet}
        footer={<Button label={t('actions.done')} onPress={closeSheet} />}
      >
        {picker}
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  invisible: { opacity: 0.001 },
});
