import { SECOND_MS } from '@ekraah/core/time';
import { RADIUS } from '@ekraah/core/tokens';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { confirmAction, Text, useTheme } from '../../../design-system';
import { useAppNavigation } from '../../../navigation';
import { getDevice, showToast } from '../../../services';
import { HoldRing } from './HoldRing';
import { requestFix } from './position';
import { useSosPress, type SosTrip } from './use-sos-press';

const HOLD_DURATION_MS = 2 * SECOND_MS;
const HAPTIC_INTERVAL_MS = 400;
const BUTTON_SIZE = 68;
const HALO_SIZE = 80;

interface SosButtonProps {
  trip: SosTrip;
  /** For a button above a sheet, which would cover the SOS screen and block the SMS composer. */
  closeSheet?: () => Promise<void>;
}

export function SosButton({ trip, closeSheet }: SosButtonProps) {
  const { t } = useTranslation('safety', { keyPrefix: 'button' });
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { setPress } = useSosPress();
  const [isHeld, setIsHeld] = useState(false);

  useEffect(() => {
    if (!isHeld) return;
    // The hold gives the GPS two seconds to find a fix.
    void requestFix();
    const interval = setInterval(() => getDevice().playHaptic('heavy'), HAPTIC_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isHeld]);

  async function raiseSos(): Promise<void> {
    getDevice().playHaptic('warning');
    if (closeSheet) await closeSheet();
    setPress({ ...trip, clientId: randomUUID(), status: 'queued', hasFallenBack: false });
    navigation.navigate('Sos');
  }

  // A screen reader takes over touches, so a question replaces the hold.
  async function confirmSos(): Promise<void> {
    const question = { title: t('confirmTitle'), message: t('hint'), confirmLabel: t('send') };
    if (await confirmAction({ ...question, isDestructive: true })) await raiseSos();
  }

  const longPressGesture = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(HOLD_DURATION_MS)
    // A finger slips in a moving car.
    .maxDistance(HALO_SIZE)
    .shouldCancelWhenOutside(false)
    .onBegin(() => setIsHeld(true))
    .onStart(() => void raiseSos())
    .onFinalize(() => setIsHeld(false));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => showToast(t('tapHint'), { kind: 'info' }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(longPressGesture, tapGesture)}>
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={t('label')}
        accessibilityHint={t('hint')}
        accessibilityActions={[{ name: 'activate', label: t('send') }]}
        onAccessibilityAction={() => void confirmSos()}
        style={[styles.centered, styles.target]}
      >
        <View style={[styles.target, styles.halo, { backgroundColor: colors.sos }]} />
        {isHeld && <HoldRing durationMs={HOLD_DURATION_MS} />}
        <View style={[styles.centered, styles.button, { backgroundColor: colors.sos }]}>
          <Text variant="section" color="onFill" allowFontScaling={false}>
            {t('name')}
          </Text>
          <Text variant="tab" color="onFill" allowFontScaling={false} style={styles.caption}>
            {t('caption')}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  target: { width: HALO_SIZE, height: HALO_SIZE },
  halo: { position: 'absolute', borderRadius: RADIUS.round, opacity: 0.28 },
  button: { width: BUTTON_SIZE, height: BUTTON_SIZE, borderRadius: RADIUS.round },
  caption: { marginTop: -3 },
});
