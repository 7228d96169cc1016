import { fileURLToPath } from 'node:url';
import { LOGO_MARK, PALETTES } from '@ekraah/core/tokens';
import sharp from 'sharp';

const IMAGE_PIXELS = 1024;
const { primary, onFill } = PALETTES.dark.colors;

const ICONS = [
  // The stores round the corners themselves, and the App Store refuses an alpha channel.
  { fileName: 'icon.png', background: primary, cornerRadius: 0, markScale: 0.92, isOpaque: true },
  // A launcher may crop an adaptive icon to its middle two thirds.
  { fileName: 'adaptive-icon.png', background: 'none', cornerRadius: 0, markScale: 0.6 },
  {
    fileName: 'splash-icon.png',
    background: primary,
    cornerRadius: LOGO_MARK.cornerRadius,
    markScale: 1,
  },
];

function createSvg({ background, cornerRadius, markScale }: (typeof ICONS)[number]): string {
  const { size, path, strokeWidth, dot } = LOGO_MARK;
  const offset = (size * (1 - markScale)) / 2;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_PIXELS}" height="${IMAGE_PIXELS}" viewBox="0 0 ${size} ${size}">
      <rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${background}"/>
      <g transform="translate(${offset} ${offset}) scale(${markScale})">
        <path d="${path}" fill="none" stroke="${onFill}" stroke-width="${strokeWidth}" stroke-linecap="round"/>
        <circle cx="${dot.cx}" cy="${dot.cy}" r="${dot.r}" fill="${onFill}"/>
      </g>
    </svg>`;
}

for (const icon of ICONS) {
  const image = sharp(Buffer.from(createSvg(icon)));
  const outputPath = fileURLToPath(new URL(`../assets/${icon.fileName}`, import.meta.url));
  await (icon.isOpaque ? image.removeAlpha() : image).toFile(outputPath);
}
