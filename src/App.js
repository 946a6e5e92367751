import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useAppResources } from './hooks/useAppResources.js';
import { PlatformContext } from './hooks/usePlatform.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { CrashScreen } from './screens/CrashScreen.js';
import { ThemeProvider } from './theme/ThemeProvider.js';
import { createQueryClient } from './utils/createQueryClient.js';

SplashScreen.preventAutoHideAsync();

/** `platform` holds the backend and every device adapter; see docs/architecture.md. */
export function App({ platform }) {
  const [queryClient] = useState(createQueryClient);
  const isReady = useAppResources();

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <PlatformContext value={platform}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ErrorBoundary
                  FallbackComponent={CrashScreen}
                  onError={(error) => platform.crashReporter.reportError(error)}
                >
                  <RootNavigator />
                </ErrorBoundary>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeProvider>
      </QueryClientProvider>
    </PlatformContext>
  );
}
