import ImageIcon from 'lucide-react-native/icons/image';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { CameraChip } from './CameraChip';

const SIDE_BUTTON_PROPS = {
  size: 52,
  color: 'onFill',
  backgroundColor: 'onFillTrack',
} as const;

interface CameraControlsProps {
  zoom: number;
  isCameraReady: boolean;
  isCapturing: boolean;
  onStepZoom: () => void;
  onCapture: () => void;
  onPickPhoto: () => void;
  onEnterManually: () => void;
}

export function CameraControls({
  zoom,
  isCameraReady,
  isCapturing,
  onStepZoom,
  onCapture,
  onPickPhoto,
  onEnterManually,
}: CameraControlsProps): ReactNode {
  const { colors } = useTheme();
  const zoomLabel = `${zoom.toFixed(1)}×`;
  return (
    <View style={styles.controls}>
      <Touchable
        aria-label={`Zoom: ${zoomLabel}`}
        onPress={onStepZoom}
        style={styles.zoom}
      >
        <CameraChip label={zoomLabel} />
      </Touchable>
      <View style={styles.buttons}>
        <IconButton
          {...SIDE_BUTTON_PROPS}
          icon={ImageIcon}
          label="Choose from gallery"
          onPress={onPickPhoto}
        />
        <Touchable
          aria-label="Take photo"
          aria-busy={isCapturing}
          disabled={!isCameraReady || isCapturing}
          onPress={onCapture}
          style={[styles.shutter, { borderColor: colors.onFill }]}
        >
          <View
            style={[styles.shutterFill, { backgroundColor: colors.onFill }]}
          >
            {isCapturing && (
              <ActivityIndicator aria-hidden color={colors.onWhite} />
            )}
          </View>
        </Touchable>
        <IconButton
          {...SIDE_BUTTON_PROPS}
          icon={Keyboard}
          label="Enter a schedule by hand"
          onPress={onEnterManually}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.gutter,
  },
  zoom: { alignSelf: 'center' },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  shutter: {
    width: 78,
    height: 78,
    padding: 4,
    borderWidth: 4,
    borderRadius: radii.pill,
  },
  shutterFill: { flex: 1, justifyContent: 'center', borderRadius: radii.pill },
});
