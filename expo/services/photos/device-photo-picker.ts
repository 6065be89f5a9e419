import { File } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { deleteIfExists } from '../storage/delete-if-exists';
import { clampRectangle, limitPhotoSize } from './photo-geometry';
import type { Photo, PhotoPicker } from './photo-picker';

const JPEG_QUALITY = 0.7;

async function saveJpeg(context: ImageManipulatorContext): Promise<Photo> {
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  context.release();
  image.release();
  return { uri, width, height };
}

/** Deletes the picker's file, which can hold EXIF data with the user's location. */
async function convertPickedFile(uri: string): Promise<Photo> {
  try {
    const context = ImageManipulator.manipulate(uri);
    // The picker can report a size of 0. The decoded image has the real, upright size.
    const original = await context.renderAsync();
    const photo = await saveJpeg(context.resize(limitPhotoSize(original)));
    original.release();
    return photo;
  } finally {
    deleteIfExists(new File(uri));
  }
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's library picker needs no permission.
    if (source === 'camera') {
      const permission = await requestCameraPermissionsAsync();
      if (!permission.granted) {
        return { status: 'permissionDenied' };
      }
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({ mediaTypes: ['images'] });
    const asset = assets?.[0];
    if (!asset) {
      return { status: 'cancelled' };
    }
    return { status: 'picked', photo: await convertPickedFile(asset.uri) };
  },
  async recoverPendingPhoto() {
    const result = await getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return asset ? convertPickedFile(asset.uri) : null;
  },
  async cropPhoto(photo, rectangle) {
    const { x, y, width, height } = clampRectangle(rectangle, photo);
    const context = ImageManipulator.manipulate(photo.uri);
    return saveJpeg(context.crop({ originX: x, originY: y, width, height }));
  },
};
