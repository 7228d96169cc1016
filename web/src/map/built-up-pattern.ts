import { PALETTES } from '@ekraah/core/tokens';
import type { Map as MapLibreMap } from 'maplibre-gl';

const PIXEL_RATIO = 2;
const TILE_SIZE = 8 * PIXEL_RATIO;
const DOT_OPACITY = 0.7;
const DOT_RADIUS = 0.8 * PIXEL_RATIO;

export function getPatternId(colorScheme: string): string {
  return `built-up-${colorScheme}`;
}

/** Adds a stipple for each palette. It gives texture to a town whose streets are not imported. */
export function addBuiltUpPatterns(map: MapLibreMap): void {
  for (const [colorScheme, { map: colors }] of Object.entries(PALETTES)) {
    const context = new OffscreenCanvas(TILE_SIZE, TILE_SIZE).getContext('2d');
    if (!context) throw new Error('OffscreenCanvas has no 2d context');
    context.fillStyle = colors.builtUp;
    context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
    context.fillStyle = colors.roadMinor;
    context.globalAlpha = DOT_OPACITY;
    for (const center of [TILE_SIZE / 4, (3 * TILE_SIZE) / 4]) {
      context.beginPath();
      context.arc(center, center, DOT_RADIUS, 0, 2 * Math.PI);
      context.fill();
    }
    map.addImage(getPatternId(colorScheme), context.getImageData(0, 0, TILE_SIZE, TILE_SIZE), {
      pixelRatio: PIXEL_RATIO,
    });
  }
}
