import { createImage, createJpeg } from '@ekraah/test/images';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { reencodeImage } from '.';

const BOUNDS = { maxEdgePixels: 100, fit: 'inside' };
const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>';

async function getOutputMetadata(file) {
  return sharp(await reencodeImage(file, BOUNDS)).metadata();
}

it.each(['jpeg', 'png', 'webp'])('converts %s to JPEG', async (format) => {
  const file = await createImage().toFormat(format).toBuffer();

  expect((await getOutputMetadata(file)).format).toBe('jpeg');
});

it('removes the EXIF data, with its GPS position', async () => {
  const file = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '18/1 31/1 0/1' } })
    .jpeg()
    .toBuffer();

  expect((await getOutputMetadata(file)).exif).toBeUndefined();
});

it('applies the EXIF orientation to the pixels', async () => {
  const file = await createImage({ width: 80, height: 40 })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  expect(await getOutputMetadata(file)).toMatchObject({ width: 40, height: 80 });
});

it('scales a large image down to the bounds', async () => {
  const file = await createJpeg({ width: 400, height: 200 });

  expect(await getOutputMetadata(file)).toMatchObject({ width: 100, height: 50 });
});

it.each([
  ['an SVG', () => Buffer.from(SVG)],
  ['a PDF', () => Buffer.from('%PDF-1.7')],
  ['a GIF', () => createImage().gif().toBuffer()],
  ['an empty file', () => Buffer.alloc(0)],
  [
    'a truncated JPEG',
    async () => (await createJpeg({ width: 800, height: 800 })).subarray(0, 600),
  ],
])('rejects %s', async (_description, createFile) => {
  await expect(reencodeImage(await createFile(), BOUNDS)).rejects.toMatchObject({
    fields: { file: 'unsupported_image' },
  });
});

it('rejects a small file that declares too many pixels', async () => {
  const file = await createJpeg();
  const frameHeaderOffset = file.indexOf('ffc0', 'hex');
  file.writeUInt16BE(20_000, frameHeaderOffset + 5);
  file.writeUInt16BE(20_000, frameHeaderOffset + 7);

  await expect(reencodeImage(file, BOUNDS)).rejects.toMatchObject({ code: 'too_large' });
});

it('leaves nothing of the image in the cache of libvips', async () => {
  await reencodeImage(await createJpeg(), BOUNDS);

  expect(sharp.cache().items.current).toBe(0);
});
