import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useApplication, useObservable, useValue } from '../../application/react/hooks';
import { PressGuardRoot } from '../../ui/inputs/press-guard';
import { AdOverlay } from '../ads/ad-overlay';
import { useScreenBreadcrumbs } from '../analytics/use-screen-breadcrumbs';
import { useOpenSessionOnLaunch } from '../session/use-open-session-on-launch';
import { LoadFailedScreen } from '../storage/load-failed-screen';
import { AppTheme } from './app-theme';
import { RouteLayout } from './error-boundaries';

// The splash screen stays until the stored theme and tab are known.
void SplashScreen.preventAutoHideAsync();

/** No route is mounted before the storage has loaded everything but the history. */
export function RootLayout(): ReactElement {
  const loadStatus = useObservable(useApplication().storage.loadStatus);

  useEffect(() => {
    if (loadStatus !== 'loading') void SplashScreen.hideAsync();
  }, [loadStatus]);

  return (
    <GestureHandlerRootView>
      <PressGuardRoot>
        {loadStatus === 'loaded' && <RootStack />}
        {loadStatus === 'failed' && (
          <AppTheme setting="system">
            <LoadFailedScreen />
          </AppTheme>
        )}
      </PressGuardRoot>
    </GestureHandlerRootView>
  );
}

function RootStack(): ReactElement {
  const { theme } = useValue('settings');
  useOpenSessionOnLaunch();
  useScreenBreadcrumbs();
  return (
    <AppTheme setting={theme}>
      <Stack
        // From iOS 26 a drag anywhere goes back by default, also one that misses a slider's thumb.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        screenLayout={({ children }) => <RouteLayout>{children}</RouteLayout>}
      />
      <AdOverlay />
    </AppTheme>
  );
}
