import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SheetHandle } from '../../components/sheet/sheetAppearance';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';

/** A collapsed sheet does not scroll, so a driver who cannot drag needs a button. */
export function DetailSheetHandle(): ReactNode {
  const { animatedIndex, snapToIndex } = useBottomSheet();
  return (
    <Touchable
      aria-label="Expand or collapse details"
      onPress={() => snapToIndex(animatedIndex.get() < 0.5 ? 1 : 0)}
      style={styles.target}
    >
      <SheetHandle />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The lower half of the target overlaps the heading.
  target: { alignSelf: 'center', marginBottom: -MIN_TOUCH_SIZE / 2 },
});
