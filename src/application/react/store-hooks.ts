import { useCallback, useSyncExternalStore } from 'react';

import type { Session } from '../../domain/session/session';
import type { Observable } from '../runtime/observable';
import type { TableName, Tables, ValueName, Values } from '../store/store-schema';
import { useApplication } from './application-context';

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.get);
}

export function useValue<Name extends ValueName>(valueName: Name): Values[Name] {
  const { store } = useApplication();
  const subscribe = useCallback(
    (listener: () => void) => store.subscribeToValue(valueName, listener),
    [store, valueName],
  );
  return useSyncExternalStore(subscribe, () => store.getValue(valueName));
}

function useTableSnapshot<Snapshot>(tableName: TableName, getSnapshot: () => Snapshot): Snapshot {
  const { store } = useApplication();
  const subscribe = useCallback(
    (listener: () => void) => store.subscribeToTable(tableName, listener),
    [store, tableName],
  );
  return useSyncExternalStore(subscribe, getSnapshot);
}

export function useRecords<Name extends Exclude<TableName, 'sessions'>>(
  tableName: Name,
): readonly Tables[Name][] {
  const { store } = useApplication();
  return useTableSnapshot(tableName, () => store.getRecords(tableName));
}

/** Returns undefined until the whole history has loaded. */
export function useSessions(): readonly Session[] | undefined {
  const { store } = useApplication();
  const isLoaded = useObservable(store.historyStatus) === 'loaded';
  return useTableSnapshot('sessions', () => (isLoaded ? store.getRecords('sessions') : undefined));
}
