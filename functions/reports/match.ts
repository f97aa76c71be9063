import { uniq } from 'es-toolkit/array/uniq';

import { db } from '@/functions/core/firestore';
import type { Work } from '@/functions/core/operation';
import { lookUpCodes, readSamples } from '@/functions/samples/records';
import { codeMentions, registeredCodes, type Mention } from '@/lib/reports/code-mentions';
import type { reportCalls } from '@/lib/reports/contract';
import type { CodeOwners } from '@/lib/reports/patient-check/check-codes';

import { findUpload, prepareUpload } from './prepare';
import { evidenceIn, questionAboutUpload } from './question';

const MOST_CANDIDATES = 5;

const sampleIdsIn = (mentions: Mention[], owners: CodeOwners | null) =>
  registeredCodes(mentions, new Set(owners?.keys())).flatMap(code => owners?.get(code) ?? []);

async function sampleIdsInName(fileName: string) {
  // A second copy of a file is called "report (1).pdf".
  const mentions = codeMentions(fileName.replace(/( ?\(\d{1,2}\))?\.pdf$/i, ''), 1);
  return sampleIdsIn(mentions, await lookUpCodes(db, mentions.flat()));
}

export const match: Work<typeof reportCalls.match> = async ({ path, fileName }, actor) => {
  const { pages, keep } = await prepareUpload(await findUpload(path), actor);
  const [inName, evidence] = await Promise.all([
    sampleIdsInName(fileName),
    evidenceIn(pages),
    keep(),
  ]);
  const codes = pages.flatMap(page => page.codes);
  const labelledFirst = [...codes.filter(code => code.label), ...codes].map(code => code.readings);
  const ids = uniq([...inName, ...sampleIdsIn(labelledFirst, evidence.owners)]);
  const samples = [...(await readSamples(db, ids.slice(0, MOST_CANDIDATES))).values()];
  const candidates = await Promise.all(
    samples
      .filter(sample => actor.reaches(sample.clientAccountId))
      .map(async sample => ({
        sample: { ...sample, timeline: [] },
        doubt: await questionAboutUpload(path, evidence, sample),
      }))
  );
  // Once the text is known to be one sample's, only the file's name can speak for another.
  return candidates.every(it => it.doubt)
    ? candidates
    : candidates.filter(it => !it.doubt || inName.includes(it.sample.id));
};
