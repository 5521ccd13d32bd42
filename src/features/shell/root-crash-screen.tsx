import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useApplication } from '../../application/react/application-context';
import { Button } from '../../ui/inputs/button';
import { AppTheme } from './app-theme';
import { CrashScreen } from './crash-screen';

/** Replaces a root layout that threw outside a route. No navigator is mounted until `retry`. */
export function RootCrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { adPlayer, errorReporter } = useApplication();

  useEffect(() => errorReporter.reportError('screen', error), [errorReporter, error]);

  function remountLayout(): Promise<void> {
    // The root layout renders the ad, which would throw again if it was the cause.
    adPlayer.visibleAd.get()?.closeAd();
    return retry();
  }

  return (
    <AppTheme setting="system">
      <CrashScreen footer={<Button label="Try again" onPress={remountLayout} />} />
    </AppTheme>
  );
}
