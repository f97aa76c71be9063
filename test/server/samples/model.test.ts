import fc from 'fast-check';

import { addSample } from '@/dev/lab/samples';
import { actorOf } from '@/functions/core/actor';
import { db } from '@/functions/core/firestore';
import { fileRef, storeFile } from '@/functions/media/files';
import { reportOperations } from '@/functions/reports/operations';
import { criticalOperations } from '@/functions/samples/criticals';
import { sampleOperations } from '@/functions/samples/operations';
import { MIME } from '@/lib/media/file-types';
import { freshLab } from '@/test/support/lab';
import { reportText, textPdf } from '@/test/support/pdfs';
import { faultsOf, MENU, play, SEED, sequences } from '@/test/support/sample-model';
import { entryFor, eventsOf, storedSample } from '@/test/support/tracking';

const OPERATIONS = { ...sampleOperations, ...reportOperations, ...criticalOperations };
const BY_CLIENT = ['ask', 'takeBackRequest', 'resolve'];

let lab;
beforeAll(async () => {
  lab = await freshLab();
});

const SEQUENCES = fc.sample(sequences(36), { seed: SEED, numRuns: 6 });

test.each(SEQUENCES.map((steps, n) => [n + 1, steps]))(
  'sequence %i of two agents and a client, with stale views and repeats',
  async (number, steps) => {
    const code = `MODEL-${number}`;
    const first = await addSample({
      clientAccountId: lab.lakeview.id,
      code,
      testCodes: MENU.slice(0, 3),
    });
    /** Each publication's upload, which its repeat sends again. */
    const uploads = new Map();

    async function run({ name, agent, input }) {
      const actor = actorOf(BY_CLIENT.includes(name) ? lab.client : [lab.agent, lab.admin][agent]);
      const { requestId, testCodes } = input;
      if (name === 'redraw') {
        const entry = entryFor(lab.lakeview, `R${requestId.slice(-12)}`, {
          testCodes,
          replacesId: first.id,
        });
        return sampleOperations.register.run(actor, { requestId, samples: [entry] });
      }
      if (name === 'publish' && !uploads.has(requestId)) {
        const pdf = await textPdf(`${reportText(code)}\nChecked${'.'.repeat(uploads.size)}`);
        uploads.set(requestId, await storeFile('report', actor.id, pdf, MIME.pdf));
      }
      return OPERATIONS[name].run(actor, { ...input, path: uploads.get(requestId) });
    }

    async function openToClient() {
      const files = uploads.size > 0 ? await db.getAll(...[...uploads.values()].map(fileRef)) : [];
      return files
        .filter(it => it.get('clientAccountId') === lab.lakeview.id)
        .map(it => it.get('path'));
    }

    const last = await play(await storedSample(first.id), steps, async call => {
      await run(call);
      const [sample, open] = await Promise.all([storedSample(first.id), openToClient()]);
      expect(open).toEqual(sample.parts.filter(it => !it.withdrawnReason).map(it => it.plainPath));
      return sample;
    });

    expect(await storedSample(first.id)).toEqual(last);
    expect(await eventsOf(last)).toHaveLength(last.timeline.length);
    const followOns = await Promise.all(last.followOnIds.map(storedSample));
    expect(followOns.flatMap(faultsOf)).toEqual([]);
    const made = await db.collection('samples').where('followsId', '==', first.id).get();
    expect(made.size).toBe(followOns.length);
  }
);
