import path from 'node:path';
import sharp from 'sharp';

const SHEET_WIDTH = 2680;
const SHEET_HEIGHT = 2070;
const GAP = 16;
const LABEL_HEIGHT = 28;
const BACKGROUND = '#55575c';

/** Lays `shots`, each `{name, filePath}`, out in columns, on as many sheets as they need. */
export async function writeContactSheets(shots, { outputDirectory, variantName }) {
  const sheets = [];
  let left = GAP;
  let top = GAP;
  let columnWidth = 0;

  for (const { name, filePath } of shots) {
    const { width, height } = await sharp(filePath).metadata();
    if (top + LABEL_HEIGHT + height > SHEET_HEIGHT) {
      left += columnWidth + GAP;
      top = GAP;
      columnWidth = 0;
    }
    if (sheets.length === 0 || left + width > SHEET_WIDTH) {
      sheets.push([]);
      left = GAP;
      top = GAP;
    }
    sheets
      .at(-1)
      .push(
        { input: drawLabel(name, width), left, top },
        { input: filePath, left, top: top + LABEL_HEIGHT },
      );
    top += LABEL_HEIGHT + height + GAP;
    columnWidth = Math.max(columnWidth, width);
  }

  const create = { width: SHEET_WIDTH, height: SHEET_HEIGHT, channels: 3, background: BACKGROUND };
  for (const [index, layers] of sheets.entries()) {
    const fileName = `${variantName}-${String(index + 1).padStart(2, '0')}.png`;
    await sharp({ create }).composite(layers).toFile(path.join(outputDirectory, fileName));
  }
}

function drawLabel(text, width) {
  return Buffer.from(
    `<svg width="${width}" height="${LABEL_HEIGHT}">
      <text y="20" font-family="sans-serif" font-size="20" fill="white">${text}</text>
    </svg>`,
  );
}
