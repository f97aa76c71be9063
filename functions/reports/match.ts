import { db } from '@/functions/core/firestore';
import type { Work } from '@/functions/core/operation';
import { lookUpCodes, readSamples } from '@/functions/samples/records';
import {
  codeMentions,
  couldBeAResult,
  doubtAbout,
  registeredCodes,
} from '@/lib/reports/code-mentions';
import type { reportCalls } from '@/lib/reports/contract';

import { findUpload, prepareUpload } from './prepare';

const MOST_CODE_LOOKUPS = 3000;

/** The registered codes in a text, with their sample ids; null if there are too many to check. */
async function codesIn(text: string, expectedCode?: string) {
  const mentions = codeMentions(text, Math.min(5, expectedCode?.length ?? 5));
  if (mentions.flat().length > MOST_CODE_LOOKUPS) return null;
  const registered = await lookUpCodes(db, mentions.flat());
  const codes = registeredCodes(mentions, new Set(registered.keys()));
  return { codes, ids: codes.flatMap(code => registered.get(code) ?? []) };
}

/** Why an agent must vouch for this report, or null if its text names this sample and no other. */
export async function findDoubt(text: string, code: string): Promise<string | null> {
  if (!text.trim()) return `This PDF has no text to check for ${code}. It may be a scan.`;
  const found = await codesIn(text, code);
  if (found?.codes.join() === code && couldBeAResult(code, text)) {
    return `This PDF holds the number ${code}, but does not call it a sample code.`;
  }
  return found
    ? doubtAbout(code, found.codes)
    : 'This PDF holds too many numbers to check them all for other samples.';
}

const MOST_CANDIDATES = 5;

export const match: Work<typeof reportCalls.match> = async ({ path, fileName }, actor) => {
  const { text, keep } = await prepareUpload(await findUpload(path), actor);
  await keep();
  const stem = fileName.replace(/\.pdf$/i, '');
  const inName = await codesIn(stem, /\d+/.exec(stem)?.[0]);
  const inText = await codesIn(text, inName?.codes[0]);
  const ids = [...(inName?.ids ?? []), ...(inText?.ids ?? [])].slice(0, MOST_CANDIDATES);
  const samples = [...(await readSamples(db, ids)).values()];
  return {
    samples: samples
      .filter(sample => actor.reaches(sample.clientAccountId))
      .map(sample => ({ ...sample, timeline: [] })),
    codesInText: inText?.codes ?? [],
  };
};
