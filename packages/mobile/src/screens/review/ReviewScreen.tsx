import type { ReactNode } from 'react';
import type { ReviewSource, StackScreenProps } from '../../navigation/routes';
import { useDraftPosition } from './address/useDraftPosition';
import { NewLocationForm } from './NewLocationForm';
import { ReadingView } from './ReadingView';
import type { ReviewHeader } from './ReviewLayout';
import { useSignScan } from './useSignScan';

const HEADERS: Record<ReviewSource['kind'], ReviewHeader> = {
  camera: { title: 'Review', backLabel: 'Retake' },
  gallery: { title: 'Review', backLabel: 'Cancel' },
  manual: { title: 'New spot', backLabel: 'Cancel' },
};

export function ReviewScreen({ route }: StackScreenProps<'Review'>): ReactNode {
  const { source, previousLocationId } = route.params;
  const header = HEADERS[source.kind];
  const { isReading, scan } = useSignScan(
    source.kind === 'manual' ? null : source.photoUri
  );
  // A gallery photo may have been taken anywhere, so it never assumes the device's position.
  const draftPosition = useDraftPosition({
    knownPosition: source.kind === 'gallery' ? source.position : null,
    shouldLocateOnMount: source.kind !== 'gallery',
  });

  if (isReading) {
    return <ReadingView header={header} />;
  }
  return (
    <NewLocationForm
      header={header}
      isManualEntry={source.kind === 'manual'}
      scan={scan}
      draftPosition={draftPosition}
      previousLocationId={previousLocationId}
    />
  );
}
