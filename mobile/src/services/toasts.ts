import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand';
import { translateError } from './error-messages';
import { getDevice } from './platform';

export type ToastKind = 'success' | 'error' | 'info';

interface Toast {
  kind: ToastKind;
  message: string;
  detail?: string;
  onPress?: () => void;
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(
  message: string,
  { kind = 'success', ...options }: Partial<Omit<Toast, 'message'>> = {},
): void {
  if (kind !== 'info') getDevice().playHaptic(kind);
  AccessibilityInfo.announceForAccessibility(message);
  toastStore.setState({ toast: { kind, message, ...options } });
}

export function showErrorToast(error: unknown): void {
  showToast(translateError(error), { kind: 'error' });
}
