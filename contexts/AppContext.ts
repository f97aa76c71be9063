import { createContext, use, useSyncExternalStore } from 'react';

import type { Ports } from '@/services/ports';
import type { SessionKeeper } from '@/services/session/keeper';
import type { Session } from '@/services/session/session';

export const AppContext = createContext<{ ports: Ports; keeper: SessionKeeper } | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useApp() {
  const app = use(AppContext);
  if (!app) throw new Error('The app must be rendered by start().');
  return app;
}

export const usePorts = () => useApp().ports;

export function useSessionState() {
  const { state } = useApp().keeper;
  return useSyncExternalStore(state.subscribe, state.get);
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('This screen must be behind a sign-in guard.');
  return session;
}
