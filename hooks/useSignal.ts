import { useSyncExternalStore } from 'react';

import type { Signal } from '@/lib/signal';

export const useSignal = <T>(signal: Signal<T>): T =>
  useSyncExternalStore(signal.subscribe, signal.get);
