import '@expo/metro-runtime';
import './global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { AppContext } from '@/contexts/AppContext';
import { loadAppFonts } from '@/hooks/useAppFonts';
import { createSessionManager, type SessionManager } from '@/services/app/session-manager';
import type { Ports } from '@/services/session/ports';

export function start(ports: Ports): SessionManager {
  loadAppFonts();
  const app = { ports, sessions: createSessionManager(ports) };
  const routes = require.context('./app');
  registerRootComponent(() => (
    <AppContext value={app}>
      <ExpoRoot context={routes} />
    </AppContext>
  ));
  return app.sessions;
}
