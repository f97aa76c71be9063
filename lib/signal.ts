/** A value that can be watched. It fits React's `useSyncExternalStore`. */
export interface Signal<T> {
  get(): T;
  subscribe(listener: () => void): () => void;
}

export function createEmitter<Args extends unknown[] = []>() {
  const listeners = new Set<(...args: Args) => void>();
  return {
    emit: (...args: Args) => [...listeners].forEach(listener => listener(...args)),
    subscribe(listener: (...args: Args) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createSignal<T>(value: T): Signal<T> & { set(next: T): void } {
  const { emit, subscribe } = createEmitter();
  return {
    subscribe,
    get: () => value,
    set(next) {
      if (next === value) return;
      value = next;
      emit();
    },
  };
}
