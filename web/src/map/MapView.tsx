import type { MapViewProps } from '@ekraah/core/map-view';
import { PALETTES } from '@ekraah/core/tokens';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useRef } from 'react';
import { toCssVariables } from '../theme/css-variables';
import { useEdgePoints } from './label-clearance';
import './map.css';
import { MapCredits } from './MapCredits';
import { MarkerView } from './MarkerView';
import { buildMapStyle } from './style';
import { useCamera } from './use-camera';
import { useMapInstance } from './use-map-instance';
import { useMapMetadata } from './use-map-metadata';
import { useStableValue } from './use-stable-value';
import { useTileRecovery } from './use-tile-recovery';

const NO_INSETS = { top: 0, bottom: 0 };

interface WebMapViewProps extends MapViewProps {
  /** The origin of the backend that serves the tiles. */
  apiUrl: string;
  /** Where the page's bundler serves `maplibre-gl/dist/maplibre-gl-worker.mjs`. */
  workerUrl: string;
}

/** A map drawn from the backend's tiles. Labels use the page's "Inter Variable" font face. */
export function MapView({
  accessibilityLabel,
  apiUrl,
  camera,
  colorScheme,
  insets = NO_INSETS,
  isInteractive = false,
  lines = [],
  markers = [],
  onCenterChange,
  workerUrl,
}: WebMapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const map = useMapInstance(containerRef, { isInteractive, workerUrl });
  const metadata = useMapMetadata(apiUrl);
  // The user can pan to a label that an interactive map cuts off.
  const edgePoints = useEdgePoints(isInteractive ? null : map);
  useTileRecovery(map);
  useCamera(map, { camera, insets, onCenterChange });

  const fixedMarkers = markers.filter((marker) => marker.kind !== 'car');
  const styleOptions = useStableValue({
    apiUrl,
    colorScheme,
    metadata,
    lines,
    fixedMarkers,
    edgePoints,
  });
  useEffect(() => {
    // MapLibre applies only the difference from the current style.
    map?.setStyle(buildMapStyle(styleOptions));
  }, [map, styleOptions]);

  return (
    <div
      className="map-view"
      role="group"
      aria-label={accessibilityLabel}
      style={toCssVariables(PALETTES[colorScheme])}
    >
      <div ref={containerRef} className="map-canvas" />
      {map && markers.map((marker) => <MarkerView key={marker.id} map={map} marker={marker} />)}
      {metadata && (
        <MapCredits credits={metadata.credits} hasLinks={isInteractive} bottom={insets.bottom} />
      )}
    </div>
  );
}
