import { createContext, use, useSyncExternalStore } from 'react';

import type { SessionManager } from '@/services/app/session-manager';
import type { Ports } from '@/services/session/ports';
import type { Session } from '@/services/session/session';

export const AppContext = createContext<{ ports: Ports; sessions: SessionManager } | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useApp() {
  const app = use(AppContext);
  if (!app) throw new Error('The app must be rendered by start().');
  return app;
}

export const usePorts = () => useApp().ports;

export function useSessionState() {
  const { state } = useApp().sessions;
  return useSyncExternalStore(state.subscribe, state.get);
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('This screen must be behind a sign-in guard.');
  return session;
}
