import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { confirmStore } from './confirm-action';
import { ConfirmDialog } from './ConfirmDialog';
import { createLayerStack, useIsTopLayer } from './layer-stack';
import { ToastHost } from './ToastHost';

const hostStack = createLayerStack();

/**
 * Draws toasts and confirmations over `children`. A native modal covers the app's own host, so each
 * modal mounts another, and the newest one is used.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const isTopmost = useIsTopLayer(hostStack);
  const request = useStore(confirmStore, (state) => (isTopmost ? state.request : null));

  return (
    <>
      <View aria-hidden={request !== null} style={{ flex: 1 }}>
        {children}
      </View>
      {request && <ConfirmDialog request={request} />}
      {isTopmost && <ToastHost />}
    </>
  );
}
