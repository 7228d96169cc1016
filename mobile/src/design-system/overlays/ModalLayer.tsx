import type { PropsWithChildren } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { dismissConfirmation } from './confirm-action';
import { createLayerStack, useIsTopLayer } from './layer-stack';
import { OverlayHost } from './OverlayHost';

const modalStack = createLayerStack();

export interface ModalLayerProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  onClose: () => void;
}

/** A transparent, edge-to-edge modal in which gestures, toasts and confirmations work. */
export function ModalLayer({ isOpen, title, onClose, children }: ModalLayerProps) {
  const isTopmost = useIsTopLayer(modalStack, isOpen);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      aria-hidden={!isTopmost}
      visible={isOpen}
      onRequestClose={() => {
        if (!dismissConfirmation()) onClose();
      }}
    >
      <GestureHandlerRootView>
        <OverlayHost>{children}</OverlayHost>
      </GestureHandlerRootView>
    </Modal>
  );
}
