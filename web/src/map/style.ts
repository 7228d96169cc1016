import { mapTileEndpoints, type MapMetadata } from '@ekraah/core/api/map-tiles';
import type { LatLng } from '@ekraah/core/geometry';
import type { MapLine, MapMarker } from '@ekraah/core/map-view';
import { PALETTES, type ColorScheme } from '@ekraah/core/tokens';
import type { StyleSpecification, VectorSourceSpecification } from 'maplibre-gl';
import { buildBaseLayers, TILE_SOURCE_ID } from './base-layers';
import { buildClearanceSource, CLEARANCE_LAYERS, CLEARANCE_SOURCE_ID } from './label-clearance';
import { buildLabelLayers } from './label-layers';
import { buildRouteLayers, buildRouteSource, ROUTE_SOURCE_ID } from './route-layers';

interface MapStyleOptions {
  apiUrl: string;
  colorScheme: ColorScheme;
  /** Without it, as when offline, the style has only the route. */
  metadata: MapMetadata | undefined;
  lines: MapLine[];
  /** Labels keep clear of these markers, and of `edgePoints`. */
  fixedMarkers: MapMarker[];
  edgePoints: LatLng[];
}

export function buildMapStyle(options: MapStyleOptions): StyleSpecification {
  const { apiUrl, metadata, lines, fixedMarkers, edgePoints } = options;
  const palette = PALETTES[options.colorScheme];
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      ...(metadata && { [TILE_SOURCE_ID]: buildTileSource(apiUrl, metadata) }),
      [ROUTE_SOURCE_ID]: buildRouteSource(lines),
      [CLEARANCE_SOURCE_ID]: buildClearanceSource(fixedMarkers, edgePoints),
    },
    layers: [
      ...(metadata ? buildBaseLayers(options.colorScheme) : []),
      ...buildRouteLayers(palette),
      ...(metadata ? buildLabelLayers(palette) : []),
      ...CLEARANCE_LAYERS,
    ],
  };
}

function buildTileSource(apiUrl: string, metadata: MapMetadata): VectorSourceSpecification {
  const pathTemplate = mapTileEndpoints.getMapTile.path
    .replace(':version', encodeURIComponent(metadata.version))
    .replace(/:([zxy])/g, '{$1}');
  return { type: 'vector', tiles: [apiUrl + pathTemplate], maxzoom: metadata.maxZoom };
}
