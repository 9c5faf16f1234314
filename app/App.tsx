import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';

import { AppErrorBoundary } from '@/components/errors/AppErrorBoundary';
import { StartupError } from '@/components/errors/StartupError';
import { CaptureProvider } from '@/contexts/CaptureContext';
import { ClockProvider } from '@/contexts/ClockContext';
import { ServicesProvider } from '@/contexts/ServicesContext';
import { UiProvider } from '@/contexts/UiContext';
import { ThemeContext, THEMES } from '@/design';
import { FONT_ASSETS } from '@/design/fonts';
import { useLoadServices } from '@/hooks/useLoadServices';
import type { Services } from '@/services/createServices';
import { useStyles } from '@/styles/app.styles';

import { AppContent } from './AppContent';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  /** Called on mount and on Retry. The caller owns the services: unmounting does not dispose them. */
  loadServices: () => Promise<Services>;
}

function AppRoot({ loadServices }: AppProps): ReactNode {
  const styles = useStyles();
  const startup = useLoadServices(loadServices);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = (areFontsLoaded || fontError !== null) && startup.status !== 'pending';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <SafeAreaView edges={['left', 'right']} style={styles.fill}>
            <View role="main" style={styles.fill}>
              {isReady && startup.status === 'error' && (
                <StartupError error={startup.error} onRetry={startup.retryLoad} />
              )}
              {isReady && startup.status === 'success' && (
                <ServicesProvider services={startup.services}>
                  <AppErrorBoundary>
                    <ClockProvider>
                      <UiProvider>
                        <CaptureProvider>
                          <AppContent />
                        </CaptureProvider>
                      </UiProvider>
                    </ClockProvider>
                  </AppErrorBoundary>
                </ServicesProvider>
              )}
            </View>
          </SafeAreaView>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App({ loadServices }: AppProps): ReactNode {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return (
    <ThemeContext value={theme}>
      <AppRoot loadServices={loadServices} />
    </ThemeContext>
  );
}
