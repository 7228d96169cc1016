import type { MapViewProps } from '@ekraah/core/map-view';
import { getDevice } from '../../services';
import { useTheme } from '../theme/ThemeProvider';

/** The device's map in the app's theme. It fills its parent. */
export function MapView(props: Omit<MapViewProps, 'colorScheme'>) {
  const { colorScheme } = useTheme();
  const { MapView: DeviceMapView } = getDevice();
  return <DeviceMapView colorScheme={colorScheme} {...props} />;
}
