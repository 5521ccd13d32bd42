import { Component, type ReactElement, type ReactNode } from 'react';

import { useApplication } from '../../application/react/application-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { goBack } from '../navigation/go-back';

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
      <Screen
        footer={
          <>
            <Button label="Go back" onPress={goBack} />
            <Button
              label="Try again"
              variant="plain"
              onPress={() => this.setState({ hasCrashed: false })}
            />
          </>
        }
      >
        <EmptyState
          icon="alert"
          title="This screen stopped working"
          message="Your history is safe, and a running timer goes on."
        />
      </Screen>
    );
  }
}

/** Wraps each route, so that the navigator outlives a crash and can still lead away from it. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const { errorReporter } = useApplication();
  return (
    <ErrorBoundary onError={(error) => errorReporter.reportError('screen', error)}>
      {children}
    </ErrorBoundary>
  );
}
