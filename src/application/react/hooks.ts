import isEqual from 'fast-deep-equal/es6';
import { createContext, use, useCallback, useRef, useSyncExternalStore } from 'react';

import type { Session } from '../../domain/session/session';
import { subscribeToAll, type Observable } from '../../primitives/observable';
import type { Application } from '../create-application';
import type { TableName, Tables, ValueName, Values } from '../storage/storage-schema';

export const ApplicationContext = createContext<Application | undefined>(undefined);

/** Also renders the caller again when the locale changes, so that a screen's text follows it. */
export function useApplication(): Application {
  const application = use(ApplicationContext);
  if (!application) throw new Error('useApplication was called outside ApplicationContext');
  useObservable(application.localeKey);
  return application;
}

/** For a route or a layout that makes text and calls no other hook of this directory. */
export function useLocaleUpdates(): void {
  useApplication();
}

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.get);
}

/**
 * Calls `selectValue` after every storage change, session update and app state change, and renders
 * the caller only when the result is not deeply equal to the previous one. React calls it several
 * times in one render, so the result must not change with every millisecond of `nowMs`.
 */
export function useSelector<Value>(
  selectValue: (application: Application, nowMs: number) => Value,
): Value {
  const application = useApplication();
  const { storage, sessionController, isForeground, services } = application;
  const selection = useRef<{ value: Value }>(undefined);
  const subscribe = useCallback(
    (listener: () => void) =>
      subscribeToAll(
        [
          storage.subscribe,
          sessionController.subscribeToUpdates,
          sessionController.audibleSession.subscribe,
          isForeground.subscribe,
        ],
        listener,
      ),
    [storage, sessionController, isForeground],
  );
  return useSyncExternalStore(subscribe, () => {
    const value = selectValue(application, services.clock.getNowMs());
    if (!selection.current || !isEqual(selection.current.value, value)) {
      selection.current = { value };
    }
    return selection.current.value;
  });
}

export function useValue<Name extends ValueName>(valueName: Name): Values[Name] {
  return useSelector(({ storage }) => storage.getValue(valueName));
}

export function useRecords<Name extends Exclude<TableName, 'sessions'>>(
  tableName: Name,
): readonly Tables[Name][] {
  return useSelector(({ storage }) => storage.getRecords(tableName));
}

/** Returns undefined until the whole history has loaded. */
export function useSessions(): readonly Session[] | undefined {
  return useSelector(({ storage }) =>
    storage.historyStatus.get() === 'loaded' ? storage.getRecords('sessions') : undefined,
  );
}
