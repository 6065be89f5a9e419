import { clampRectangle, type PixelSize } from '@/services/photos/photo-geometry';
import type { Photo, PhotoPicker, PhotoPickResult } from '@/services/photos/photo-picker';

type PhotoPickOutcome = PhotoPickResult['status'] | 'failure';

export interface FakePhotoPicker extends PhotoPicker {
  setOutcome(outcome: PhotoPickOutcome): void;
  /** Simulates a photo that was taken after Android had terminated the app. */
  addPendingPhoto(): void;
}

const PHOTO_SIZE = { width: 1024, height: 768 };

export function createFakePhotoPicker(): FakePhotoPicker {
  let outcome: PhotoPickOutcome = 'picked';
  let pendingPhoto: Photo | null = null;
  let photoCount = 0;

  function createPhoto({ width, height }: PixelSize): Photo {
    photoCount += 1;
    return { uri: `file:///cache/photo-${photoCount}.jpg`, width, height };
  }

  return {
    async pickPhoto() {
      if (outcome === 'failure') {
        throw new Error('The image cannot be decoded');
      }
      if (outcome === 'picked') {
        return { status: 'picked', photo: createPhoto(PHOTO_SIZE) };
      }
      return { status: outcome };
    },
    async recoverPendingPhoto() {
      const photo = pendingPhoto;
      pendingPhoto = null;
      return photo;
    },
    cropPhoto: async (photo, rectangle) => createPhoto(clampRectangle(rectangle, photo)),
    setOutcome(value) {
      outcome = value;
    },
    addPendingPhoto() {
      pendingPhoto = createPhoto(PHOTO_SIZE);
    },
  };
}
