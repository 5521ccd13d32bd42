import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useApplication } from '../../application/react/application-context';
import { hasSessionOrSummary } from '../../application/session/session-summary';

/** For the root layout: a launch that lands on the last-used mode goes on to an unfinished session. */
export function useOpenSessionOnLaunch(): void {
  const application = useApplication();
  const pathname = usePathname();
  const isLaunchingRef = useRef(true);

  useEffect(() => {
    // The index route is still to redirect.
    if (!isLaunchingRef.current || pathname === '/') return;
    isLaunchingRef.current = false;
    if (pathname !== `/${application.store.getValue('lastMode')}`) return;
    void hasSessionOrSummary(application).then((hasSession) => {
      if (hasSession) router.navigate('/session');
    });
  }, [application, pathname]);
}
