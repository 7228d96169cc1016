import { renderAsync } from '@testing-library/react-native';
import { OverlayHost } from '../src/design-system';
import { createModalQueue, ModalQueueContext } from '../src/design-system/overlays/modal-queue';
import { nativeDevice } from '../src/device/native';
import { setPlatform } from '../src/services/platform';

/** Renders one component with the native device, outside any session. */
export function renderComponent(element) {
  setPlatform({ device: nativeDevice });
  // In a shared queue, a modal would wait for the previous test's modal to fade out.
  const modalQueue = createModalQueue();
  const wrapper = ({ children }) => (
    <ModalQueueContext value={modalQueue}>
      <OverlayHost>{children}</OverlayHost>
    </ModalQueueContext>
  );
  return renderAsync(element, { wrapper });
}
