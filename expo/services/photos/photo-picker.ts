import type { PixelRectangle, PixelSize } from './photo-geometry';

/** A temporary JPEG with no metadata. `FileStorage` imports or deletes it. */
export interface Photo extends PixelSize {
  uri: string;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; photo: Photo } | { status: 'cancelled' } | { status: 'permissionDenied' };

export interface PhotoPicker {
  /** Rejects if the device has no camera or the image cannot be decoded. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Returns, once, a photo that was picked after Android had terminated the app. */
  recoverPendingPhoto(): Promise<Photo | null>;
  /** Writes a new temporary file and keeps `photo`. `rectangle` is rounded and clamped to it. */
  cropPhoto(photo: Photo, rectangle: PixelRectangle): Promise<Photo>;
}
