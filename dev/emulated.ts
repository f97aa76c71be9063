import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { Settings } from '@/config/settings';
import type { Ports } from '@/services/session/ports';

import { PROJECT_ID, REGION, type LocalPorts } from './addresses';

export const emulatedSettings = (host: string, ports: LocalPorts): Settings => ({
  firebase: { apiKey: 'demo-key', appId: 'demo-app', projectId: PROJECT_ID, region: REGION },
  mediaUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/${REGION}/media`,
  feedUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/${REGION}/feed`,
  updateUrls: { android: undefined, ios: undefined },
  lab: {
    name: 'Demo Pathology Laboratory',
    phone: '+91 80 5550 0100',
    email: 'support@lab.example',
  },
});

export function connectEmulators(firebase: Ports['firebase'], host: string, ports: LocalPorts) {
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}
