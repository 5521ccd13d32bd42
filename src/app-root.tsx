import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Application } from './application/create-application';
import { ApplicationContext } from './application/react/hooks';

// Fast Refresh needs `require.context` and `registerRootComponent` in separate modules.
const routes = require.context('./app');

export function AppRoot({ application }: { application: Application }): ReactElement {
  return (
    <ApplicationContext value={application}>
      <ExpoRoot context={routes} />
    </ApplicationContext>
  );
}
