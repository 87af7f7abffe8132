import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { CameraChip } from './CameraChip';

interface DetectionLabelProps {
  isSignDetected: boolean;
  isCapturing: boolean;
}

export function DetectionLabel({
  isSignDetected,
  isCapturing,
}: DetectionLabelProps): ReactNode {
  if (isCapturing) {
    return <CameraChip label="Hold still…" />;
  }
  return isSignDetected ? (
    <CameraChip
      label="Sign detected"
      icon={Check}
      color="onWhite"
      backgroundColor="successBright"
    />
  ) : (
    <CameraChip label="Fit the sign in the frame" />
  );
}
