import { RADIUS, SPACE } from '@ekraah/core/tokens';
import type { PropsWithChildren } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/ThemeProvider';

export const FIELD_HEIGHT = 50;

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** A translated sentence. It replaces `hint`. */
  error?: string;
  /** Takes the free space of a row. */
  flex?: boolean;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  flex,
  children,
}: PropsWithChildren<FieldProps>) {
  const message = error ?? hint;
  return (
    <Stack flex={flex} style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" color="muted">
          {label}
        </Text>
      )}
      {children}
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={error ? 'danger' : 'muted'}
        >
          {message}
        </Text>
      ) : null}
    </Stack>
  );
}

interface FieldBoxProps extends PropsWithChildren {
  icon?: IconName;
  hasError: boolean;
  isFocused?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function FieldBox({ icon, hasError, isFocused, style, children }: FieldBoxProps) {
  const { colors } = useTheme();
  const validColor = isFocused ? colors.accent : colors.border;
  const borderColor = hasError ? colors.danger : validColor;
  return (
    <Row style={[styles.box, { backgroundColor: colors.card, borderColor }, style]}>
      {icon && <Icon name={icon} size={18} color="muted" />}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: SPACE.md + SPACE.xxs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
