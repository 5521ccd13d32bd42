import { Component, type ReactElement, type ReactNode } from 'react';

import { useApplication } from '../../application/react/application-context';
import { Button } from '../../ui/inputs/button';
import { goBack } from '../navigation/go-back';
import { CrashScreen } from './crash-screen';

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
            <Button label="Go back" onPress={goBack} />
            <Button
              label="Try again"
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
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const { errorReporter } = useApplication();
  return (
    <ErrorBoundary onError={(error) => errorReporter.reportError('screen', error)}>
      {children}
    </ErrorBoundary>
  );
}
