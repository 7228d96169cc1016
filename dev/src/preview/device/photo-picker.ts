import type { PhotoRequest, PhotoResult } from '@ekraah/mobile/device';

const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.85;

/** Opens a file chooser, for the camera too. */
export async function pickPhoto({ subject }: PhotoRequest): Promise<PhotoResult> {
  const file = await chooseImageFile();
  if (!file) return { status: 'cancelled' };
  const jpeg = await convertToJpeg(file, subject === 'portrait');
  return { status: 'picked', photo: { uri: URL.createObjectURL(jpeg), formPart: jpeg } };
}

function chooseImageFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/jpeg,image/png,image/webp';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function convertToJpeg(file: File, isSquare: boolean): Promise<Blob> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(image.width, image.height));
  const width = Math.ceil(image.width * scale);
  const height = Math.ceil(image.height * scale);
  const shortSide = Math.min(width, height);
  const canvas = isSquare
    ? new OffscreenCanvas(shortSide, shortSide)
    : new OffscreenCanvas(width, height);
  canvas
    .getContext('2d')
    ?.drawImage(image, (canvas.width - width) / 2, (canvas.height - height) / 2, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}
