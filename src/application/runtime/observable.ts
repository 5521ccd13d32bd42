import { createEmitter, type Unsubscribe } from './emitter';

/** State that is not stored, such as a load status. Screens read it with `useObservable`. */
export interface Observable<Value> {
  get: () => Value;
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface WritableObservable<Value> extends Observable<Value> {
  set: (value: Value) => void;
}

export function createObservable<Value>(initialValue: Value): WritableObservable<Value> {
  const changes = createEmitter();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    subscribe: changes.subscribe,
    set: (value) => {
      if (value === currentValue) return;
      currentValue = value;
      changes.emit();
    },
  };
}
