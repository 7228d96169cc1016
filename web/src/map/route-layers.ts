import type { LatLng } from '@ekraah/core/geometry';
import type { MapLine } from '@ekraah/core/map-view';
import type { Palette } from '@ekraah/core/tokens';
import type {
  GeoJSONSourceSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from 'maplibre-gl';

export const ROUTE_SOURCE_ID = 'route';

export function buildRouteSource(lines: MapLine[]): GeoJSONSourceSpecification {
  return {
    type: 'geojson',
    data: {
      type: 'FeatureCollection',
      features: lines.map(({ kind, points }) => ({
        type: 'Feature',
        properties: { kind },
        geometry: { type: 'LineString', coordinates: points.map(toCoordinates) },
      })),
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
    source: ROUTE_SOURCE_ID,
    filter: ['==', ['get', 'kind'], kind],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint,
  };
}

export function toCoordinates({ lat, lng }: LatLng): [number, number] {
  return [lng, lat];
}
