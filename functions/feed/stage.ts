import { FieldValue } from 'firebase-admin/firestore';

import { db } from '@/functions/core/firestore';
import { fileRef } from '@/functions/media/files';
import { evidenceInUpload, questionAboutUpload } from '@/functions/reports/question';
import { readingFor } from '@/functions/reports/read-tests';
import type { FeedMessage } from '@/lib/feed/message';
import type { Act, Facts } from '@/lib/feed/plan/facts';
import type { Stage } from '@/lib/feed/plan/follow';
import { keyOfStep } from '@/lib/feed/plan/next-step';
import { rehearse } from '@/lib/feed/plan/rehearse';
import type { Stamp } from '@/lib/feed/plan/stamps';
import { MIME } from '@/lib/media/file-types';

import { batched } from './batched';
import { readFile, reopenPdf, stageFile } from './files';
import { gather, tubeRef } from './gather';
import type { Part } from './job';
import type { Tube } from './locate';
import { feedOperations } from './operations';
import { perform } from './perform';
import { FEED_ACTOR, idFrom, REMEMBERED_FOR } from './records';
import type { Run } from './run';

const examine: Stage['examine'] = async ({ sample, path, original }) => {
  if (path !== original) await stageFile(path, await readFile(original), MIME.pdf);
  if (!(await reopenPdf(path))) return null;
  const [pages, file] = await Promise.all([
    feedOperations.readPdf.run(FEED_ACTOR, { path }),
    fileRef(path).get(),
  ]);
  const [doubt, reading] = await Promise.all([
    evidenceInUpload(file, pages).then(evidence => questionAboutUpload(path, evidence, sample)),
    readingFor(pages, sample),
  ]);
  return { doubt, reading };
};

const saveStamps = batched(async (all: { code: string; stamps: Stamp[] }[]) => {
  const batch = db.batch();
  const expiresAt = new Date(Date.now() + REMEMBERED_FOR);
  for (const { code, stamps } of all) {
    batch.set(
      tubeRef(code),
      { heard: FieldValue.arrayUnion(...stamps), expiresAt },
      { merge: true }
    );
  }
  return batch.commit();
});

/** Where the steps of the update at this position in its message take effect. */
export function stageFor(run: Run, message: FeedMessage, part: Part, tube: Tube, position: number) {
  const look = () => gather(run, message, part, tube);
  const requestIdOf = (act: Act) => idFrom(message.id, position, keyOfStep(act));
  const forget = () => run.reads.forget(tube.label);
  const live: Stage = {
    look,
    examine,
    perform: (act, facts) => perform(act, facts, requestIdOf(act)).finally(forget),
    async remember(stamps, { samples }) {
      await saveStamps({ code: samples[0]?.code ?? tube.label, stamps }).finally(forget);
    },
  };

  let rehearsed: Facts | undefined;
  const trial: Stage = {
    look: async () => rehearsed ?? look(),
    examine,
    async perform(act, facts) {
      const request = { id: requestIdOf(act), actorId: FEED_ACTOR.id, at: Date.now() };
      rehearsed = { ...facts, samples: rehearse(act, facts, request, run.lab) };
    },
    async remember(stamps, facts) {
      rehearsed = { ...facts, heard: [...facts.heard, ...stamps] };
    },
  };
  return message.trial ? trial : live;
}
