import { codesOf } from '@/lib/samples/ordered-test';
import { registrationSchema } from '@/lib/samples/sample';

import { noSampleYet, whichClient } from './asks';
import type { Facts, Step } from './facts';
import { clientNamed } from './label';
import type { TestNews } from './mapping';
import { isResult } from './stamps';

const DETAILS = [
  ['patientAge', 'age'],
  ['patientMobile', 'mobile'],
  ['referringDoctor', 'doctor'],
  ['hospitalNumber', 'hospital number'],
  ['ward', 'ward'],
] as const;

/** Whether the update shows that the laboratory has the tube. */
export const hasArrived = ({ update }: Facts) =>
  update.sample === 'received' ||
  update.receivedAt !== null ||
  update.critical.length > 0 ||
  update.tests.some(it => isResult(it) || it.state === 'in_progress' || it.state === 'retracted');

function register({ update, message, source, label }: Facts, order: object): Step {
  const { shape } = registrationSchema;
  const unreadable = DETAILS.filter(([it]) => !shape[it].safeParse(update.patient[it]).success);
  const given = update.collectedAt ?? update.receivedAt ?? update.sentAt ?? message.receivedAt;
  // A test system's messages were often written years ago.
  const redated = source.takesTraining && !shape.collectedAt.safeParse(given).success;
  const { data: entry, error } = registrationSchema.safeParse({
    ...update.patient,
    ...Object.fromEntries(unreadable.map(([field]) => [field, null])),
    ...order,
    patientName: update.patientName,
    code: label,
    collectedAt: redated ? message.receivedAt : given,
  });
  if (!entry) return { do: 'ask', ask: noSampleYet(label, error.issues[0]?.message ?? '') };
  const remarks = unreadable.map(([, name]) => `without the ${name}, which could not be read`);
  if (redated) remarks.push('with today as its day of collection');
  else if (update.collectedAt === null) remarks.push('with no time of collection given');
  return { do: 'register', entry, remarks };
}

/** For a tube that has no sample: what makes one, or why the update must wait for one. */
export function firstStep(facts: Facts, news: TestNews[]): Step {
  const { update, source, label, booking, client } = facts;
  const wait = (why: string): Step => ({ do: 'ask', ask: noSampleYet(label, why) });
  if (booking) {
    return hasArrived(facts)
      ? { do: 'accept', booking }
      : wait('It is booked, and has not arrived.');
  }
  const named = clientNamed(update, source) ?? '';
  const tests = news.filter(it => it.stamp.state !== 'cancelled').map(it => it.test);
  if (update.tests.length > 0 && news.length === 0 && update.critical.length === 0) {
    return { do: 'set_aside', cause: 'Every test in it is one that is left out.' };
  }
  if (update.patientName === null) return wait('The message names no patient.');
  if (tests.length === 0) return wait('The message orders no test.');
  if (client === 'unknown') return { do: 'ask', ask: whichClient(named) };
  if (typeof client !== 'object') {
    const unchosen = source.clientField === null && update.clientFields.length > 0;
    return wait(unchosen ? 'No field is chosen for the client.' : 'The message names no client.');
  }
  return register(facts, { clientAccountId: client.id, testCodes: codesOf(tests) });
}
