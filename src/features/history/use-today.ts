import { useCallback, useSyncExternalStore } from 'react';

import { getToday, subscribeToToday } from '../../application/history/today';
import { useApplication } from '../../application/react/application-context';
import type { DayIndex } from '../../domain/history/local-day';

export function useToday(): DayIndex {
  const application = useApplication();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToToday(application, listener),
    [application],
  );
  return useSyncExternalStore(subscribe, () => getToday(application));
}
