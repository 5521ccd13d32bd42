import { useIsFocused, type ErrorBoundaryProps } from 'expo-router';
import { Component, useEffect, type ReactElement, type ReactNode } from 'react';

import { useApplication } from '../../application/react/hooks';
import { i18n } from '../../i18n/i18n';
import { Button } from '../../ui/inputs/button';
import { PressGuardScope } from '../../ui/inputs/press-guard';
import { EmptyState } from '../../ui/layout/empty-state';
import { Screen } from '../../ui/layout/screen';
import { goBack } from '../navigation/stack-screen';
import { AppTheme } from './app-theme';

function CrashScreen({ footer }: { footer: ReactNode }): ReactElement {
  return (
    <Screen footer={footer}>
      <EmptyState
        icon="alert"
        title={i18n.t('This screen stopped working')}
        message={i18n.t('Your history is safe, and a running timer goes on.')}
      />
    </Screen>
  );
}

interface BoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface BoundaryState {
  hasCrashed: boolean;
}

class ErrorBoundary extends Component<BoundaryProps, BoundaryState> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <CrashScreen
        footer={
          <>
            <Button label={i18n.t('Go back')} onPress={goBack} />
            <Button
              label={i18n.t('Try again')}
              variant="plain"
              onPress={() => this.setState({ hasCrashed: false })}
            />
          </>
        }
      />
    );
  }
}

/** Wraps each route, so that the navigator stays mounted after a crash and can still go back. */
export function RouteLayout({ children }: { children: ReactNode }): ReactElement {
  const { errorReporter } = useApplication();
  return (
    // A covered route stays mounted, so its controls reappear when it gains focus.
    <PressGuardScope resetKey={useIsFocused()}>
      <ErrorBoundary onError={(error) => errorReporter.reportError('screen', error)}>
        {children}
      </ErrorBoundary>
    </PressGuardScope>
  );
}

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
      <CrashScreen footer={<Button label={i18n.t('Try again')} onPress={remountLayout} />} />
    </AppTheme>
  );
}
