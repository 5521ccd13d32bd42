import { createContext, use } from 'react';

import type { Application } from '../create-application';

export const ApplicationContext = createContext<Application | undefined>(undefined);

export function useApplication(): Application {
  const application = use(ApplicationContext);
  if (!application) throw new Error('useApplication was called outside ApplicationContext');
  return application;
}
