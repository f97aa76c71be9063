import { LOOPBACK, portsFrom, PROJECT_ID, type LocalPorts } from '@/dev/addresses';

export const localPorts = (usual: number): LocalPorts =>
  portsFrom(Number(process.env.VIALINE_PORT) || usual);

/** What points a process at these emulators and at nothing else. */
export const emulatorEnv = (ports: LocalPorts, host = LOOPBACK) => ({
  VIALINE_PORT: String(ports.app),
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
  // Without these two, Google's libraries look for a cloud metadata server.
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${LOOPBACK}:${ports.tools}`,
  // Without this, function discovery briefly listens on every interface.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
});

/** Points this process there, and those that it starts. */
export function pointAtEmulators(ports: LocalPorts, host = LOOPBACK) {
  Object.assign(process.env, emulatorEnv(ports, host));
}
