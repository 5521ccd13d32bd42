import { registerRootComponent } from 'expo';

import { AppRoot } from './app-root';
import { createApplication } from './application/create-application';
import type { Services } from './services/services';

/** The composition root. Every entry point calls it with its own services. */
export function registerApp(services: Services): void {
  const application = createApplication(services);
  registerRootComponent(() => <AppRoot application={application} />);
}
