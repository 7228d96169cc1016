import { renderAsync } from '@testing-library/react-native';
import { OverlayHost } from '../src/design-system';
import { nativeDevice } from '../src/device/native';
import { setPlatform } from '../src/services/platform';

/** Renders one component with the native device, outside any session. */
export function renderComponent(element) {
  setPlatform({ device: nativeDevice });
  return renderAsync(element, { wrapper: OverlayHost });
}
