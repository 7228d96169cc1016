import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary, FONT_SOURCES, OverlayHost, ThemeProvider } from './design-system';
import type { AppProps } from './device/types';
import { DeletionReceipt } from './features/privacy';
import { WelcomeScreen } from './features/welcome';
import { SignedInApp } from './navigation/SignedInApp';
import { queryClient, startServices, useIsSignedIn } from './services';

void SplashScreen.preventAutoHideAsync();

export function App(props: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <ErrorBoundary onError={SplashScreen.hide}>
              <AppContent {...props} />
            </ErrorBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent(props: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const areServicesStarted = useServices(props);
  const isSignedIn = useIsSignedIn();
  const isReady = areServicesStarted && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <OverlayHost>{isSignedIn ? <SignedInApp /> : <WelcomeScreen />}</OverlayHost>
      <DeletionReceipt />
    </QueryClientProvider>
  );
}

/** Starts the services with the first render's props, and throws a failure to the error boundary. */
function useServices(props: AppProps): boolean {
  const [platform] = useState(props);
  const [status, setStatus] = useState<'starting' | 'started' | Error>('starting');

  useEffect(() => {
    const startup = startServices(platform).then(
      (stopServices) => {
        setStatus('started');
        return stopServices;
      },
      (cause: unknown) => setStatus(new Error('startServices failed', { cause })),
    );
    return () => void startup.then((stopServices) => stopServices?.());
  }, [platform]);

  if (status instanceof Error) throw status;
  return status === 'started';
}
