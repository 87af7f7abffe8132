import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { tabContentStyle, TabScreen } from '../../components/TabScreen';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../context/DependencyContext';

const CAMERA_EXPLANATION =
  'CurbClock uses the camera to read signs. The reading happens on your phone.';

interface CameraOffViewProps {
  cause: 'undetermined' | 'denied' | 'unavailable';
  onRetry: () => void;
  onPickPhoto: () => void;
  onEnterManually: () => void;
}

export function CameraOffView({
  cause,
  onRetry,
  onPickPhoto,
  onEnterManually,
}: CameraOffViewProps): ReactNode {
  const { permissions } = useServices();
  const { action, ...content } = {
    undetermined: {
      icon: Camera,
      title: 'Snap the sign, skip the ticket',
      message: CAMERA_EXPLANATION,
      action: {
        label: 'Start scanning',
        onPress: () => void permissions.requestPermission('camera'),
      },
    },
    denied: {
      icon: CameraOff,
      title: 'The camera is off',
      message: CAMERA_EXPLANATION,
      action: {
        label: 'Open Settings',
        onPress: () => void permissions.openSettings(),
      },
    },
    unavailable: {
      icon: CameraOff,
      title: 'No camera available',
      message:
        'We couldn’t start the camera. If another app is using it, close that app.',
      action: { label: 'Try again', onPress: onRetry },
    },
  }[cause];

  return (
    <TabScreen title="Scan">
      <ScrollView contentContainerStyle={tabContentStyle}>
        <EmptyState {...content}>
          <Button {...action} />
          <Button
            label="Choose from gallery"
            variant="secondary"
            icon={ImageIcon}
            onPress={onPickPhoto}
          />
          <TextButton
            label="Enter a schedule by hand"
            onPress={onEnterManually}
          />
        </EmptyState>
      </ScrollView>
    </TabScreen>
  );
}
