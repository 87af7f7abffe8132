import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { SHEET_APPEARANCE_PROPS } from './sheetAppearance';
import { useSheetRegistration } from './SheetProvider';

interface SheetProps {
  title?: string;
  headerAction?: ReactNode;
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
  onClose,
  children,
}: SheetProps): ReactNode {
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  useSheetRegistration();
  useAndroidBackButton(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  function handleDismiss(): void {
    // An unmounted sheet also animates out; that must not close its successor.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      {...SHEET_APPEARANCE_PROPS}
      ref={modalRef}
      backdropComponent={SheetBackdrop}
      stackBehavior="push"
      topInset={insets.top + spacing.md}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          {title ? (
            <View style={styles.header}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              {headerAction}
            </View>
          ) : null}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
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
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: { flex: 1 },
});
