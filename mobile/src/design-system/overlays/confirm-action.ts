import { Keyboard } from 'react-native';
import { createStore } from 'zustand';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Not now". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ConfirmRequest extends ConfirmOptions {
  sendAnswer: (isConfirmed: boolean) => void;
}

export const confirmStore = createStore<{ request: ConfirmRequest | null }>(() => ({
  request: null,
}));

/** Asks before an action, and resolves to whether the user confirmed it. */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  dismissConfirmation();
  Keyboard.dismiss();
  return new Promise((resolve) => {
    function sendAnswer(isConfirmed: boolean): void {
      confirmStore.setState({ request: null });
      resolve(isConfirmed);
    }
    confirmStore.setState({ request: { ...options, sendAnswer } });
  });
}

/** Declines the open confirmation, and returns whether there was one. */
export function dismissConfirmation(): boolean {
  const { request } = confirmStore.getState();
  request?.sendAnswer(false);
  return request !== null;
}
