import { uniq } from 'es-toolkit/array/uniq';

import { db } from '@/functions/core/firestore';
import type { Work } from '@/functions/core/operation';
import { lookUpCodes, readSamples } from '@/functions/samples/records';
import { narrowedByTests } from '@/lib/reports/batch';
import { codeMentions, registeredCodes, type Mention } from '@/lib/reports/code-mentions';
import type { reportCalls } from '@/lib/reports/contract';
import type { CodeOwners } from '@/lib/reports/patient-check/check-codes';

import { findUpload, prepareUpload } from './prepare';
import { evidenceInUpload, questionAboutUpload } from './question';
import { readingFor } from './read-tests';

const MOST_CANDIDATES = 5;
const MOST_UNKNOWN_CODES = 20;

const sampleIdsIn = (mentions: Mention[], owners: CodeOwners | null) =>
  registeredCodes(mentions, new Set(owners?.keys())).flatMap(code => owners?.get(code) ?? []);

/** A tube's label is its first sample's code, and stands for the follow-on samples too. */
async function samplesOnTubes(ids: string[]) {
  const samples = [...(await readSamples(db, ids)).values()];
  const followOnIds = samples.flatMap(it => it.followOnIds).filter(id => !ids.includes(id));
  return [...samples, ...(await readSamples(db, followOnIds)).values()];
}

export const match: Work<typeof reportCalls.match> = async ({ path, fileName }, actor) => {
  const upload = await findUpload(path);
  const { pages, keep } = await prepareUpload(upload, actor);
  // A second copy of a file is called "report (1).pdf".
  const named = codeMentions(fileName.replace(/( ?\(\d{1,2}\))?\.pdf$/i, ''), 1);
  const [ownersOfNamed, evidence] = await Promise.all([
    lookUpCodes(db, named.flat()),
    evidenceInUpload(upload.record, pages),
    keep(),
  ]);
  const inName = sampleIdsIn(named, ownersOfNamed);
  const codes = pages.flatMap(page => page.codes);
  const labelledFirst = [...codes.filter(code => code.label), ...codes].map(code => code.readings);
  const ids = uniq([...inName, ...sampleIdsIn(labelledFirst, evidence.owners)]);
  const samples = await samplesOnTubes(ids.slice(0, MOST_CANDIDATES));
  const candidates = await Promise.all(
    samples
      .filter(sample => actor.reaches(sample.clientAccountId))
      .map(async sample => ({
        sample: { ...sample, timeline: [] },
        doubt: await questionAboutUpload(path, evidence, sample),
        reading: await readingFor(pages, sample),
      }))
  ).then(narrowedByTests);
  return {
    // Once the text is known to be one sample's, only the file's name can speak for another.
    candidates: candidates.every(it => it.doubt)
      ? candidates
      : candidates.filter(it => !it.doubt || inName.includes(it.sample.id)),
    unknownCodes: uniq([...named, ...labelledFirst].flat())
      .filter(code => !ownersOfNamed.has(code) && !evidence.owners?.has(code))
      .slice(0, MOST_UNKNOWN_CODES),
  };
};
