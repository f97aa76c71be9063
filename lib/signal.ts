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

/** The values of several signals. The list keeps its identity until one of them changes. */
export function combineSignals<T>(signals: Signal<T>[]): Signal<T[]> {
  let values: T[] = [];
  return {
    get() {
      const next = signals.map(signal => signal.get());
      if (next.some((value, index) => value !== values[index])) values = next;
      return values;
    },
    subscribe(listener) {
      const stops = signals.map((signal, index) =>
        signal.subscribe(() => signal.get() !== values[index] && listener())
      );
      return () => stops.forEach(stop => stop());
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
