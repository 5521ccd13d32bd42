import { useEffect, useState } from 'react';

import { useApplication } from '../../application/react/application-context';
import { useObservable } from '../../application/react/storage-hooks';

interface LocalizedPrice {
  price: string | undefined;
  hasFailed: boolean;
}

/** Loads again at each return to the app, since the user may have left to connect or to sign in. */
export function useLocalizedPrice(): LocalizedPrice {
  const application = useApplication();
  const { billing, device } = application.services;
  const isForeground = useObservable(application.isForeground);
  const [price, setPrice] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isForeground) return;
    billing.getLocalizedPrice().then(setPrice, (error: unknown) => {
      device.logError('billing', error);
      setHasFailed(true);
    });
  }, [billing, device, isForeground]);

  return { price, hasFailed: hasFailed && price === undefined };
}
