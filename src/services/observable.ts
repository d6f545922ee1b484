/** A value for `useSyncExternalStore`, for what changes too often to go through Redux. */
export type Observable<T> = {
  get(): T;
  subscribe(listener: () => void): () => void;
};

export function createObservable<T>(initial: T): Observable<T> & { set(next: T): void } {
  const listeners = new Set<() => void>();
  let value = initial;
  return {
    get: () => value,
    set(next) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
