import type { Position } from '../domain/position';

export interface PickedPhoto {
  /** A temporary copy that the app owns. */
  uri: string;
  /** From the photo's EXIF data. */
  position: Position | null;
}

export interface PhotoPicker {
  /** Resolves to null when the driver cancels, and rejects on failure. */
  pickPhoto(): Promise<PickedPhoto | null>;
}
