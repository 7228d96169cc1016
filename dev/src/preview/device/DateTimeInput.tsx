import type { DateTimeInputProps } from '@ekraah/mobile/device';
import type { CSSProperties } from 'react';
import { View } from 'react-native';

const OVERLAY_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
};

/** Covers the app's field with a transparent input, which opens the browser's own picker. */
export function DateTimeInput(props: DateTimeInputProps) {
  const { accessibilityLabel, children, colorScheme, maxDate, minDate, mode, onChange, value } =
    props;
  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={accessibilityLabel}
        required
        value={value}
        min={minDate}
        max={maxDate}
        style={{ ...OVERLAY_STYLE, colorScheme }}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ currentTarget }) => {
          // A phone's picker cannot return an empty or out-of-range value.
          if (currentTarget.validity.valid) onChange(currentTarget.value);
        }}
      />
    </View>
  );
}
