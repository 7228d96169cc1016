import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { STANDARD_VARIANT } from './variants';
import { visitScenes } from './visit-scenes';

const OUTPUT_PATH = path.join(import.meta.dirname, '../../docs/images/screens.png');
const SCENE_NAMES = ['home', 'find-ride', 'ride-detail', 'live-rider', 'wallet'];
const GAP = 24;
const CORNER_RADIUS = 36;
const BACKGROUND = '#26272b';

/** Writes the README's picture: five screens side by side. */
export async function writeReadmeStrip(environment, scenes) {
  const screenshots = [];
  await visitScenes(environment, {
    scenes: SCENE_NAMES.map((name) => scenes.find((scene) => scene.name === name)),
    variants: [STANDARD_VARIANT],
    onShown: async ({ page }) => screenshots.push(await roundCorners(await page.screenshot())),
  });

  const strip = await sharp(screenshots, {
    join: { across: screenshots.length, shim: GAP, background: BACKGROUND },
  })
    .png()
    .toBuffer();
  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await sharp(strip)
    .flatten({ background: BACKGROUND })
    .extend({ top: GAP, right: GAP, bottom: GAP, left: GAP, background: BACKGROUND })
    .png({ palette: true, dither: 0, effort: 10 })
    .toFile(OUTPUT_PATH);
  console.log(`Wrote ${OUTPUT_PATH}`);
}

function roundCorners(screenshot) {
  const { width, height } = STANDARD_VARIANT.viewport;
  const mask = `<svg width="${width}" height="${height}">
    <rect width="${width}" height="${height}" rx="${CORNER_RADIUS}" />
  </svg>`;
  return sharp(screenshot)
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toBuffer();
}
