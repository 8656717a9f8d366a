export type ReadonlyObservable<Value> = {
  get(): Value;
  subscribe(listener: () => void): () => void;
};

type Observable<Value> = ReadonlyObservable<Value> & {
  set(value: Value): void;
};

/** Holds an immutable value in the form that `useSyncExternalStore` reads. */
export function createObservable<Value>(
  initialValue: Value,
): Observable<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
