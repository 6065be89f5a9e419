import {
  clampRectangle,
  limitPhotoSize,
  type PixelRectangle,
} from '@/services/photos/photo-geometry';
import type { Photo, PhotoPicker } from '@/services/photos/photo-picker';

const JPEG_QUALITY = 0.7;

function chooseImageFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

function encodeJpeg(image: CanvasImageSource, source: PixelRectangle): Photo {
  const { width, height } = limitPhotoSize(source);
  const canvas = document.createElement('canvas');
  canvas.width = width;
  canvas.height = height;
  const context = canvas.getContext('2d');
  context?.drawImage(image, source.x, source.y, source.width, source.height, 0, 0, width, height);
  return { uri: canvas.toDataURL('image/jpeg', JPEG_QUALITY), width, height };
}

/** Both the camera and the library open the browser's file chooser. */
export const previewPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const file = await chooseImageFile();
    if (!file) {
      return { status: 'cancelled' };
    }
    const image = await createImageBitmap(file);
    const photo = encodeJpeg(image, { x: 0, y: 0, width: image.width, height: image.height });
    return { status: 'picked', photo };
  },
  recoverPendingPhoto: async () => null,
  async cropPhoto(photo, rectangle) {
    const image = new Image();
    image.src = photo.uri;
    await image.decode();
    return encodeJpeg(image, clampRectangle(rectangle, photo));
  },
};
