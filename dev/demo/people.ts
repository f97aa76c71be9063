import { addAccount, addClient, addUser } from '@/dev/lab/people';
import { LOGINS } from '@/dev/logins';

export async function seedPeople() {
  const [lakeview, hospital, northside] = await Promise.all([
    addAccount({ phone: '+919876500101' }),
    addAccount({
      name: 'City Hospital',
      type: 'hospital',
      maxDiscountPct: 25,
      phone: '+918025550102',
    }),
    addAccount({ name: 'Northside Diagnostics', type: 'referring_lab', maxDiscountPct: 30 }),
  ]);
  const [client, colleague, hospitalClient, labClient, agent, admin] = await Promise.all([
    addClient(lakeview, { email: LOGINS.client, displayName: 'Priya Sharma' }),
    addClient(lakeview, { email: LOGINS.colleague, displayName: 'Imran Khan' }),
    addClient(hospital, { email: LOGINS.hospital, displayName: 'Leela Thomas' }),
    addClient(northside, { email: LOGINS.referringLab, displayName: 'Vikram Sethi' }),
    addUser('agent', { email: LOGINS.agent, displayName: 'Anita Desai' }),
    addUser('admin', { email: LOGINS.admin, displayName: 'Rohan Kulkarni' }),
  ]);
  return {
    lakeview,
    hospital,
    northside,
    client,
    colleague,
    hospitalClient,
    labClient,
    agent,
    admin,
  };
}

export type DemoPeople = Awaited<ReturnType<typeof seedPeople>>;
