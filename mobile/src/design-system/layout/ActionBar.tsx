import { GUTTER, SPACE } from '@ekraah/core/tokens';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/ThemeProvider';

interface ActionBarProps extends PropsWithChildren {
  /** The figure on the left, usually a price. */
  title?: string;
  caption?: string;
}

/** A screen's main action, as its `footer`. Give each button `flex`. */
export function ActionBar({ title, caption, children }: ActionBarProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const barStyle = {
    paddingBottom: Math.max(insets.bottom + SPACE.sm, SPACE.lg),
    backgroundColor: colors.page,
    borderColor: colors.border,
  };

  return (
    <Row gap="md" style={[styles.bar, barStyle]}>
      {title ? (
        <Stack flex gap="none" accessible aria-live="polite">
          <Text variant="figure">{title}</Text>
          {caption ? (
            <Text variant="caption" color="muted">
              {caption}
            </Text>
          ) : null}
        </Stack>
      ) : null}
      <Row flex>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER, paddingTop: SPACE.md, borderTopWidth: 1 },
});
