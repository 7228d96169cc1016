import { GUTTER, RADIUS, SPACE } from '@ekraah/core/tokens';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/IconButton';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { MAX_BAR_FONT_SCALE } from '../theme/font-scale';
import { useTheme } from '../theme/ThemeProvider';
import { waitForDismissal } from './modal-queue';
import { ModalLayer, type ModalLayerProps } from './ModalLayer';

const SPRING = { duration: 320, dampingRatio: 0.9, overshootClamping: true };
const DISMISS_DISTANCE = 90;

/** Renders a control that must stay in reach, above each sheet that is opened inside the provider. */
export const SheetAccessoryContext = createContext<
  ((closeSheet: () => Promise<void>) => ReactNode) | null
>(null);

interface SheetProps extends ModalLayerProps {
  /** Stays below the scrolling content. */
  footer?: ReactNode;
}

export function Sheet({ isOpen, ...panel }: SheetProps) {
  return (
    <ModalLayer isOpen={isOpen} title={panel.title} onClose={panel.onClose}>
      <SheetPanel {...panel} />
    </ModalLayer>
  );
}

function SheetPanel({ title, onClose, footer, children }: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const renderAccessory = use(SheetAccessoryContext);
  const offsetY = useSharedValue(useWindowDimensions().height / 2);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => offsetY.set(withSpring(0, SPRING)), [offsetY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACE.sm)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offsetY.set(withSpring(0, SPRING));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  function closeSheet(): Promise<void> {
    onClose();
    return waitForDismissal();
  }

  const panelStyle = {
    paddingBottom: insets.bottom + SPACE.lg,
    backgroundColor: colors.page,
    borderColor: colors.border,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1, backgroundColor: colors.scrim }}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={{ flexGrow: 1, minHeight: insets.top + (renderAccessory ? 0 : SPACE.xxl) }}
      />
      {renderAccessory && (
        <Row gap="none" align="stretch">
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={{ flex: 1 }} />
          <View style={styles.accessory}>{renderAccessory(closeSheet)}</View>
        </Row>
      )}
      <Animated.View style={[styles.panel, panelStyle, offsetStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={[styles.handle, { backgroundColor: colors.track }]} />
            <Row style={styles.header}>
              <Text flex role="heading" variant="figure" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {title}
              </Text>
              <IconButton
                variant="raised"
                size={32}
                icon="close"
                label={t('actions.close')}
                onPress={onClose}
              />
            </Row>
          </View>
        </GestureDetector>
        <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
          <Stack paddingX="lg">{children}</Stack>
        </ScrollView>
        {footer ? (
          <Stack gap="sm" style={styles.footer}>
            {footer}
          </Stack>
        ) : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  accessory: { paddingRight: SPACE.md, paddingBottom: SPACE.sm },
  panel: {
    flexShrink: 1,
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.round,
  },
  header: { paddingLeft: GUTTER, paddingRight: 10, paddingBottom: SPACE.sm },
  footer: { paddingHorizontal: GUTTER, paddingTop: SPACE.lg },
});
