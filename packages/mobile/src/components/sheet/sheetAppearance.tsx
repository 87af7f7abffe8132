import type {
  BottomSheetBackgroundProps,
  BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, shadows, spacing } from '../../theme/tokens';

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[style, styles.background, { backgroundColor: colors.background }]}
    />
  );
}

export function SheetHandle(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.track }]} />;
}

export const SHEET_APPEARANCE_PROPS = {
  backgroundComponent: SheetBackground,
  handleComponent: SheetHandle,
  // By default the sheet is one accessible element, which hides its content.
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
} satisfies Partial<BottomSheetProps>;

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 72,
    height: 4,
    marginTop: 10,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
});
