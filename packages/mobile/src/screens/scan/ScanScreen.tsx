import { type ReactNode, useEffect, useState } from 'react';
import { showErrorToast } from '../../components/toast/showToast';
import { useAdapters } from '../../context/DependencyContext';
import { usePermissionStatus } from '../../hooks/usePermissionStatus';
import type { ReviewSource, TabScreenProps } from '../../navigation/routes';
import { CameraOffView } from './CameraOffView';
import { CameraView } from './CameraView';
import { useCameraBars } from './useCameraBars';

export function ScanScreen({
  navigation,
  route,
}: TabScreenProps<'Scan'>): ReactNode {
  const { photoPicker } = useAdapters();
  const permission = usePermissionStatus('camera');
  const [isCameraUnavailable, setIsCameraUnavailable] = useState(false);
  const previousLocationId = route.params?.previousLocationId;
  const isCameraShown = permission === 'granted' && !isCameraUnavailable;
  useCameraBars(navigation, isCameraShown);

  // Re-parking continues through Review and Retake, but ends on another tab.
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        const { index, routes } = navigation.getState();
        if (routes[index]?.name !== 'Scan') {
          navigation.setParams({ previousLocationId: undefined });
        }
      }),
    [navigation]
  );

  function openReview(source: ReviewSource): void {
    navigation.navigate('Review', { source, previousLocationId });
  }

  async function pickPhoto(): Promise<void> {
    try {
      const photo = await photoPicker.pickPhoto();
      if (photo) {
        openReview({
          kind: 'gallery',
          photoUri: photo.uri,
          position: photo.position,
        });
      }
    } catch {
      showErrorToast('Couldn’t open that photo. Try another one.', 'top');
    }
  }

  if (permission === null) {
    return null;
  }
  const sourceHandlers = {
    onPickPhoto: () => void pickPhoto(),
    onEnterManually: () => openReview({ kind: 'manual' }),
  };
  if (!isCameraShown) {
    return (
      <CameraOffView
        {...sourceHandlers}
        cause={permission === 'granted' ? 'unavailable' : permission}
        onRetry={() => setIsCameraUnavailable(false)}
      />
    );
  }
  return (
    <CameraView
      {...sourceHandlers}
      onCapture={photoUri => openReview({ kind: 'camera', photoUri })}
      onUnavailable={() => setIsCameraUnavailable(true)}
    />
  );
}
