import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { SheetHandle } from './sheetAppearance';

export interface SheetHeaderContent {
  title?: string;
  headerAction?: ReactNode;
}

/** The library renders `handleComponent` without props of ours. */
export const SheetHeaderContext = createContext<SheetHeaderContent>({});

/** The handle and the title, which both drag the sheet and never scroll. */
export function SheetHeader(): ReactNode {
  const { title, headerAction } = use(SheetHeaderContext);
  return (
    <>
      <SheetHandle />
      {title ? (
        <View style={styles.header}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          {headerAction}
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  title: { flex: 1 },
});
