import { Redirect, router, SplashScreen, Stack, usePathname } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { getScreenBreadcrumb } from '../../application/analytics/breadcrumbs';
import { useApplication, useObservable, useValue } from '../../application/react/hooks';
import { hasSessionOrSummary } from '../../application/session/session-summary';
import { PressGuardRoot } from '../../ui/inputs/press-guard';
import { AdOverlay } from '../ads/ad-overlay';
import { LoadFailedScreen } from '../storage/load-errors';
import { AppTheme } from './app-theme';
import { RouteLayout } from './route-layout';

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
  useOpenPressedReminder();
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

export function LastModeRedirect(): ReactElement {
  const lastMode = useValue('lastMode');
  return <Redirect href={`/${lastMode}`} />;
}

/** Opens an unfinished session when the initial route is the last-used mode, and no reminder was tapped. */
function useOpenSessionOnLaunch(): void {
  const application = useApplication();
  const pathname = usePathname();
  const isLaunchingRef = useRef(true);

  useEffect(() => {
    // The index route has not redirected yet.
    if (!isLaunchingRef.current || pathname === '/') return;
    isLaunchingRef.current = false;
    if (application.pressedReminderMode.get()) return;
    if (pathname !== `/${application.storage.getValue('lastMode')}`) return;
    void hasSessionOrSummary(application).then((hasSession) => {
      if (hasSession) router.navigate('/session');
    });
  }, [application, pathname]);
}

function useOpenPressedReminder(): void {
  const { pressedReminderMode } = useApplication();
  const mode = useObservable(pressedReminderMode);
  const hasRedirected = usePathname() !== '/';

  useEffect(() => {
    if (!mode || !hasRedirected) return;
    pressedReminderMode.set(undefined);
    // From a screen above the tabs, `navigate` would push a second copy of the tabs.
    if (router.canDismiss()) router.dismissTo(`/${mode}`);
    else router.navigate(`/${mode}`);
  }, [pressedReminderMode, mode, hasRedirected]);
}

function useScreenBreadcrumbs(): void {
  const { breadcrumbs } = useApplication();
  const pathname = usePathname();

  useEffect(() => {
    // The index route only redirects.
    if (pathname !== '/') breadcrumbs.addBreadcrumb(getScreenBreadcrumb(pathname));
  }, [breadcrumbs, pathname]);
}
