import { range } from 'es-toolkit/math/range';

import { addSamples, type Step, type Story } from '@/dev/lab/samples';
import { fnv1a } from '@/lib/fnv';
import { clockAt, dateOf, dayOf, timeOn, weekdayOf } from '@/lib/laboratory/time-zone';
import { monthOf } from '@/lib/month/calendar';
import type { Profile } from '@/lib/people/profile';
import { closeCriticals, raiseCritical } from '@/lib/samples/critical-changes';
import { dropTests } from '@/lib/samples/drop-tests';

import { demoHours } from './hours';
import { demoAdmission, demoPatient } from './patients';
import type { DemoPeople } from './people';
import { hoursOld, sendersOf, type Sender } from './senders';
import { hoursAgo } from './stages';

/** With the rest of that month, there are always three to look at. */
const DAYS_BACK = 75;

/** A whole number under `below`, which is always the same for the same words. */
const roll = (below: number, ...words: unknown[]) => Math.floor(fnv1a(words.join()) / 97) % below;

function criticalSteps(n: number, { id: actorId, displayName: words }: Profile): Step[] {
  const result = { testCode: 'CBC', value: 'Platelets 18,000/µL', note: null };
  const id = `critical-${n}`;
  return [
    { after: 40, do: (sample, at) => raiseCritical(sample, result, { id, actorId: 'seed', at }) },
    {
      actorId,
      after: 3 + roll(22, n, 'answer'),
      do: (sample, at) =>
        closeCriticals(sample, [id], { how: 'acknowledged', words, passedTo: null, actorId, at }),
    },
  ];
}

function stepsOf(n: number, { user, minutesAway, rejectsOneIn, reasons }: Sender): Step[] {
  const oneIn = (odds: number, what: string) => roll(odds, n, what) === 0;
  const receive: Step = { do: 'receive', after: minutesAway + roll(minutesAway, n, 'road') };
  if (oneIn(120, 'cancel')) {
    const why = { reason: 'Registered twice', note: null };
    return [{ do: (sample, at) => dropTests(sample, sample.tests, 'cancelled', why, at) }];
  }
  if (oneIn(rejectsOneIn, 'reject')) {
    const reason = reasons[Math.min(roll(reasons.length, n, 'a'), roll(reasons.length, n, 'b'))];
    return [receive, { do: 'reject', after: 20, reason }, { do: 'resolve', actorId: user.id }];
  }
  const isCritical = demoPatient(n).testCodes.includes('CBC') && oneIn(12, 'critical');
  const took = oneIn(16, 'late') ? 400 + roll(1200, n, 'delay') : 80 + roll(110, n, 'work');
  return [
    receive,
    ...(isCritical ? criticalSteps(n, user) : []),
    { do: 'publish', after: took },
    ...(oneIn(150, 'withdraw') ? [{ do: 'withdraw' as const, after: 15 }] : []),
    ...(oneIn(150, 'withdraw') || oneIn(90, 'correct')
      ? [{ do: 'correct' as const, after: 30 }]
      : []),
    { do: 'send', after: 35, actorId: user.id },
  ];
}

/** Mornings are busy, and Sundays quiet. */
function collectionTimes({ prefix, perDay, recent }: Sender): number[] {
  const { timeZone } = demoHours();
  const today = clockAt(Date.now(), timeZone).day;
  return range(dayOf(`${monthOf(dateOf(today - DAYS_BACK))}-01`), today)
    .flatMap(day => {
      const count = Math.round(
        perDay * (weekdayOf(day) === 0 ? 0.25 : 0.7 + roll(60, prefix, day) / 100)
      );
      return range(count).map(n => timeOn(day, 7 * 60 + roll(300, prefix, day, n), timeZone));
    })
    .filter(time => time < hoursAgo(hoursOld(recent.count, recent)))
    .sort((a, b) => b - a);
}

const storiesOf = (sender: Sender): Story[] =>
  collectionTimes(sender).map((collectedAt, back) => {
    const n = sender.lastNumber - sender.recent.count - back;
    return {
      ...demoPatient(n),
      ...(sender.prefix === 'CH-' && demoAdmission(n)),
      clientAccountId: sender.user.clientAccountId ?? '',
      code: `${sender.prefix}${n}`,
      collectedAt,
      steps: stepsOf(n, sender),
    };
  });

/** Three months of finished work, up to where the last days' begins. */
export const seedMonths = (people: DemoPeople) => addSamples(sendersOf(people).flatMap(storiesOf));
