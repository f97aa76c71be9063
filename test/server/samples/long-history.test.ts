import { addSample } from '@/dev/lab/samples';
import { actorOf } from '@/functions/core/actor';
import { withIncrements } from '@/functions/core/counters';
import { db } from '@/functions/core/firestore';
import { storeFile } from '@/functions/media/files';
import { reportOperations } from '@/functions/reports/operations';
import { sampleOperations } from '@/functions/samples/operations';
import { writeChange } from '@/functions/samples/records';
import { detailsOf } from '@/lib/desk/registration-form';
import { DEFAULT_LAB_SETTINGS } from '@/lib/laboratory/settings';
import { MIME } from '@/lib/media/file-types';
import { applyChange } from '@/lib/samples/change';
import { freshLab } from '@/test/support/lab';
import { reportText, textPdf } from '@/test/support/pdfs';
import { entryFor, request, storedSample } from '@/test/support/tracking';

let lab;
beforeAll(async () => {
  lab = await freshLab();
});

const operations = { ...sampleOperations, ...reportOperations };
const run = (name, input) => operations[name].run(actorOf(lab.agent), input);
const sampleThat = (...steps) => addSample({ clientAccountId: lab.lakeview.id, steps });

/** Pushes everything so far out of the copy of recent events on the sample. */
async function addLaterEvents(id) {
  let sample = await storedSample(id);
  const changes = [];
  for (let n = 0; n < 100; n++) {
    const act = { id: `later-${n}`, actorId: lab.client.id, at: Date.now() };
    const [changed] = applyChange(
      sample,
      { set: {}, event: { kind: 'download' } },
      act,
      DEFAULT_LAB_SETTINGS
    );
    changes.push(changed);
    ({ sample } = changed);
  }
  await db.runTransaction(tx =>
    withIncrements(tx, async () => changes.forEach(it => writeChange(tx, it)))
  );
  expect(sample.timeline.filter(it => it.kind !== 'download')).toEqual([]);
}

describe('after 100 later events', () => {
  test('a repeated hold does not undo its release', async () => {
    const { id } = await sampleThat();
    const hold = request({ move: 'hold', reason: 'Unpaid', samples: [{ id, seen: 'collected' }] });
    await run('move', hold);
    await run('move', request({ move: 'release', samples: [{ id, seen: 'on_hold' }] }));
    await addLaterEvents(id);
    expect(await run('move', hold)).toEqual([null]);
    expect((await storedSample(id)).status).toBe('collected');
  });

  test('a repeated registration and a repeated report get their first answers', async () => {
    const registration = request({ samples: [entryFor(lab.lakeview, 'OLD-1')] });
    const [{ sampleId }] = await run('register', registration);
    await run('receiveByCode', request({ codes: ['OLD-1'] }));
    const path = await storeFile(
      'report',
      lab.agent.id,
      await textPdf(reportText('OLD-1')),
      MIME.pdf
    );
    const publication = { sampleId, path, seenVersion: 0 };
    await run('publish', publication);
    await addLaterEvents(sampleId);
    expect(await run('register', registration)).toEqual([{ outcome: 'registered', sampleId }]);
    expect(await run('publish', publication)).toEqual({ doubt: null });
  });

  test('an unseen correction still stands, and a reminder is still too soon', async () => {
    const sample = await sampleThat('hold');
    const ask = (name, input) => run(name, request({ sampleId: sample.id, ...input }));
    const edit = (seenVersion, patientName) =>
      ask('edit', { seenVersion, details: { ...detailsOf(sample), patientName } });
    const remind = () => ask('remind', { kind: 'on_hold', userId: null });
    await edit(0, 'Meera Rao');
    await remind();
    await addLaterEvents(sample.id);

    await expect(edit(0, 'Myra Rao')).rejects.toMatchObject({ kind: 'conflict' });
    await edit(1, 'Myra Rao');
    expect((await storedSample(sample.id)).patientName).toBe('Myra Rao');
    await expect(remind()).rejects.toThrow('reminded a moment ago');
    await ask('transfer', { clientAccountId: lab.hospital.id });
    expect(await remind()).toBe(1);
  });
});
