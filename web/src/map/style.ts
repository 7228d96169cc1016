import { mapTileEndpoints, type MapMetadata } from '@ekraah/core/api/map-tiles';
import type { MapLine, MapMarker } from '@ekraah/core/map-view';
import { PALETTES, type ColorScheme } from '@ekraah/core/tokens';
import type { StyleSpecification, VectorSourceSpecification } from 'maplibre-gl';
import { buildBaseLayers, TILE_SOURCE_ID } from './base-layers';
import { buildLabelLayers } from './label-layers';
import { buildOverlaySources, buildRouteLayers, MARKER_CLEARANCE_LAYER } from './overlay-layers';

interface MapStyleOptions {
  apiUrl: string;
  colorScheme: ColorScheme;
  /** Without it, as when offline, the style has only the route. */
  metadata: MapMetadata | undefined;
  lines: MapLine[];
  /** The markers that labels keep clear of. */
  fixedMarkers: MapMarker[];
}

export function buildMapStyle(options: MapStyleOptions): StyleSpecification {
  const { apiUrl, metadata, lines, fixedMarkers } = options;
  const palette = PALETTES[options.colorScheme];
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      ...(metadata && { [TILE_SOURCE_ID]: buildTileSource(apiUrl, metadata) }),
      ...buildOverlaySources(lines, fixedMarkers),
    },
    layers: [
      ...(metadata ? buildBaseLayers(palette) : []),
      ...buildRouteLayers(palette),
      ...(metadata ? buildLabelLayers(palette) : []),
      MARKER_CLEARANCE_LAYER,
    ],
  };
}

function buildTileSource(apiUrl: string, metadata: MapMetadata): VectorSourceSpecification {
  const pathTemplate = mapTileEndpoints.getMapTile.path
    .replace(':version', encodeURIComponent(metadata.version))
    .replace(/:([zxy])/g, '{$1}');
  return { type: 'vector', tiles: [apiUrl + pathTemplate], maxzoom: metadata.maxZoom };
}
