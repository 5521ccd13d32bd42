import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { getScreenBreadcrumb } from '../../application/analytics/breadcrumbs';
import { useApplication } from '../../application/react/hooks';

/** For the root layout. */
export function useScreenBreadcrumbs(): void {
  const { breadcrumbs } = useApplication();
  const pathname = usePathname();

  useEffect(() => {
    // The index route only redirects.
    if (pathname !== '/') breadcrumbs.addBreadcrumb(getScreenBreadcrumb(pathname));
  }, [breadcrumbs, pathname]);
}
