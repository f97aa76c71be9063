// The month's figures worked out the slow way, from every event. It shares no code with lib/month.

import { countBy } from 'es-toolkit/array/countBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { db } from '@/functions/core/firestore';
import { REASONS } from '@/lib/samples/reasons';
import { fieldsOf } from '@/lib/stored';

const DROPS = {
  reject: 'rejected',
  reject_tests: 'rejected',
  cancel: 'cancelled',
  cancel_tests: 'cancelled',
};
const FINALS = ['publish', 'publish_part', 'correct_report'];

/** Events do not hold what was ordered, at what price and by when, so that comes from the sample. */
function replay({ id, clientAccountId, followsId, tests: ordered }, events, timeZone) {
  const tests = ordered.map(({ code, mrp, addedAt, dueAt }) => ({
    code,
    mrp,
    addedAt,
    dueAt,
    state: 'open',
  }));
  const criticals = [];
  const first = (...kinds) => events.find(it => kinds.includes(it.kind));
  for (const { kind, at, reason, testCodes } of events) {
    for (const test of tests.filter(it => testCodes?.includes(it.code) ?? true)) {
      if (kind in DROPS) Object.assign(test, { state: DROPS[kind], reason });
      if (FINALS.includes(kind)) Object.assign(test, { state: 'ready', at: test.at ?? at });
      if (kind === 'withdraw_report' || kind === 'add_tests') test.state = 'open';
    }
    if (kind === 'raise_critical') criticals.push({ at });
    if (kind === 'close_critical') criticals.forEach(it => (it.took ??= at - it.at));
    // A new account has yet to hear of it.
    if (kind === 'transfer') criticals.forEach(it => delete it.took);
  }
  const collected = first('register').at;
  const cancelled = tests.every(it => it.state === 'cancelled');
  const reasons = tests
    .filter(it => it.state === 'rejected')
    .map(it => (it.reason in REASONS.reject ? it.reason : 'Other reasons'));
  return {
    ...{ id, clientAccountId, tests, criticals, collected },
    date: new Intl.DateTimeFormat('sv', { timeZone }).format(collected),
    received: first('receive', 'arrive')?.at,
    sent: !followsId && !cancelled,
    cancelled: !followsId && cancelled,
    reasons: [...new Set(reasons)],
    corrected: Boolean(first('correct_report')),
    withdrawn: Boolean(first('withdraw_report')),
  };
}

export async function replayAll(timeZone) {
  const [samples, events] = await Promise.all(
    [db.collection('samples'), db.collectionGroup('events')].map(async it => (await it.get()).docs)
  );
  const eventsOf = ({ id }) =>
    events
      .filter(it => it.ref.parent.parent.id === id)
      .map(fieldsOf)
      .sort((a, b) => a.at - b.at);
  return samples.map(it => replay(fieldsOf(it), eventsOf(it), timeZone));
}

function spread(spans) {
  const sorted = spans.map(it => Math.max(it, 60_000)).sort((a, b) => a - b);
  const at = share => sorted[Math.ceil((sorted.length * share) / 100) - 1] ?? null;
  return { count: sorted.length, median: at(50), ninetieth: at(90) };
}

/** The figures of these replayed samples, and the ids that each list should hold. */
export function recount(samples) {
  const sent = samples.filter(it => it.sent);
  const rejected = sent.filter(it => it.reasons.length > 0);
  const received = sent.filter(it => it.received - it.collected >= 60_000);
  const tests = samples.flatMap(({ id, tests, received }) =>
    tests.filter(it => ['open', 'ready'].includes(it.state)).map(it => ({ ...it, id, received }))
  );
  const reported = tests.filter(
    it => it.state === 'ready' && it.at - Math.max(it.received, it.addedAt ?? 0) >= 60_000
  );
  const promised = reported.filter(it => it.dueAt);
  const criticals = samples.flatMap(({ id, criticals }) => criticals.map(it => ({ ...it, id })));
  const lists = {
    samples: sent,
    cancelled: samples.filter(it => it.cancelled),
    rejected,
    rejectedLater: samples.filter(it => !it.sent && it.reasons.length > 0),
    tests,
    unpriced: tests.filter(it => it.mrp === null),
    open: tests.filter(it => it.state === 'open'),
    late: promised.filter(it => it.at > it.dueAt),
    corrected: samples.filter(it => it.corrected),
    withdrawn: samples.filter(it => it.withdrawn),
    criticals,
  };
  return {
    lists: { ...lists, received, reported },
    counts: {
      ...Object.fromEntries(Object.entries(lists).map(([name, rows]) => [name, rows.length])),
      promised: promised.length,
      paise: sumBy(tests, it => Math.round(it.mrp * 100)),
    },
    days: countBy(sent, it => it.date),
    spreads: {
      toLab: spread(received.map(it => it.received - it.collected)),
      toReport: spread(reported.map(it => it.at - Math.max(it.received, it.addedAt ?? 0))),
      toAcknowledge: spread(criticals.flatMap(it => it.took ?? [])),
    },
    rankings: {
      reasons: [
        countBy(
          rejected.flatMap(it => it.reasons),
          it => it
        ),
        () => rejected.length,
      ],
      mostRejected: [
        countBy(rejected, it => it.clientAccountId),
        id => sent.filter(it => it.clientAccountId === id).length,
      ],
      mostLate: [
        countBy(lists.late, it => it.code),
        code => promised.filter(it => it.code === code).length,
      ],
    },
  };
}
