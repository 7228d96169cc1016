import {
  INDIA_TIME_ZONE_NAME,
  parseIndiaDateTime,
  toIndiaDate,
  toIndiaTimeOfDay,
} from '@ekraah/core/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Sheet, Touchable, useTheme } from '../../design-system';
import type { DateTimeInputProps } from '../types';

/** A time picker needs a whole instant, though it never shows the date. */
const REFERENCE_DATE = '2020-01-01';

/** Opens Android's dialog, or a sheet with iOS's calendar or wheel. Both work in Indian time. */
export function NativeDateTimeInput({
  mode,
  value,
  minDate,
  maxDate,
  onChange,
  accessibilityLabel,
  colorScheme,
  children,
}: DateTimeInputProps) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  const pickerProps = {
    mode,
    timeZoneName: INDIA_TIME_ZONE_NAME,
    value:
      mode === 'date'
        ? parseIndiaDateTime(value, '12:00')
        : parseIndiaDateTime(REFERENCE_DATE, value),
    minimumDate: minDate ? parseIndiaDateTime(minDate) : undefined,
    maximumDate: maxDate ? parseIndiaDateTime(maxDate, '23:59') : undefined,
    onValueChange: (_event: unknown, instant: Date) =>
      onChange(mode === 'date' ? toIndiaDate(instant) : toIndiaTimeOfDay(instant)),
  };

  function openPicker(): void {
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsSheetOpen(true);
  }

  return (
    <>
      <Touchable aria-label={accessibilityLabel} aria-valuetext={value} onPress={openPicker}>
        {children}
      </Touchable>
      <Sheet
        isOpen={isSheetOpen}
        title={accessibilityLabel}
        onClose={closeSheet}
        footer={<Button label={t('actions.done')} onPress={closeSheet} />}
      >
        <DateTimePicker
          {...pickerProps}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={`${i18n.language}-IN`}
          themeVariant={colorScheme}
          accentColor={colors.accent}
          style={{ alignSelf: 'center' }}
        />
      </Sheet>
    </>
  );
}
