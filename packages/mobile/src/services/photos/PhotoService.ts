import type { Adapters } from '../../adapters/Adapters';
import { parseSign } from '../../domain/sign/parseSign';
import type { SignReading } from '../../domain/sign/signReading';
import type { Store } from '../../store/Store';

export interface SignScan {
  photoPath: string;
  reading: SignReading;
}

export class PhotoService {
  constructor(
    private readonly store: Store,
    private readonly adapters: Pick<
      Adapters,
      'clock' | 'photoStorage' | 'textRecognizer'
    >
  ) {}

  /** Recognizes the stored copy, because it is upright and the original may not be. */
  async scanPhoto(temporaryUri: string): Promise<SignScan> {
    const { clock, photoStorage, textRecognizer } = this.adapters;
    const photoPath = await photoStorage.importPhoto(temporaryUri);
    const lines = await textRecognizer.recognizeText(
      photoStorage.resolveUri(photoPath)
    );
    return { photoPath, reading: parseSign(lines, clock.getNow()) };
  }

  /** Deletes those of `photoPaths` that no location or tombstone references. */
  async deleteUnusedPhotos(photoPaths: string[]): Promise<void> {
    const usedPaths = new Set(
      [...this.store.getState().records.values()].map(
        ({ location }) => location.photoLocalUri
      )
    );
    // The next launch retries a deletion that fails.
    await Promise.allSettled(
      photoPaths
        .filter(photoPath => !usedPaths.has(photoPath))
        .map(photoPath => this.adapters.photoStorage.deletePhoto(photoPath))
    );
  }

  /** Deletes photos left behind when the app was terminated during Review. */
  async deleteOrphanedPhotos(): Promise<void> {
    // An unreadable record may still reference its photo.
    if (this.store.getState().unreadableKeys.length === 0) {
      const photoPaths = await this.adapters.photoStorage
        .listPhotoPaths()
        .catch(() => []);
      await this.deleteUnusedPhotos(photoPaths);
    }
  }
}
