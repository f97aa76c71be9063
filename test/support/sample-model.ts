import fc from 'fast-check';

import { passesAll } from '@/lib/live/query';
import { openRequests } from '@/lib/samples/client-request';
import { asSeen } from '@/lib/samples/moves';
import { codesOf, isDropped, isOpen, testsToRedraw } from '@/lib/samples/ordered-test';
import { patientOf } from '@/lib/samples/patient-details';
import { versionOf } from '@/lib/samples/report-part';
import { SAMPLE_VIEWS, urgentFirst } from '@/lib/samples/views';

export const SEED = Number(process.env.VIALINE_SEED ?? 1);
export const MENU = ['LIP', 'A1C', 'CBC', 'VITD', 'TFT'];

const oneOf = (items, dice) => items[dice % items.length];
const someOf = (items, dice) =>
  items.filter((item, n) => item === oneOf(items, dice) || (dice >> (2 * n + 3)) % 4 === 0);

const why = { reason: 'Clotted', note: null };
const move = (name, { id, status }, fields = {}) => [
  'move',
  { move: name, ...why, samples: [{ id, seen: status, ...fields }] },
];
const aboutRequest = name => (view, dice) => {
  const askId = oneOf(openRequests(view), dice)?.id;
  return askId && [name, { askId, ...why }];
};
const publish = (tests, fields) => (view, dice) => [
  'publish',
  {
    seenVersion: versionOf(view),
    testCodes: codesOf(someOf(view.tests.filter(tests), dice)),
    preliminary: false,
    reason: null,
    ...fields,
  },
];

/** Each act, as the operation and input that someone who sees this view of the sample would send. */
const ACTS = {
  advance: view => move(view.status === 'on_hold' ? 'release' : 'receive', view),
  scan: view => ['receiveByCode', { codes: [view.code] }],
  hold: view => move('hold', view),
  rejectAll: view => move('reject', view, { seenTests: asSeen(view.tests.filter(isOpen)) }),
  rejectSome(view, dice) {
    const tests = someOf(view.tests, dice);
    return move('reject', view, { testCodes: codesOf(tests), seenTests: asSeen(tests) });
  },
  redraw: (view, dice) => ['redraw', { testCodes: codesOf(someOf(testsToRedraw(view), dice)) }],
  preliminary: publish(isOpen, { preliminary: true, overlap: 'keep' }),
  part: publish(isOpen, { overlap: 'keep' }),
  correct: publish(it => !isDropped(it), { reason: 'Wrong unit', overlap: 'withdraw' }),
  withdraw: (view, dice) => [
    'withdrawReport',
    { version: oneOf(view.parts, dice)?.version ?? 1, ...why },
  ],
  add: (_, dice) => ['addTests', { testCodes: [oneOf(MENU, dice)] }],
  cancel: (view, dice) => ['cancelTests', { testCodes: someOf(view.testCodes, dice), ...why }],
  cancelSample: () => ['cancelSample', why],
  edit(view, dice) {
    const code = oneOf(MENU, dice);
    const others = view.testCodes.filter(it => it !== code);
    const testCodes = others.length < view.testCodes.length ? others : [...others, code];
    return (
      testCodes.length > 0 && [
        'edit',
        { details: { ...patientOf(view), testCodes }, seenVersion: view.detailsVersion },
      ]
    );
  },
  critical: (view, dice) => [
    'raiseCritical',
    { testCode: oneOf(view.testCodes, dice), value: `${dice}`, note: null },
  ],
  askToAdd: (_, dice) => [
    'ask',
    { kind: 'add', testCodes: someOf(MENU.slice(2), dice), note: null },
  ],
  askToCancel: (view, dice) => [
    'ask',
    { kind: 'cancel', testCodes: someOf(view.testCodes, dice), note: null },
  ],
  askForUrgent: () => ['ask', { kind: 'urgent', note: null }],
  takeBack: aboutRequest('takeBackRequest'),
  accept: aboutRequest('acceptRequest'),
  decline: aboutRequest('declineRequest'),
  resolve: () => ['resolve', {}],
};

// What ends a sample is rare, or most sequences would spend their length on a finished one.
const WEIGHTS = { advance: 14, accept: 10, part: 6, rejectAll: 1, cancelSample: 1, hold: 2 };

/** `behind` is how many changes the actor has yet to hear of. `repeat` sends an earlier act again. */
export const sequences = length =>
  fc.array(
    fc.record({
      act: fc.oneof(
        ...Object.keys(ACTS).map(name => ({
          arbitrary: fc.constant(name),
          weight: WEIGHTS[name] ?? 4,
        }))
      ),
      dice: fc.noBias(fc.nat(2 ** 16)),
      agent: fc.nat(1),
      behind: fc.constantFrom(0, 0, 0, 1, 2),
      repeat: fc.constantFrom(false, false, true),
    }),
    { minLength: length, maxLength: length }
  );

/** As the specification gives them. A hold goes back only to the status before it. */
const SPEC_MOVES = {
  collected: ['received', 'on_hold', 'rejected'],
  received: ['report_ready', 'on_hold', 'rejected'],
  on_hold: ['rejected'],
  report_ready: [],
  rejected: [],
};

function illegalMoves(events) {
  const statuses = events.map(it => it.status).filter((it, n, all) => it !== all[n - 1]);
  return statuses.slice(1).flatMap((to, n) => {
    const from = statuses[n];
    const legal = [...SPEC_MOVES[from], from === 'on_hold' && statuses[n - 1]];
    return legal.includes(to) ? [] : `${from} to ${to}`;
  });
}

const isIn = (sample, queue) =>
  urgentFirst(SAMPLE_VIEWS[queue](0)).some(
    ({ where, orderBy }) => passesAll(sample, where) && sample[orderBy[0][0]] !== null
  );

/** The promises that this sample breaks. */
export function faultsOf(sample) {
  const { status, tests, parts, timeline } = sample;
  const stateOf = code => tests.find(it => it.code === code)?.state;
  const current = parts.filter(part => !part.withdrawnReason);
  const wishes = openRequests(sample).flatMap(({ kind, tests: asked }) =>
    kind === 'urgent' ? [{ kind }] : asked.map(({ code }) => ({ kind, code }))
  );
  const canBeMet = ({ kind, code }) =>
    status !== 'rejected' &&
    {
      add: [undefined, 'cancelled'].includes(stateOf(code)),
      cancel: stateOf(code) === 'pending',
      urgent: !sample.urgent && status !== 'report_ready',
    }[kind];
  const promises = {
    'an open test is in a queue':
      !tests.some(isOpen) ||
      ['awaited', 'inLab', 'onHold', 'withdrawn'].some(it => isIn(sample, it)),
    'an open test in the lab can become overdue':
      status !== 'received' || tests.filter(isOpen).every(it => sample.lateAt <= it.dueAt),
    'a sample in the lab has work left': status !== 'received' || tests.some(isOpen),
    'a reported sample owes only corrections':
      status !== 'report_ready' ||
      tests.every(it => !['pending', 'preliminary'].includes(it.state)),
    'until it is reported, it is rejected just when no test is left':
      status === 'report_ready' || (status === 'rejected') === tests.every(isDropped),
    'each result is in a current part': tests
      .filter(it => it.state === 'ready' || it.state === 'preliminary')
      .every(it => current.some(part => part.testCodes.includes(it.code))),
    'no current part shows a test that was rejected or cancelled': current
      .flatMap(part => part.testCodes)
      .every(code => ['ready', 'preliminary', 'withdrawn'].includes(stateOf(code))),
    'a critical result keeps its test': sample.criticals.every(
      it => ![undefined, 'cancelled'].includes(stateOf(it.testCode))
    ),
    'an open request is in its queue': wishes.length > 0 === isIn(sample, 'requests'),
    'an open request can be met': wishes.every(canBeMet),
    'nothing is asked for twice':
      new Set(wishes.map(it => it.kind + it.code)).size === wishes.length,
  };
  return [...Object.keys(promises).filter(it => !promises[it]), ...illegalMoves(timeline)];
}

/**
 * Plays a sequence on a sample. `send` makes one call, and resolves to the sample as it is then.
 * It must reject with an `AppError` for a refusal. Resolves to the sample as it ends up.
 */
export async function play(first, steps, send) {
  const history = [first];
  const done = [];
  for (const [n, { act, dice, agent, behind, repeat }] of steps.entries()) {
    const [name, fields] = ACTS[act](history.at(-1 - behind) ?? first, dice) || [];
    if (!name || fields.testCodes?.length === 0) continue;
    const call = {
      name,
      agent,
      input: { requestId: `${first.id}-${n}x`, sampleId: first.id, ...fields },
    };
    const after = await send(call).catch(error => {
      if (!['conflict', 'invalid'].includes(error.kind)) throw error;
    });
    if (after && after.timeline.length > history.at(-1).timeline.length) {
      const faults = faultsOf(after);
      if (faults.length > 0)
        throw new Error(
          `${faults} (after ${after.timeline.map(it => `${it.kind} ${it.testCodes ?? ''}`).join('; ')})`
        );
      history.push(after);
      done.push(call);
    }
    if (repeat && done.length > 0) expect(await send(oneOf(done, dice))).toEqual(history.at(-1));
  }
  return history.at(-1);
}
