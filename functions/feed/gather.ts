import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { accounts } from '@/functions/core/records';
import { testRef } from '@/functions/menu/write-tests';
import { codeRef, sampleRef } from '@/functions/samples/records';
import { sampleIdOfBooking } from '@/lib/bookings/booking';
import { codeKey } from '@/lib/codes';
import type { FeedMessage } from '@/lib/feed/message';
import { clip, whichSample } from '@/lib/feed/plan/asks';
import type { Client, Facts } from '@/lib/feed/plan/facts';
import type { Stage } from '@/lib/feed/plan/follow';
import { clientNamed } from '@/lib/feed/plan/label';
import { surelyMeant } from '@/lib/feed/plan/mapping';
import { chooseOwner } from '@/lib/feed/plan/patient';
import { stampSchema } from '@/lib/feed/plan/stamps';
import type { LabUpdate, UpdatedTest } from '@/lib/feed/update';
import { id } from '@/lib/fields';
import { labTestSchema, type LabTest } from '@/lib/menu/lab-test';
import { sortNameOf } from '@/lib/people/name-keys';
import { sampleSchema, type Sample } from '@/lib/samples/sample';
import { readStored } from '@/lib/stored';

import type { Part } from './job';
import type { Tube } from './locate';
import { answerRef, tubes } from './records';
import type { Run } from './run';

const MOST_CODES = 5;

async function testsWith({ reads }: Run, codes: string[]): Promise<LabTest[]> {
  const valid = codes.flatMap(code => labTestSchema.shape.code.safeParse(code).data || []);
  const found = await Promise.all(valid.map(code => reads.document(testRef(code))));
  return found.filter(it => it.exists).map(it => labTestSchema.parse(it.data()));
}

/** Null for a test that is left out, and undefined for one that staff must be asked about. */
async function testFor(run: Run, sent: UpdatedTest) {
  const [answer, withItsCodes] = await Promise.all([
    run.reads.document(answerRef(run.source.id, 'test', sent.code)),
    testsWith(run, [sent.code, ...sent.otherCodes].slice(0, MOST_CODES)),
  ]);
  if (!answer.exists) return surelyMeant(sent, withItsCodes);
  const target: string | null = answer.get('target');
  return target === null ? null : (await testsWith(run, [target]))[0];
}

async function menuFor(run: Run, { tests }: LabUpdate): Promise<Facts['menu']> {
  const sent = uniqBy(tests, it => it.code);
  const found = await Promise.all(sent.map(test => testFor(run, test)));
  const menu: Facts['menu'] = new Map();
  found.forEach((test, n) => test !== undefined && menu.set(sent[n]!.code, test));
  return menu;
}

/** A client is known by a remembered answer, by an account's id, or by one account's full name. */
async function clientFor({ source, reads }: Run, update: LabUpdate): Promise<Client> {
  const sent = clientNamed(update, source);
  if (!sent) return 'unnamed';
  const [answer, byId, [byName, namesake]] = await Promise.all([
    reads.document(answerRef(source.id, 'client', sent)),
    id.safeParse(sent).success ? reads.document(accounts.doc(sent)) : null,
    reads.accountsNamed(sortNameOf(clip(sent))),
  ]);
  if (answer.exists) return answer.get('target') ? { id: answer.get('target') } : 'ignored';
  if (byId?.exists) return { id: sent };
  return byName && !namesake ? { id: byName } : 'unknown';
}

export const tubeRef = (code: string) => tubes.doc(codeKey(code));

/** Reads all that the planner needs to know about an update whose tube has been found. */
export async function gather(
  run: Run,
  message: FeedMessage,
  { update, pdfs }: Part,
  { label, exact }: Tube
): ReturnType<Stage['look']> {
  const { reads, source } = run;
  async function samplesWith(ids: (string | null | undefined)[]): Promise<Sample[]> {
    const refs = uniq(compact(ids)).map(sampleRef);
    const found = await Promise.all(refs.map(ref => reads.document(ref, label)));
    return found.filter(it => it.exists).map(it => readStored(sampleSchema, it));
  }
  const heardOf = async (code: string) =>
    stampSchema.array().parse((await reads.document(tubeRef(code), label)).get('heard') ?? []);

  const [menu, client, bookings, [holder]] = await Promise.all([
    menuFor(run, update),
    clientFor(run, update),
    exact ? [] : reads.bookings(label),
    reads.document(codeRef(label), label).then(entry => samplesWith([entry.get('sampleId')])),
    heardOf(label),
  ]);
  // A sample keeps a code that a report went out under, but the tube may be its true owner's.
  if (holder && holder.code !== label) {
    return whichSample(label, `The sample that had this code is now ${holder.code}.`, [
      holder.code,
    ]);
  }
  const accepted = bookings.filter(it => it.state === 'accepted');
  const sharers = (await samplesWith(accepted.map(it => sampleIdOfBooking(it.id)))).filter(
    it => it.tubeLabel === label
  );
  const choice = chooseOwner({ update, client, label }, compact([holder, ...sharers]), bookings);
  if ('key' in choice) return choice;

  const { owner } = choice;
  const known = { update, pdfs, message, source, label, client, menu };
  if (!owner || !('status' in owner)) {
    return { ...known, samples: [], booking: owner ?? null, heard: await heardOf(label) };
  }
  const [first = owner] = await samplesWith([owner.followsId]);
  const [followOns, heard] = await Promise.all([
    samplesWith(first.followOnIds),
    heardOf(first.code),
  ]);
  return { ...known, samples: [first, ...followOns], booking: null, heard };
}
