import { useState, type PropsWithChildren } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { dismissConfirmation } from './confirm-action';
import { createModalQueue, ModalQueueContext, useIsFirstInModalQueue } from './modal-queue';
import { OverlayHost } from './OverlayHost';

export interface ModalLayerProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  onClose: () => void;
}

/** A transparent, edge-to-edge modal in which gestures, toasts and confirmations work. */
export function ModalLayer({ isOpen, title, onClose, children }: ModalLayerProps) {
  const isVisible = useIsFirstInModalQueue(isOpen);
  const [childQueue] = useState(createModalQueue);
  const isCovered = useStore(childQueue, ({ entries }) => entries.length > 0);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      aria-hidden={isCovered}
      visible={isVisible}
      onRequestClose={() => {
        if (!dismissConfirmation()) onClose();
      }}
    >
      <GestureHandlerRootView>
        <ModalQueueContext value={childQueue}>
          <OverlayHost>{children}</OverlayHost>
        </ModalQueueContext>
      </GestureHandlerRootView>
    </Modal>
  );
}
