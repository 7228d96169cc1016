import type { LatLng } from '@ekraah/core/geometry';
import type { MapMarker } from '@ekraah/core/map-view';
import type {
  GeoJSONSourceSpecification,
  LayerSpecification,
  Map as MapLibreMap,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { LABEL_FONT_FAMILY } from './label-layers';
import { ROUTE_SOURCE_ID, toCoordinates } from './route-layers';

// MapLibre keeps a label clear only of other symbols. So invisible symbols are laid on whatever
// else a label must avoid: the markers, the route and the edges of the map.

export const CLEARANCE_SOURCE_ID = 'clearance';

const SYMBOL_SPACING_PX = 14;
const SYMBOL_LAYOUT: SymbolLayerSpecification['layout'] = {
  'text-field': 'M',
  'text-font': [LABEL_FONT_FAMILY],
  'text-padding': 0,
  'text-allow-overlap': true,
};

export const CLEARANCE_LAYERS: LayerSpecification[] = [
  {
    id: 'route-clearance',
    type: 'symbol',
    source: ROUTE_SOURCE_ID,
    layout: {
      ...SYMBOL_LAYOUT,
      'symbol-placement': 'line',
      'symbol-spacing': SYMBOL_SPACING_PX / 2,
      'text-rotation-alignment': 'viewport',
      'text-max-angle': 360,
      'text-size': 1,
    },
    paint: { 'text-opacity': 0 },
  },
  {
    id: 'point-clearance',
    type: 'symbol',
    source: CLEARANCE_SOURCE_ID,
    layout: { ...SYMBOL_LAYOUT, 'text-size': 9 },
    paint: { 'text-opacity': 0 },
  },
  {
    id: 'caption-clearance',
    type: 'symbol',
    source: CLEARANCE_SOURCE_ID,
    filter: ['has', 'caption'],
    layout: {
      ...SYMBOL_LAYOUT,
      'text-field': ['get', 'caption'],
      'text-size': 15,
      'text-offset': [0, -1.7],
    },
    paint: { 'text-opacity': 0 },
  },
];

export function buildClearanceSource(
  markers: MapMarker[],
  edgePoints: LatLng[],
): GeoJSONSourceSpecification {
  const obstacles: Pick<MapMarker, 'position' | 'caption'>[] = [
    ...markers,
    ...edgePoints.map((position) => ({ position })),
  ];
  return {
    type: 'geojson',
    data: {
      type: 'FeatureCollection',
      features: obstacles.map(({ position, caption }) => ({
        type: 'Feature',
        properties: caption ? { caption } : {},
        geometry: { type: 'Point', coordinates: toCoordinates(position) },
      })),
    },
  };
}

/** Positions along the edges of the map, updated after each move. Empty without a map. */
export function useEdgePoints(map: MapLibreMap | null): LatLng[] {
  const [edgePoints, setEdgePoints] = useState<LatLng[]>([]);
  useEffect(() => {
    const subscription = map?.on('moveend', () => setEdgePoints(listEdgePoints(map)));
    return () => subscription?.unsubscribe();
  }, [map]);
  return map ? edgePoints : [];
}

function listEdgePoints(map: MapLibreMap): LatLng[] {
  const { clientWidth: width, clientHeight: height } = map.getContainer();
  // The bottom row is raised to cover the credits.
  const bottom = height - SYMBOL_SPACING_PX / 2;
  const pixels: [number, number][] = [];
  for (let x = 0; x <= width; x += SYMBOL_SPACING_PX) pixels.push([x, 0], [x, bottom]);
  for (let y = 0; y <= height; y += SYMBOL_SPACING_PX) pixels.push([0, y], [width, y]);
  return pixels.map((pixel) => map.unproject(pixel));
}
