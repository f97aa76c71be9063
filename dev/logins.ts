/** Every user that the emulators are seeded with has this password. */
export const PASSWORD = 'vialine-demo';

export const LOGINS = {
  client: 'client@lakeview.example',
  colleague: 'frontdesk@lakeview.example',
  hospital: 'client@cityhospital.example',
  referringLab: 'client@northside.example',
  agent: 'agent@lab.example',
  admin: 'admin@lab.example',
};
