import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PhotoRequest, PhotoResult } from '../types';

const MAX_EDGE_PIXELS = { portrait: 1024, document: 2000 };
const JPEG_QUALITY = 0.85;

export async function pickPhoto({ source, subject }: PhotoRequest): Promise<PhotoResult> {
  // The system's photo picker needs no permission.
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { status: 'denied' };
  }

  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const result = await launchPicker({
    mediaTypes: ['images'],
    ...(subject === 'portrait' && {
      allowsEditing: true,
      aspect: [1, 1],
      cameraType: ImagePicker.CameraType.front,
    }),
  });
  const asset = result.assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const uri = await saveAsJpeg(asset, MAX_EDGE_PIXELS[subject]);
  return {
    status: 'picked',
    photo: { uri, formPart: { uri, name: 'photo.jpg', type: 'image/jpeg' } },
  };
}

/** Always re-encodes, because the server cannot decode an iPhone's HEIC. */
async function saveAsJpeg(
  { uri, width, height }: ImagePicker.ImagePickerAsset,
  maxEdgePixels: number,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxEdgePixels) {
    context.resize(width > height ? { width: maxEdgePixels } : { height: maxEdgePixels });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return jpeg.uri;
}
