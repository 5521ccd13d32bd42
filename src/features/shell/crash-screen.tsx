import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '../../ui/layout/empty-state';
import { Screen } from '../../ui/layout/screen';

export function CrashScreen({ footer }: { footer: ReactNode }): ReactElement {
  return (
    <Screen footer={footer}>
      <EmptyState
        icon="alert"
        title="This screen stopped working"
        message="Your history is safe, and a running timer goes on."
      />
    </Screen>
  );
}
