import { ROAD_CLASSES, TILE_LAYERS, type RoadClass } from '@ekraah/core/api/map-tiles';
import type { Palette } from '@ekraah/core/tokens';
import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';

export const TILE_SOURCE_ID = 'tiles';

interface RoadStyle {
  color: keyof Palette['map'];
  /** In pixels, at zoom 4, 9, 13 and 17. */
  widths: [number, number, number, number];
}

const ROAD_STYLES: Record<RoadClass, RoadStyle> = {
  expressway: { color: 'highway', widths: [0.9, 2.4, 6, 20] },
  highway: { color: 'highway', widths: [0.6, 1.8, 5, 18] },
  arterial: { color: 'roadMajor', widths: [0.3, 1.1, 3.6, 15] },
  collector: { color: 'roadMajor', widths: [0, 0.6, 2.2, 12] },
  street: { color: 'roadMinor', widths: [0, 0.6, 1.2, 8] },
  service: { color: 'roadMinor', widths: [0, 0, 0.5, 4] },
};

export function buildBaseLayers({ map: colors }: Palette): LayerSpecification[] {
  const drawOrder = ROAD_CLASSES.toReversed();
  return [
    {
      id: 'built-up',
      type: 'fill',
      source: TILE_SOURCE_ID,
      'source-layer': TILE_LAYERS.builtUp,
      paint: { 'fill-color': colors.builtUp },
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
    4, country + casing,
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
