/** A value that the operating system changes. */
export interface Observable<Value> {
  getValue(): Value;
  /** Calls `listener` on each change. Returns the unsubscribe function. */
  subscribe(listener: (value: Value) => void): () => void;
}

export interface WritableObservable<Value> extends Observable<Value> {
  setValue(value: Value): void;
}

export function createObservable<Value>(initialValue: Value): WritableObservable<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value === currentValue) return;
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
