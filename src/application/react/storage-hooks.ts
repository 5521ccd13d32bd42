import { useCallback, useSyncExternalStore } from 'react';

import type { Session } from '../../domain/session/session';
import type { Observable } from '../../primitives/observable';
import type { TableName, Tables, ValueName, Values } from '../storage/storage-schema';
import { useApplication } from './application-context';

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.get);
}

export function useValue<Name extends ValueName>(valueName: Name): Values[Name] {
  const { storage } = useApplication();
  const subscribe = useCallback(
    (listener: () => void) => storage.subscribeToValue(valueName, listener),
    [storage, valueName],
  );
  return useSyncExternalStore(subscribe, () => storage.getValue(valueName));
}

function useTableSnapshot<Snapshot>(tableName: TableName, getSnapshot: () => Snapshot): Snapshot {
  const { storage } = useApplication();
  const subscribe = useCallback(
    (listener: () => void) => storage.subscribeToTable(tableName, listener),
    [storage, tableName],
  );
  return useSyncExternalStore(subscribe, getSnapshot);
}

export function useRecords<Name extends Exclude<TableName, 'sessions'>>(
  tableName: Name,
): readonly Tables[Name][] {
  const { storage } = useApplication();
  return useTableSnapshot(tableName, () => storage.getRecords(tableName));
}

/** Returns undefined until the whole history has loaded. */
export function useSessions(): readonly Session[] | undefined {
  const { storage } = useApplication();
  const isLoaded = useObservable(storage.historyStatus) === 'loaded';
  return useTableSnapshot('sessions', () =>
    isLoaded ? storage.getRecords('sessions') : undefined,
  );
}
