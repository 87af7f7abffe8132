import { useEffect, useState } from 'react';
import { useServices } from '../../context/DependencyContext';
import type { SignScan } from '../../services/photos/PhotoService';

interface SignScanState {
  isReading: boolean;
  /** Null without a photo, or if it could not be stored. */
  scan: SignScan | null;
}

/** Reads the photo, and deletes it on unmount unless a location has been saved with it. */
export function useSignScan(temporaryUri: string | null): SignScanState {
  const { photos } = useServices();
  const [state, setState] = useState<SignScanState>({
    isReading: temporaryUri !== null,
    scan: null,
  });

  useEffect(() => {
    if (temporaryUri === null) {
      return;
    }
    const scanPromise = photos.scanPhoto(temporaryUri).catch(() => null);
    void scanPromise.then(scan => setState({ isReading: false, scan }));
    return () => {
      void scanPromise.then(
        scan => scan && photos.deleteUnusedPhotos([scan.photoPath])
      );
    };
  }, [photos, temporaryUri]);

  return state;
}
