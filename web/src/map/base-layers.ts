import { ROAD_CLASSES, TILE_LAYERS, type RoadClass } from '@ekraah/core/api/map-tiles';
import { PALETTES, type ColorScheme, type Palette } from '@ekraah/core/tokens';
import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';
import { getPatternId } from './built-up-pattern';

export const TILE_SOURCE_ID = 'tiles';

interface RoadStyle {
  color: keyof Palette['map'];
  /** In pixels, at zoom 4, 9, 13 and 17. */
  widths: [number, number, number, number];
}

const ROAD_STYLES: Record<RoadClass, RoadStyle> = {
  expressway: { color: 'highway', widths: [1.2, 3.4, 9, 24] },
  highway: { color: 'highway', widths: [1, 2.8, 8, 22] },
  arterial: { color: 'roadMajor', widths: [0.5, 1.8, 5, 17] },
  collector: { color: 'roadMajor', widths: [0, 0.8, 3, 12] },
  street: { color: 'roadMajor', widths: [0, 1.1, 1.6, 8] },
  service: { color: 'roadMinor', widths: [0, 0, 0.8, 5] },
};

export function buildBaseLayers(colorScheme: ColorScheme): LayerSpecification[] {
  const colors = PALETTES[colorScheme].map;
  const builtUp = { source: TILE_SOURCE_ID, 'source-layer': TILE_LAYERS.builtUp };
  const drawOrder = ROAD_CLASSES.toReversed();
  return [
    {
      ...builtUp,
      id: 'built-up-fringe',
      type: 'line',
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colors.builtUp,
        'line-width': ['interpolate', ['exponential', 1.4], ['zoom'], 4, 6, 12, 60],
        'line-blur': ['interpolate', ['exponential', 1.4], ['zoom'], 4, 3, 12, 30],
      },
    },
    {
      ...builtUp,
      id: 'built-up',
      type: 'fill',
      paint: { 'fill-pattern': getPatternId(colorScheme), 'fill-antialias': false },
    },
    ...drawOrder.map((roadClass) => buildRoadLayer(roadClass, 'casing', colors.roadCasing)),
    ...drawOrder.map((roadClass) =>
      buildRoadLayer(roadClass, 'surface', colors[ROAD_STYLES[roadClass].color]),
    ),
  ];
}

function buildRoadLayer(
  roadClass: RoadClass,
  part: 'casing' | 'surface',
  color: string,
): LayerSpecification {
  const [country, region, city, street] = ROAD_STYLES[roadClass].widths;
  const casing = part === 'casing' ? 1 : 0;
  // prettier-ignore
  const width: ExpressionSpecification = [
    'interpolate', ['exponential', 1.3], ['zoom'],
    4, country,
    9, region + casing * 1.4,
    13, city + casing * 2,
    17, street + casing * 3,
  ];
  return {
    id: `${roadClass}-${part}`,
    type: 'line',
    source: TILE_SOURCE_ID,
    'source-layer': TILE_LAYERS.roads,
    filter: ['==', ['get', 'class'], roadClass],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}
