import { getDevServer } from 'expo-router/build/getDevServer';

import { catchUpInBackground } from '@/adapters/background-catch-up';
import { phonePorts } from '@/adapters/phone-ports';
import { portsFrom } from '@/dev/addresses';
import { connectEmulators, emulatedSettings } from '@/dev/emulated';
import { start } from '@/start';

// The emulators run on the computer that served this bundle.
const { hostname, port } = new URL(getDevServer().url);
const local = portsFrom(Number(port));
const ports = phonePorts(emulatedSettings(hostname, local));
connectEmulators(ports.firebase, hostname, local);

catchUpInBackground(start(ports));
