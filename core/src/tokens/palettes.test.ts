import { describe, expect, it } from 'vitest';
import { PALETTES, TONES } from './palettes';

const WCAG_AA_RATIO = 4.5;

function parseColor(hex) {
  const [red, green, blue, alpha = 1] = hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

/** WCAG relative luminance of `layers`, composited from the bottom one upwards. */
function getLuminance(layers) {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce(
      (below, { channels, alpha }) =>
        channels.map((channel, index) => channel * alpha + below[index] * (1 - alpha)),
      [0, 0, 0],
    )
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, ...backgroundLayers) {
  const luminances = [getLuminance([foreground]), getLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, { colors, tints, map }) => {
  describe.each(['page', 'card', 'raised', 'ecoCard'])('on %s', (surface) => {
    it.each(['text', 'muted', ...TONES])('%s text meets AA', (role) => {
      expect(getContrastRatio(colors[role], colors[surface])).toBeGreaterThan(WCAG_AA_RATIO);
    });
  });

  describe.each(['page', 'card'])('on %s', (surface) => {
    it.each(TONES)('a %s pill meets AA', (tone) => {
      const ratio = getContrastRatio(colors[tone], colors[surface], tints[tone]);
      expect(ratio).toBeGreaterThan(WCAG_AA_RATIO);
    });
  });

  it.each([
    ['onFill', 'primary'],
    ['onFill', 'sos'],
    ['onInverse', 'inverse'],
    ['onPlate', 'plate'],
    ['text', 'selected'],
  ])('%s on %s meets AA', (role, fill) => {
    expect(getContrastRatio(colors[role], colors[fill])).toBeGreaterThan(WCAG_AA_RATIO);
  });

  it('map labels meet AA', () => {
    expect(getContrastRatio(map.label, map.builtUp)).toBeGreaterThan(WCAG_AA_RATIO);
  });
});
