import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useApplication } from '../../application/react/hooks';
import { hasSessionOrSummary } from '../../application/session/session-summary';

/** For the root layout: opens an unfinished session when the initial route is the last-used mode. */
export function useOpenSessionOnLaunch(): void {
  const application = useApplication();
  const pathname = usePathname();
  const isLaunchingRef = useRef(true);

  useEffect(() => {
    // The index route has not redirected yet.
    if (!isLaunchingRef.current || pathname === '/') return;
    isLaunchingRef.current = false;
    if (pathname !== `/${application.storage.getValue('lastMode')}`) return;
    void hasSessionOrSummary(application).then((hasSession) => {
      if (hasSession) router.navigate('/session');
    });
  }, [application, pathname]);
}
