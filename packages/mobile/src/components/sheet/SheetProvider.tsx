import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SheetCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/** Hosts sheets above `children`, which screen readers skip while one is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        <View
          aria-hidden={openSheetCount > 0}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </SheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration(): void {
  const setOpenSheetCount = use(SheetCountContext);
  useEffect(() => {
    setOpenSheetCount?.(count => count + 1);
    return () => setOpenSheetCount?.(count => count - 1);
  }, [setOpenSheetCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
