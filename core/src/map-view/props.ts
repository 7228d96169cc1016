import type { LatLng } from '../geometry';

export interface MapLine {
  id: string;
  points: LatLng[];
  /** `active` is the viewer's own part of a route, and `inactive` is the rest of it. */
  kind: 'active' | 'inactive';
}

export interface MapMarker {
  id: string;
  position: LatLng;
  /** A `car` animates to each new position. A `stop` is a small hollow dot. */
  kind: 'pickup' | 'drop' | 'stop' | 'car' | 'sos';
  accessibilityLabel: string;
  /** Shown beside the marker. */
  caption?: string;
  bearingDegrees?: number;
  onPress?: () => void;
}

/** The map moves only when the camera's values change, so it does not undo the user's panning. */
export type MapCamera =
  { kind: 'fit'; points: LatLng[] } | { kind: 'center'; center: LatLng; spanKm: number };

/** The props shared by the phone's native map and the web pages' map. Each fills its parent. */
export interface MapViewProps {
  accessibilityLabel: string;
  colorScheme: 'dark' | 'light';
  camera: MapCamera;
  /** Space covered by overlays, in points, which the camera keeps clear. */
  insets?: { top: number; bottom: number };
  lines?: MapLine[];
  markers?: MapMarker[];
  /** Whether the user can pan and zoom. Defaults to false, for a map inside a scrolling page. */
  isInteractive?: boolean;
  /** Called when the user stops moving the map. */
  onCenterChange?: (center: LatLng) => void;
}
