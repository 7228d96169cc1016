import { GUTTER, SPACE } from '@ekraah/core/tokens';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { MAX_BAR_FONT_SCALE } from '../theme/font-scale';
import { useTheme } from '../theme/ThemeProvider';
import { Columns } from './Columns';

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
    <View style={[styles.bar, barStyle]}>
      <Columns>
        {title ? (
          <Stack flex gap="none" accessible aria-live="polite">
            <Text variant="figure" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {title}
            </Text>
            {caption ? (
              <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {caption}
              </Text>
            ) : null}
          </Stack>
        ) : null}
        {children}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER, paddingTop: SPACE.md, borderTopWidth: 1 },
});
