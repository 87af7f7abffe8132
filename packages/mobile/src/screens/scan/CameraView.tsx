import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type {
  CameraCapabilities,
  CameraHandle,
  DetectionArea,
  FlashMode,
} from '../../adapters/CameraPreview';
import { AppText } from '../../components/AppText';
import { showErrorToast } from '../../components/toast/showToast';
import { useAdapters } from '../../context/DependencyContext';
import { useTheme } from '../../context/ThemeContext';
import { useIsForeground } from '../../hooks/useIsForeground';
import {
  MAX_COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
} from '../../theme/tokens';
import { CameraControls } from './CameraControls';
import { CameraScrim } from './CameraScrim';
import { DetectionLabel } from './DetectionLabel';
import { FlashButton } from './FlashButton';
import { FrameGuide } from './FrameGuide';
import { usePinchZoom } from './usePinchZoom';

interface CameraViewProps {
  onCapture: (photoUri: string) => void;
  onUnavailable: () => void;
  onPickPhoto: () => void;
  onEnterManually: () => void;
}

export function CameraView({
  onCapture,
  onUnavailable,
  onPickPhoto,
  onEnterManually,
}: CameraViewProps): ReactNode {
  const { CameraPreview } = useAdapters();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const cameraRef = useRef<CameraHandle>(null);
  const [capabilities, setCapabilities] = useState<CameraCapabilities | null>(
    null
  );
  const [flashMode, setFlashMode] = useState<FlashMode>('auto');
  const [guideArea, setGuideArea] = useState<DetectionArea | null>(null);
  const [isSignDetected, setIsSignDetected] = useState(false);
  const { zoom, pinchGesture, stepZoom } = usePinchZoom(
    capabilities?.maxZoom ?? 1
  );

  const capture = useMutation({
    mutationFn: (handle: CameraHandle) =>
      handle.capturePhoto(capabilities?.hasFlash ? flashMode : 'off'),
    onSuccess: photoUri => onCapture(photoUri),
    // At the bottom, the toast would cover the shutter.
    onError: () => showErrorToast('Couldn’t take the photo. Try again.', 'top'),
  });

  return (
    <GestureDetector gesture={pinchGesture}>
      <View
        collapsable={false}
        style={[styles.screen, { backgroundColor: colors.cameraBackground }]}
      >
        <View style={StyleSheet.absoluteFill}>
          <CameraPreview
            ref={cameraRef}
            isActive={isFocused && isForeground}
            zoom={zoom}
            detectionArea={guideArea}
            onReady={setCapabilities}
            onUnavailable={onUnavailable}
            onTextDetection={setIsSignDetected}
          />
        </View>
        <CameraScrim />
        <View style={[styles.header, { marginTop: insets.top + spacing.md }]}>
          <AppText
            role="heading"
            variant="heading"
            color="onFill"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            Scan a sign
          </AppText>
          {capabilities?.hasFlash && (
            <FlashButton mode={flashMode} onChange={setFlashMode} />
          )}
        </View>
        <FrameGuide isSignDetected={isSignDetected} onLayout={setGuideArea} />
        <DetectionLabel
          isSignDetected={isSignDetected}
          isCapturing={capture.isPending}
        />
        <CameraControls
          zoom={zoom}
          isCameraReady={capabilities !== null}
          isCapturing={capture.isPending}
          onStepZoom={stepZoom}
          onCapture={() =>
            cameraRef.current && capture.mutate(cameraRef.current)
          }
          onPickPhoto={onPickPhoto}
          onEnterManually={onEnterManually}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: spacing.gutter,
  },
});
