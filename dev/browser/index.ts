import './text-size';

import { browserLocalPersistence } from 'firebase/auth';

import { openFirebase } from '@/adapters/firebase';
import { phoneNetwork } from '@/adapters/phone-network';
import { portsFrom } from '@/dev/addresses';
import { connectEmulators, emulatedSettings } from '@/dev/emulated';
import { LOGINS, PASSWORD } from '@/dev/logins';
import { webPorts } from '@/dev/web-ports';
import { start } from '@/start';

import { browserCallAudio, ringBrowser } from './call-audio';
import { createBrowserDevice } from './device';
import { storageOf } from './storage';
import { createBrowserTray } from './tray';

const { hostname, port } = window.location;
const local = portsFrom(Number(port));
const settings = emulatedSettings(hostname, local);
// On the side-by-side page, each phone is a frame named for its test login.
const phoneName = window.name || 'phone';

const sessions = start({
  ...webPorts(settings),
  updateUrl: window.location.origin,
  firebase: connectEmulators(
    openFirebase(settings.firebase, browserLocalPersistence, phoneName),
    hostname,
    local
  ),
  storage: storageOf(phoneName),
  network: phoneNetwork,
  device: createBrowserDevice(phoneName, `http://${hostname}:${local.tools}`),
  tray: createBrowserTray(),
  callAudio: browserCallAudio,
  ring: ringBrowser,
});

const email = (LOGINS as Record<string, string>)[phoneName];
sessions.restored.then(() => {
  if (email && !sessions.state.get().session) return sessions.signIn({ email, password: PASSWORD });
});
