import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useApplication } from '../../application/react/application-context';

/** For the root layout: a launch that lands on the last-used mode goes on to an unfinished session. */
export function useOpenSessionOnLaunch(): void {
  const { store } = useApplication();
  const pathname = usePathname();
  const isLaunchingRef = useRef(true);

  useEffect(() => {
    // The index route is still to redirect.
    if (!isLaunchingRef.current || pathname === '/') return;
    isLaunchingRef.current = false;
    const hasSession = Boolean(store.getValue('activeSession') ?? store.getValue('sessionResult'));
    if (hasSession && pathname === `/${store.getValue('lastMode')}`) router.push('/session');
  }, [pathname, store]);
}
