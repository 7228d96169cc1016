import { TILE_LAYERS } from '@ekraah/core/api/map-tiles';
import type { Palette } from '@ekraah/core/tokens';
import type { LayerSpecification } from 'maplibre-gl';
import { TILE_SOURCE_ID } from './base-layers';

export const LABEL_FONT_FAMILY = 'Inter Variable';

// MapLibre reads the weight from the first name of a font stack.
const SEMIBOLD_FONT_STACK = [`${LABEL_FONT_FAMILY} Semibold`, LABEL_FONT_FAMILY];
const MAX_CITY_RANK = 2;

/** In ascending priority: where labels collide, the later layer's is kept. */
export function buildLabelLayers({ colors, map }: Palette): LayerSpecification[] {
  const paint = {
    'text-color': map.label,
    'text-halo-color': map.labelHalo,
    'text-halo-width': 1.4,
  };
  return [
    {
      id: 'road-names',
      type: 'symbol',
      source: TILE_SOURCE_ID,
      'source-layer': TILE_LAYERS.roads,
      minzoom: 10.5,
      filter: ['has', 'name'],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 320,
        'text-field': ['get', 'name'],
        'text-font': [LABEL_FONT_FAMILY],
        'text-size': ['interpolate', ['linear'], ['zoom'], 11, 9.5, 16, 11.5],
        'text-max-angle': 30,
        'text-padding': 8,
      },
      paint: { ...paint, 'text-opacity': 0.85 },
    },
    {
      id: 'place-names',
      type: 'symbol',
      source: TILE_SOURCE_ID,
      'source-layer': TILE_LAYERS.places,
      filter: ['>', ['get', 'rank'], MAX_CITY_RANK],
      layout: {
        'symbol-sort-key': ['get', 'rank'],
        'text-field': ['get', 'name'],
        'text-font': [LABEL_FONT_FAMILY],
        'text-size': ['step', ['get', 'rank'], 12, 5, 11.5, 6, 10.5],
        'text-max-width': 8,
        'text-padding': 14,
      },
      paint,
    },
    {
      id: 'city-names',
      type: 'symbol',
      source: TILE_SOURCE_ID,
      'source-layer': TILE_LAYERS.places,
      maxzoom: 12,
      filter: ['<=', ['get', 'rank'], MAX_CITY_RANK],
      layout: {
        'symbol-sort-key': ['get', 'rank'],
        'text-field': ['get', 'name'],
        'text-font': SEMIBOLD_FONT_STACK,
        'text-size': ['step', ['get', 'rank'], 13, 2, 12],
        'text-max-width': 8,
        'text-padding': 8,
        'text-variable-anchor': ['center', 'bottom', 'top', 'left', 'right'],
        'text-radial-offset': 1.6,
      },
      paint: { ...paint, 'text-color': colors.neutral },
    },
  ];
}
