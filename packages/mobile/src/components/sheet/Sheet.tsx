import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { spacing } from '../../theme/tokens';
import { SHEET_APPEARANCE_PROPS } from './sheetAppearance';
import {
  SheetHeader,
  type SheetHeaderContent,
  SheetHeaderContext,
} from './SheetHeader';
import { useSheetRegistration } from './SheetProvider';

interface SheetProps extends SheetHeaderContent {
  /** Only the header drags the sheet, because a picker's wheel also moves vertically. */
  hasPicker?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal sheet that is open while mounted. Its content renders in a portal
 * outside the navigator, so pass navigation in as callbacks.
 */
export function Sheet({
  title,
  headerAction,
  hasPicker = false,
  onClose,
  children,
}: SheetProps): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  useSheetRegistration();
  useAndroidBackButton(onClose);

  useEffect(() => Keyboard.dismiss(), []);
  // A notification tap can open another screen while the sheet is open.
  useEffect(
    () => navigation.addListener('blur', onClose),
    [navigation, onClose]
  );

  return (
    <Portal>
      <Animated.View
        exiting={FadeOut.duration(150)}
        style={StyleSheet.absoluteFill}
      >
        <SheetHeaderContext value={{ title, headerAction }}>
          <BottomSheet
            {...SHEET_APPEARANCE_PROPS}
            handleComponent={SheetHeader}
            backdropComponent={SheetBackdrop}
            enableContentPanningGesture={!hasPicker}
            enablePanDownToClose
            maxDynamicContentSize={height - insets.top - spacing.md}
            onClose={onClose}
          >
            <BottomSheetScrollView>
              <View
                onAccessibilityEscape={onClose}
                style={[
                  styles.content,
                  { paddingBottom: insets.bottom + spacing.lg },
                ]}
              >
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </SheetHeaderContext>
      </Animated.View>
    </Portal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close"
      accessibilityHint="Closes this sheet"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
});
