import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

// expo-image-picker and expo-image-manipulator each write a copy of a picked photo to the cache.
const PICKED_PHOTO_DIRECTORIES = ['ImagePicker', 'ImageManipulator'];

export const SHARED_FILE_DIRECTORY = 'SharedFiles';

export async function clearPhotoCache(): Promise<void> {
  for (const name of [...PICKED_PHOTO_DIRECTORIES, SHARED_FILE_DIRECTORY]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
  await Image.clearDiskCache();
}
