import { RADIUS, SPACE } from '@ekraah/core/tokens';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack, Touchable, useTheme } from '../../../design-system';

interface TripPanelProps extends PropsWithChildren {
  /** Stays in view when the panel is collapsed. Without it, the panel cannot collapse. */
  header?: ReactNode;
}

export function TripPanel({ header, children }: TripPanelProps) {
  const { t } = useTranslation('liveTrip');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(true);
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-SPACE.lg, SPACE.lg])
    .onEnd(({ translationY }) => setIsExpanded(translationY < 0));
  const panelStyle = {
    paddingBottom: Math.max(insets.bottom + SPACE.xs, SPACE.lg),
    backgroundColor: colors.page,
    borderColor: colors.border,
  };

  return (
    <Stack style={[styles.panel, header ? styles.collapsible : styles.fixed, panelStyle]}>
      {header ? (
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <Touchable
              aria-label={t('details')}
              aria-expanded={isExpanded}
              hitSlop={SPACE.md}
              onPress={() => setIsExpanded(!isExpanded)}
              style={styles.handleTarget}
            >
              <View style={[styles.handle, { backgroundColor: colors.track }]} />
            </Touchable>
            <Stack paddingX="lg">{header}</Stack>
          </View>
        </GestureDetector>
      ) : null}
      {(isExpanded || !header) && (
        <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
          <Stack paddingX="lg">{children}</Stack>
        </ScrollView>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  collapsible: { maxHeight: '48%' },
  fixed: { paddingTop: SPACE.xxl },
  handleTarget: { alignSelf: 'center', paddingHorizontal: SPACE.xxl, paddingVertical: 10 },
  handle: { width: 40, height: 4, borderRadius: RADIUS.round },
});
