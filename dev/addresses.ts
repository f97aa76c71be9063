/** Firebase never reaches the cloud for a project whose id starts with "demo-". */
export const PROJECT_ID = 'demo-vialine';
export const REGION = 'asia-south1';
export const LOOPBACK = '127.0.0.1';
export const DEV_PORT = 8100;
export const TEST_PORT = 8200;

/** Every local service sits at a fixed distance from the app's port, so the app can find them. */
export const portsFrom = (app: number) => ({
  app,
  auth: app + 1,
  firestore: app + 2,
  functions: app + 3,
  tools: app + 4,
  hub: app + 5,
  logging: app + 6,
  firestoreSocket: app + 7,
  eventarc: app + 8,
  tasks: app + 9,
});

export type LocalPorts = ReturnType<typeof portsFrom>;
