import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { PressGuardScope } from '../../ui/inputs/press-guard';
import { ScreenErrorBoundary } from './error-boundaries';

/** Wraps each route. A covered route stays mounted, so its controls reappear when it gains focus. */
export function RouteLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <PressGuardScope resetKey={useIsFocused()}>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </PressGuardScope>
  );
}
