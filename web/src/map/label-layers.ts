import { TILE_LAYERS } from '@ekraah/core/api/map-tiles';
import type { Palette } from '@ekraah/core/tokens';
import type { LayerSpecification, SymbolLayerSpecification } from 'maplibre-gl';
import { TILE_SOURCE_ID } from './base-layers';

export const LABEL_FONT_FAMILY = 'Inter Variable';

// MapLibre reads the weight from the first name of a font stack.
const SEMIBOLD_FONT_STACK = [`${LABEL_FONT_FAMILY} Semibold`, LABEL_FONT_FAMILY];
const MAX_CITY_RANK = 2;

const PLACE_LAYOUT: SymbolLayerSpecification['layout'] = {
  'symbol-sort-key': ['get', 'rank'],
  'text-field': ['get', 'name'],
  'text-max-width': 8,
  // A name moves aside when a marker or the route is on its place. In a view of the whole country
  // that would put it hundreds of kilometres off.
  // prettier-ignore
  'text-variable-anchor-offset': [
    'step', ['zoom'], ['literal', ['center', [0, 0]]],
    4, ['literal', [
      'center', [0, 0],
      'bottom', [0, -1.5],
      'top', [0, 1.5],
      'left', [1.6, 0],
      'right', [-1.6, 0],
      'bottom-left', [1, -1.2],
      'top-right', [-1, 1.2],
    ]],
  ],
};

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
        ...PLACE_LAYOUT,
        'text-font': [LABEL_FONT_FAMILY],
        'text-size': ['step', ['get', 'rank'], 11.5, 4, 11, 6, 10],
        'text-padding': 9,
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
        ...PLACE_LAYOUT,
        'text-font': SEMIBOLD_FONT_STACK,
        'text-size': ['step', ['get', 'rank'], 13, 2, 12],
        'text-padding': 5,
      },
      paint: { ...paint, 'text-color': colors.neutral },
    },
  ];
}
