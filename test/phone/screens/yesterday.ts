import { messageSchema, NO_FILE } from '@/lib/chat/message';
import { threadSchema } from '@/lib/chat/thread';
import { accountSchema } from '@/lib/people/account';
import { savedStore } from '@/services/live/saved-store';
import { savedMenu } from '@/services/menu/saved-menu';
import { MORNING, moved, newSample } from '@/test/support/sample';

const person = (role, displayName) => ({
  id: role,
  role,
  displayName,
  clientAccountId: role === 'client' ? 'a1' : null,
  email: `${role}@some-lab.test`,
  pushToken: null,
  notifyPrefs: { received: true, reportReady: true, rejected: true, onHold: true },
  disabled: false,
});

export const PEOPLE = {
  client: person('client', 'Asha Nair'),
  agent: person('agent', 'Dev Kapoor'),
  admin: person('admin', 'Leela Menon'),
};

const QUESTION = 'Is fasting needed?';
const NONE_UNREAD = { count: 0, firstAt: null };

const STORES = {
  samples: [
    newSample(),
    moved(newSample({ id: 's2', code: 'LV-13', patientName: 'Omar Ali' }), 'receive', MORNING + 1),
  ],
  accounts: [
    accountSchema.parse({
      id: 'a1',
      name: 'Lakeview',
      type: 'hospital',
      maxDiscountPct: 10,
      active: true,
      createdAt: MORNING,
    }),
  ],
  threads: [
    threadSchema.parse({
      id: 'a1',
      clientAccountId: 'a1',
      preview: QUESTION,
      lastSenderId: 'client',
      lastAt: MORNING,
      unread: { client: NONE_UNREAD, support: NONE_UNREAD },
      askedAt: MORNING,
      awaitingRead: false,
      awaitingReply: true,
      updatedAt: MORNING,
    }),
  ],
  'messages/a1': [
    messageSchema.parse({
      ...NO_FILE,
      id: 'm1',
      clientAccountId: 'a1',
      senderId: 'client',
      side: 'client',
      body: QUESTION,
      sampleId: 's1',
      sampleCode: 'LV-12',
      sentAt: MORNING,
      readAt: MORNING,
      removed: null,
      updatedAt: MORNING,
    }),
  ],
};

const MENU = [
  {
    code: 'TSH',
    name: 'Thyroid Stimulating Hormone',
    aliases: [],
    sampleType: 'Serum',
    turnaroundHours: 6,
    mrp: 350,
    active: true,
  },
];

export async function fillMirror(mirror) {
  for (const [name, rows] of Object.entries(STORES)) {
    await savedStore(mirror, { name, keep: 1 }).write({
      rows,
      unchecked: [],
      extents: [],
      counts: [],
      cursors: { changes: MORNING, removals: MORNING },
    });
  }
  await savedMenu(mirror).save(MENU, { revision: 1 });
}
