import { useEffect, useId, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { confirmStore } from './confirm-action';
import { ConfirmDialog } from './ConfirmDialog';
import { ToastHost } from './ToastHost';

const hostStore = createStore<{ hostIds: string[] }>(() => ({ hostIds: [] }));

/**
 * Draws toasts and confirmations over `children`. A native modal covers the app's own host, so each
 * modal mounts another, and the newest one is used.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const hostId = useId();
  const isTopmost = useStore(hostStore, ({ hostIds }) => hostIds.at(-1) === hostId);
  const isInModal = useStore(hostStore, ({ hostIds }) => hostIds[0] !== hostId);
  const request = useStore(confirmStore, (state) => (isTopmost ? state.request : null));

  useEffect(() => {
    hostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      hostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  return (
    <>
      <View aria-hidden={request !== null} style={{ flex: 1 }}>
        {children}
      </View>
      {request && <ConfirmDialog request={request} />}
      {isTopmost && <ToastHost canNavigate={!isInModal && request === null} />}
    </>
  );
}
