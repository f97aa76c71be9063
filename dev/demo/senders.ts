import type { DemoPeople } from './people';

/** How each of the demo's clients works. */
export const sendersOf = ({ client, hospitalClient, labClient }: DemoPeople) => [
  {
    ...{
      user: client,
      prefix: 'LV-',
      lastNumber: 240_179,
      recent: { count: 110, hoursApart: 2.1 },
    },
    ...{ perDay: 9, minutesAway: 80, rejectsOneIn: 24 },
    reasons: ['Haemolysed', 'Insufficient sample', 'Clotted'],
  },
  {
    ...{
      user: hospitalClient,
      prefix: 'CH-',
      lastNumber: 77_412,
      recent: { count: 20, hoursApart: 6 },
    },
    ...{ perDay: 3, minutesAway: 30, rejectsOneIn: 40 },
    reasons: ['Clotted', 'Mislabelled'],
  },
  {
    ...{
      user: labClient,
      prefix: 'ND/27/',
      lastNumber: 1340,
      recent: { count: 12, hoursApart: 12 },
    },
    ...{ perDay: 1.5, minutesAway: 190, rejectsOneIn: 12 },
    reasons: ['Too old', 'Wrong temperature', 'Leaked or broken'],
  },
];

export type Sender = ReturnType<typeof sendersOf>[number];

/** The age of a sender's nth newest sample. */
export const hoursOld = (n: number, { hoursApart }: Sender['recent']) => 6 + n * hoursApart;
