export type Unsubscribe = () => void;

export function subscribeToAll(
  subscribeFunctions: ((listener: () => void) => Unsubscribe)[],
  listener: () => void,
): Unsubscribe {
  const subscriptions = subscribeFunctions.map((subscribe) => subscribe(listener));
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

export interface Emitter<Event> {
  subscribe: (listener: (event: Event) => void) => Unsubscribe;
  emit: (event: Event) => void;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (event) => {
      for (const listener of [...listeners]) listener(event);
    },
  };
}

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
