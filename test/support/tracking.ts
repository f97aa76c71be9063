import { db } from '@/functions/core/firestore';
import { reportCalls } from '@/lib/reports/contract';
import { sampleCalls } from '@/lib/samples/contract';
import { sampleSchema } from '@/lib/samples/sample';
import { readStored } from '@/lib/stored';
import { newMediaPath } from '@/services/media/uploads';
import { draftReport } from '@/services/reports/publish';
import { mediaOf } from '@/services/session/session';

export const request = fields => ({ requestId: crypto.randomUUID(), ...fields });

export const entryFor = (account, code, fields = {}) => ({
  clientAccountId: account.id,
  code,
  patientName: 'Mira Rao',
  testCodes: ['LIP', 'A1C'],
  collectedAt: Date.now() - 60_000,
  ...fields,
});

export const storedSample = async id =>
  readStored(sampleSchema, await db.doc(`samples/${id}`).get());

const rows = async query => (await query.get()).docs.map(it => it.data());
export const eventsOf = ({ id }) => rows(db.collection(`samples/${id}/events`).orderBy('at'));
export const notificationsFor = async ({ id }) =>
  (await rows(db.collection('notifications').where('userId', '==', id))).sort(
    (a, b) => a.createdAt - b.createdAt
  );

/** An agent's work, done through the functions as the app does it. */
export const deskOf = ({ call, session }) => ({
  register: (...samples) => call(sampleCalls.register, request({ samples })),

  move: (move, samples, fields = {}) =>
    call(
      sampleCalls.move,
      request({
        move,
        samples: [samples].flat().map(({ id, status }) => ({ id, seen: status })),
        ...fields,
      })
    ),

  /** A PDF on the phone, as the picker gives it. */
  save: async (name, pdf) => ({
    name,
    mime: 'application/pdf',
    size: pdf.length,
    uri: await session.ports.device.files.write(name, pdf),
  }),

  /** What the Publish screen starts once a PDF is picked. */
  pick(pdf) {
    const path = newMediaPath(session, 'report');
    const sending = this.upload(pdf, path);
    return draftReport(session, { path, firstTry: sending.then(Boolean), sent: () => sending });
  },

  async upload(pdf, path = newMediaPath(session, 'report')) {
    await mediaOf(session).put(path, pdf, 'application/pdf');
    return path;
  },

  async publish(sample, pdf, fields = {}) {
    const path = typeof pdf === 'string' ? pdf : await this.upload(pdf);
    const seenVersion = sample.parts?.at(-1)?.version ?? 0;
    return call(reportCalls.publish, {
      sampleId: sample.id,
      path,
      seenVersion,
      ...fields,
    });
  },
});
