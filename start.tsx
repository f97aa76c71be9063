import '@expo/metro-runtime';
import './global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { AppContext } from '@/contexts/AppContext';
import type { Ports } from '@/services/ports';
import { createSessionKeeper, type SessionKeeper } from '@/services/session/keeper';

export function start(ports: Ports): SessionKeeper {
  const app = { ports, keeper: createSessionKeeper(ports) };
  const routes = require.context('./app');
  registerRootComponent(() => (
    <AppContext value={app}>
      <ExpoRoot context={routes} />
    </AppContext>
  ));
  return app.keeper;
}
