import sharp from 'sharp';
import { ApiError, createFieldError } from '../../lib/errors';

const MAX_PIXEL_COUNT = 52_000_000;
const JPEG_QUALITY = 82;

// JPEG, PNG and WebP. sharp picks its decoder by signature, and would also run SVG, TIFF and GIF.
const SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_LENGTH = 12;

// No upload is decoded twice, so libvips's cache would only retain 50 MB of identity documents.
sharp.cache(false);

interface ImageBounds {
  maxEdgePixels: number;
  /** `cover` crops to a square, and `inside` keeps the whole image. */
  fit: 'cover' | 'inside';
}

/** Returns an upright JPEG that holds the pixels of `file` and none of its metadata. */
export async function reencodeImage(file: Buffer, { maxEdgePixels, fit }: ImageBounds) {
  if (!SIGNATURE_PATTERN.test(file.toString('hex', 0, SIGNATURE_LENGTH))) rejectImage();

  const { width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(rejectImage);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError('too_large', `file exceeds the limit of ${MAX_PIXEL_COUNT} pixels`);
  }

  const jpeg = await sharp(file, { limitInputPixels: MAX_PIXEL_COUNT })
    .autoOrient()
    .resize(maxEdgePixels, maxEdgePixels, { fit, withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(rejectImage);
  return new Uint8Array(jpeg);
}

function rejectImage(): never {
  throw createFieldError('file', 'unsupported_image');
}
