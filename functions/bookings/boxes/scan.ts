import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import { zip } from 'es-toolkit/array/zip';

import { db, readPaths } from '@/functions/core/firestore';
import type { CheckedActor, Work } from '@/functions/core/operation';
import { boxPath } from '@/functions/samples/box-count';
import { changeSample } from '@/functions/samples/change-samples';
import { receiveByCode } from '@/functions/samples/receive';
import { sampleRef } from '@/functions/samples/records';
import { tubeIn, type Answer, type BoxTube } from '@/lib/bookings/boxes/answer';
import { boxSchema, opensOnScan } from '@/lib/bookings/boxes/box';
import type { Acceptance, boxCalls, SentScan } from '@/lib/bookings/boxes/contract';
import { matchScan } from '@/lib/bookings/boxes/match';
import { cleanSampleCode } from '@/lib/codes';
import { AppError } from '@/lib/errors';
import { moveSample } from '@/lib/samples/moves';
import { scanOutcome, tubeOf } from '@/lib/samples/scanned';
import { readKnown } from '@/lib/stored';

import { acceptBookings } from './accept';
import { readLabels, yieldToSample } from './labels';
import { noteStrays } from './strays';

const readBoxes = async (ids: (string | null | undefined)[]) =>
  readKnown(boxSchema, await readPaths(db, uniq(compact(ids)).map(boxPath)));

/** Where the agent has said that a booking was already registered, the scan is that sample's. */
async function prepare(sent: SentScan, actor: CheckedActor): Promise<SentScan> {
  const scan = { ...sent, code: cleanSampleCode(sent.code) };
  const twin = scan.despite.includes('registered') && scan.seen?.booking;
  const sampleId = twin && (await yieldToSample(twin.id, scan.boxId, actor));
  return sampleId ? { ...scan, seen: { sampleId }, chosen: true } : scan;
}

/** Where each tube that was scanned in a box is listed. One that was never booked is looked up. */
async function sightingsOf(
  scans: SentScan[],
  matched: Map<SentScan, BoxTube>,
  sampleIds: Map<string, string>
) {
  const inBoxes = scans.filter(it => it.boxId !== null);
  const refs = inBoxes
    .flatMap(it => (!matched.has(it) && sampleIds.get(it.code)) || [])
    .map(sampleRef);
  const unbooked =
    refs.length > 0 ? await db.getAll(...refs, { fieldMask: ['code', 'boxId'] }) : [];
  const tubes = new Map<string, Pick<BoxTube, 'sampleId' | 'boxId'>>(
    unbooked.map(it => [it.get('code'), { sampleId: it.id, boxId: it.get('boxId') ?? null }])
  );
  return inBoxes.flatMap(one => {
    const tube = matched.get(one) ?? tubes.get(one.code);
    return tube ? { sampleId: tube.sampleId, listedIn: tube.boxId, scannedIn: one.boxId } : [];
  });
}

/** Holds or rejects the sample that a scan has found, if the agent asked for that. */
async function withProblem(answer: Answer, scan: SentScan, actor: CheckedActor): Promise<Answer> {
  if (!scan.problem || !('sampleId' in answer)) return answer;
  const { requestId, testCodes, ...move } = scan.problem;
  try {
    if (scan.seen && scan.seen.sampleId !== answer.sampleId) {
      throw new AppError('conflict', `${scan.code} is now another sample's code.`);
    }
    const { sample } = await changeSample(answer.sampleId, {
      requestId,
      actor,
      decide: (it, now) =>
        moveSample(it, { ...move, seen: it.status, testCodes: testCodes ?? undefined }, now),
    });
    const outcome = scanOutcome(sample, true, Date.now());
    const inPart = outcome === 'received' && move.move === 'reject';
    return { ...answer, ...tubeOf(sample), outcome: inPart ? 'part_rejected' : outcome };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    const message = `It was not ${move.move === 'hold' ? 'held' : 'rejected'}. ${error.message}`;
    return { outcome: 'refused', obstacle: null, message, tube: answer };
  }
}

export const scan: Work<typeof boxCalls.scan> = async ({ requestId, scans: sent }, actor) => {
  const scans: SentScan[] = [];
  for (const one of sent) scans.push(await prepare(one, actor));
  const [{ tubesFor, sampleIds }, boxes] = await Promise.all([
    readLabels(scans, actor),
    readBoxes(scans.map(it => it.boxId)),
  ]);

  const found = new Map<SentScan, Answer>();
  const matched = new Map<SentScan, BoxTube>();
  const toAccept = new Map<SentScan, Acceptance>();
  const toReceive = new Map<SentScan, Pick<BoxTube, 'code' | 'note'>>();
  for (const one of scans) {
    const { seen, at, despite } = one;
    const box = boxes.find(it => it.id === one.boxId);
    const match = matchScan(one, tubesFor(one), box);
    if (Array.isArray(match)) {
      if (match.length > 0) found.set(one, { outcome: 'choose', offers: match });
      else toReceive.set(one, one);
      continue;
    }
    matched.set(one, match);
    if (match.booking) {
      const { id, revision } = match.booking;
      toAccept.set(one, { id, revision: seen?.booking?.revision ?? revision, at, despite });
    } else toReceive.set(one, match);
  }

  const arriving = [...toAccept.keys(), ...toReceive.keys()];
  await noteStrays(await sightingsOf(arriving, matched, sampleIds), actor);

  const accepted = await acceptBookings({ requestId, bookings: [...toAccept.values()] }, actor);
  for (const [one, answer] of zip([...toAccept.keys()], accepted)) found.set(one, answer);

  const codes = [...toReceive.values()].map(it => it.code);
  const times = [...toReceive.keys()].map(it => it.at);
  const received = await receiveByCode({ requestId, codes, times }, actor, sampleIds);
  for (const [[one, { note }], answer] of zip([...toReceive], received)) {
    found.set(one, note && 'sampleId' in answer ? { ...answer, note } : answer);
  }

  const answers: Answer[] = [];
  for (const one of scans) {
    answers.push(await withProblem(found.get(one) ?? { outcome: 'unknown' }, one, actor));
  }
  const outside = answers.filter((_, index) => scans[index]?.boxId === null);
  const reached = await readBoxes(outside.map(answer => tubeIn(answer)?.boxId));
  return { answers, opens: reached.filter(it => opensOnScan(it, Date.now())).map(it => it.id) };
};
