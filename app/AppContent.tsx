import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { CaptureOverlays } from '@/components/capture/CaptureOverlays';
import { SortingProvider } from '@/components/sorting/SortingProvider';
import { FocusScope, SheetHost, ToastHost } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useUiState } from '@/contexts/UiContext';
import { selectHasOpenSheet } from '@/contexts/uiStore';
import { useTheme } from '@/design';
import { useMicrophoneLink } from '@/hooks/useMicrophoneLink';
import { useNotificationTaps } from '@/hooks/useNotificationTaps';
import { useQuerySuspension } from '@/hooks/useQuerySuspension';
import { useScreenChangeTapGuard } from '@/hooks/useScreenChangeTapGuard';
import { useStyles } from '@/styles/app.styles';

import { RootNavigator } from './RootNavigator';

/** Mounted once the navigator is ready, so that everything in it can call `useNavigation`. */
function AppOverlays(): ReactNode {
  const services = useServices();
  useNotificationTaps();
  useMicrophoneLink();
  useScreenChangeTapGuard();
  useQuerySuspension();

  useEffect(() => {
    // Waiting a frame lets the first screen's reads enter the database queue first.
    const frame = requestAnimationFrame(() => void services.processPendingWork());
    return () => cancelAnimationFrame(frame);
  }, [services]);

  return (
    <>
      <CaptureOverlays />
      <SheetHost />
      <ToastHost />
    </>
  );
}

function Screens(): ReactNode {
  const styles = useStyles();
  const hasOpenSheet = useUiState(selectHasOpenSheet);
  return (
    <FocusScope isActive={!hasOpenSheet} style={styles.fill}>
      <RootNavigator />
    </FocusScope>
  );
}

export function AppContent(): ReactNode {
  const { colors, scheme } = useTheme();
  const { backButton } = useServices().platform;
  const navigationRef = useNavigationContainerRef();
  const [isNavigatorReady, setIsNavigatorReady] = useState(false);

  // The oldest listener, so it runs only when no sheet or selection has taken the press.
  useEffect(
    () =>
      backButton.addListener(() => {
        if (!navigationRef.canGoBack()) return false;
        navigationRef.goBack();
        return true;
      }),
    [backButton, navigationRef],
  );

  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.page, card: colors.page },
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsNavigatorReady(true)}
    >
      <SortingProvider>
        <Screens />
        {isNavigatorReady && <AppOverlays />}
      </SortingProvider>
    </NavigationContainer>
  );
}
