import { type ReactNode, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SheetProvider } from './components/sheet/SheetProvider';
import { ToastHost } from './components/toast/ToastHost';
import {
  type Dependencies,
  DependencyContext,
} from './context/DependencyContext';
import { QueryProvider } from './context/QueryProvider';
import { ThemeProvider } from './context/ThemeContext';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/startup/CrashScreen';
import { StartupBoundary } from './screens/startup/StartupBoundary';

interface AppProps extends Dependencies {
  /** Called when the first screen, or an error screen, has rendered. */
  onReady?: () => void;
}

export function App({ adapters, services, onReady }: AppProps): ReactNode {
  const dependencies = useMemo(
    () => ({ adapters, services }),
    [adapters, services]
  );
  return (
    <DependencyContext value={dependencies}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeProvider>
            <ErrorBoundary
              FallbackComponent={CrashScreen}
              onError={() => onReady?.()}
            >
              <QueryProvider>
                <StartupBoundary onError={onReady}>
                  <SheetProvider>
                    <RootNavigator onReady={onReady} />
                  </SheetProvider>
                </StartupBoundary>
              </QueryProvider>
            </ErrorBoundary>
            <ToastHost />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependencyContext>
  );
}
