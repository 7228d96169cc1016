import type { LatLng } from '@ekraah/core/geometry';
import type { MapLine, MapMarker } from '@ekraah/core/map-view';
import type { Palette } from '@ekraah/core/tokens';
import type {
  GeoJSONSourceSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from 'maplibre-gl';
import { LABEL_FONT_FAMILY } from './label-layers';

/** Markers are DOM elements, so an invisible symbol under each one keeps the labels away. */
export const MARKER_CLEARANCE_LAYER: LayerSpecification = {
  id: 'marker-clearance',
  type: 'symbol',
  source: 'markers',
  layout: {
    'text-field': 'M',
    'text-font': [LABEL_FONT_FAMILY],
    'text-size': 14,
    'text-padding': 0,
    'text-allow-overlap': true,
  },
  paint: { 'text-opacity': 0 },
};

export function buildOverlaySources(
  lines: MapLine[],
  markers: MapMarker[],
): Record<'lines' | 'markers', GeoJSONSourceSpecification> {
  return {
    lines: {
      type: 'geojson',
      data: {
        type: 'FeatureCollection',
        features: lines.map(({ kind, points }) => ({
          type: 'Feature',
          properties: { kind },
          geometry: { type: 'LineString', coordinates: points.map(toCoordinates) },
        })),
      },
    },
    markers: {
      type: 'geojson',
      data: {
        type: 'MultiPoint',
        coordinates: markers.map(({ position }) => toCoordinates(position)),
      },
    },
  };
}

export function buildRouteLayers({ map: colors }: Palette): LayerSpecification[] {
  return [
    buildLineLayer('route-inactive', 'inactive', {
      'line-color': colors.routeInactive,
      'line-width': 3.5,
    }),
    buildLineLayer('route-glow', 'active', {
      'line-color': colors.routeGlow,
      'line-width': 14,
      'line-blur': 2,
    }),
    buildLineLayer('route-active', 'active', { 'line-color': colors.routeActive, 'line-width': 5 }),
  ];
}

function buildLineLayer(
  id: string,
  kind: MapLine['kind'],
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source: 'lines',
    filter: ['==', ['get', 'kind'], kind],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint,
  };
}

function toCoordinates({ lat, lng }: LatLng): [number, number] {
  return [lng, lat];
}
