import * as Haptics from 'expo-haptics';
import type { HapticKind } from '../types';

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  heavy: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
};

export function playHaptic(kind: HapticKind): void {
  void HAPTICS[kind]();
}
