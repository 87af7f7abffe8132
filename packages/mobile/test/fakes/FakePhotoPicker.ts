import type { PhotoPicker, PickedPhoto } from '../../src/adapters/PhotoPicker';

export class FakePhotoPicker implements PhotoPicker {
  /** Null stands for the driver canceling. */
  photo: PickedPhoto | null = {
    uri: 'file:///cache/gallery.jpg',
    position: null,
  };

  async pickPhoto(): Promise<PickedPhoto | null> {
    return this.photo;
  }
}
