import sharp from 'sharp';

/** A sharp pipeline for a plain image, to which a test adds its format and metadata. */
export function createImage({ width = 64, height = 40, background = '#8d9bb3' } = {}) {
  return sharp({ create: { width, height, background, channels: 3 } });
}

export function createJpeg(options = {}) {
  return createImage(options).jpeg().toBuffer();
}
