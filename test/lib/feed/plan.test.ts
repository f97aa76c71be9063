import fc from 'fast-check';

import { originOf } from '@/lib/feed/origin';
import { follow } from '@/lib/feed/plan/follow';
import { findLabel } from '@/lib/feed/plan/label';
import { rehearse } from '@/lib/feed/plan/rehearse';
import { describeAct } from '@/lib/feed/plan/words';
import { DEFAULT_LAB_SETTINGS } from '@/lib/laboratory/settings';
import { stands } from '@/lib/samples/critical';
import { cancelTests } from '@/lib/samples/order-changes';
import { partOfTest } from '@/lib/samples/report-part';
import { changed, moved, newSample, published } from '@/test/support/sample';

const SOURCE = { codeField: 'SPM-2', clientField: 'ORC-21', takesTraining: false };
const menuTest = code => ({ code, name: code, sampleType: 'Serum', turnaroundHours: 4 });
const MENU = new Map([
  ...['T0', 'T1', 'T2', 'T3'].map(code => [code, menuTest(code)]),
  ['PART-OF-T0', menuTest('T0')],
  ['FEE', null],
]);
const START = Date.now() - 3_600_000;

/** An update at this minute, with each test's state by its code. */
const news = (minute, states = {}, fields = {}) => ({
  ...{ kind: 'HL7', sentAt: START + minute * 60_000, ids: [], idFields: [], clientFields: [] },
  ...{ patientName: 'Mira Rao', patient: {}, collectedAt: START, receivedAt: null, sample: null },
  ...{ reason: null, critical: [], pdfs: [], pdfProblems: [] },
  tests: Object.entries(states).map(([code, state]) => ({
    code,
    state,
    name: null,
    at: null,
    reason: null,
  })),
  ...fields,
});
const withPdf = (name, ...said) => ({ ...news(...said), pdfs: [name] });

/** Applies updates to one tube in memory. Those that wait are tried again after each that follows. */
async function play(updates, samples = []) {
  const [heard, acts] = [[], []];
  let waiting = [];
  async function apply({ update, message }) {
    const pdfs = update.pdfs.map(hash => ({ hash, path: `${message.id}/${hash}` }));
    const followed = await follow({
      look: async () => ({
        ...{ update, pdfs, message, samples, heard: [...heard], source: SOURCE, menu: MENU },
        ...{ label: 'LV-12', booking: null, client: { id: 'a1' } },
      }),
      async perform(act, facts) {
        const request = { id: `r${acts.length}`, actorId: 'system-feed', at: START };
        samples = rehearse(act, facts, request, DEFAULT_LAB_SETTINGS);
        acts.push(act);
      },
      remember: async stamps => void heard.push(...stamps),
      examine: async ({ path }) =>
        acts.some(it => it.path === path)
          ? null
          : { doubt: null, reading: { testCodes: update.printed ?? [], preliminary: false } },
    });
    if (followed.waitsOn) waiting.push({ update, message, ...followed });
  }
  for (const [n, update] of updates.entries()) {
    const message = {
      id: `<${n}>`,
      item: 'message',
      order: 9e15 + n,
      receivedAt: START,
      originAt: null,
      replies: [],
      ...update.message,
    };
    const earlier = waiting;
    waiting = [];
    for (const job of [{ update, message }, ...earlier]) await apply(job);
  }
  return { samples, waiting, words: acts.map(it => describeAct(it, false)) };
}

/** What the client is left with: each test's PDF or fate, any hold, and the critical results. */
function ending({ samples, waiting }) {
  const tests = samples.flatMap(sample =>
    sample.tests.flatMap(({ code, state }) => {
      const part = partOfTest(sample, code);
      if (state === 'cancelled') return [];
      const pdf = part && !part.withdrawnReason && part.plainPath.split('/')[1].replace(/-\d$/, '');
      return `${code} ${state === 'rejected' ? state : pdf || 'open'}`;
    })
  );
  return [
    ...tests.sort(),
    ...samples.flatMap(it =>
      it.criticals.filter(stands).map(critical => `critical ${critical.value}`)
    ),
    ...samples.flatMap(it => (it.status === 'on_hold' ? 'held' : [])),
    ...waiting.map(it => it.waitsOn.title),
  ];
}

const ORDER = news(0, { T0: 'ordered', T1: 'ordered' });
const HIGH = { critical: [{ testCode: 'T0', value: '7.1' }] };

test.each([
  [
    'preliminary, parts and the whole',
    [
      ORDER,
      withPdf('early', 1, { T0: 'preliminary', T1: 'in_progress' }, HIGH),
      withPdf('part', 2, { T0: 'final', T1: 'in_progress' }, HIGH),
      news(3, { T0: 'final', T1: 'final' }),
      withPdf('whole', 3, { T0: 'final', T1: 'final' }),
    ],
    ['T0 whole', 'T1 whole', 'critical 7.1'],
  ],
  [
    'two corrections, the first at the final’s own time',
    [
      ORDER,
      withPdf('first', 1, { T0: 'final', T1: 'final' }),
      withPdf('second', 1, { T0: 'corrected', T1: 'final' }),
      withPdf('third', 2, { T0: 'corrected', T1: 'final' }),
    ],
    ['T0 third', 'T1 third'],
  ],
  [
    'a correction with no PDF',
    [ORDER, withPdf('wrong', 1, { T0: 'final' }), news(2, { T0: 'corrected' })],
    ['T0 open', 'T1 open'],
  ],
  [
    'a retraction',
    [ORDER, withPdf('wrong', 1, { T0: 'final' }, HIGH), news(2, { T0: 'retracted' })],
    ['T0 open', 'T1 open'],
  ],
  [
    'a retraction, and then the right result',
    [
      withPdf('wrong', 1, { T0: 'final' }),
      news(2, { T0: 'retracted' }),
      withPdf('right', 3, { T0: 'final' }),
    ],
    ['T0 right'],
  ],
  [
    'a hold, its release and a result',
    [
      ORDER,
      news(1, {}, { sample: 'held' }),
      news(2, {}, { sample: 'released' }),
      withPdf('all', 3, { T0: 'final', T1: 'final' }),
    ],
    ['T0 all', 'T1 all'],
  ],
  [
    'a second hold',
    [ORDER, ...['held', 'released', 'held'].map((sample, n) => news(n + 1, {}, { sample }))],
    ['T0 open', 'T1 open', 'held'],
  ],
  [
    'tests that are added, cancelled, ordered again and rejected',
    [
      ORDER,
      news(1, { T0: 'ordered', T2: 'ordered', T3: 'ordered' }),
      news(2, { T1: 'cancelled', T2: 'cancelled' }),
      news(3, { T2: 'ordered' }),
      news(4, { T0: 'in_progress', T3: 'rejected' }),
    ],
    ['T0 open', 'T2 open', 'T3 rejected'],
  ],
  [
    'a reflex test',
    [
      withPdf('screen', 1, { T0: 'final' }),
      news(2, { T1: 'ordered' }),
      withPdf('reflex', 3, { T1: 'final' }),
    ],
    ['T0 screen', 'T1 reflex'],
  ],
])('%s: any order of arrival ends the same', (_, updates, expected) =>
  fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(updates, { minLength: updates.length }), async arrived => {
      expect(ending(await play(arrived))).toEqual(expected);
    }),
    { numRuns: 30 }
  )
);

test('whatever is sent, no report or critical result outlives a later retraction', () => {
  const state = fc.constantFrom('ordered', 'preliminary', 'final', 'corrected', 'retracted');
  const said = fc.tuple(fc.nat(5), state, state, fc.boolean());
  return fc.assert(
    fc.asyncProperty(fc.array(said, { maxLength: 6 }), fc.nat(6), async (all, position) => {
      const updates = all.map(([minute, T0, T1, hasPdf], n) =>
        news(minute, { T0, T1 }, { pdfs: hasPdf ? [`pdf${n}`] : [], ...(T0 !== 'ordered' && HIGH) })
      );
      updates.splice(position, 0, news(9, { T0: 'retracted', T1: 'retracted' }));
      const left = ending({ ...(await play([ORDER, ...updates])), waiting: [] });
      expect(left).toEqual(['T0 open', 'T1 open']);
    })
  );
});

test('a final with no time, after a retraction, is asked about', async () => {
  const untimed = { sentAt: null };
  const updates = [
    news(0, { T0: 'retracted' }, untimed),
    withPdf('late', 0, { T0: 'final' }, untimed),
  ];
  expect(ending(await play(updates))).toEqual(['T0 open', 'Should this PDF of LV-12 go out?']);
});

test('a correction takes its report down even while another of its tests is unknown', async () => {
  const updates = [
    withPdf('wrong', 1, { T0: 'final' }),
    withPdf('right', 2, { T0: 'corrected', NEW: 'final' }),
  ];
  expect(ending(await play(updates))).toEqual(['T0 open', 'Which test is “NEW”?']);
});

test('a test that staff cancelled stays so, and a result for it is asked about', async () => {
  const sample = moved(newSample(), 'receive');
  const cancelled = changed(
    sample,
    cancelTests(sample, ['T1'], { reason: 'Ordered twice', note: null }, 0)
  );
  expect((await play([ORDER], [cancelled])).words).toEqual([]);
  expect(ending(await play([news(1, { T1: 'final' })], [cancelled]))).toEqual([
    'T0 open',
    'A result came for LV-12',
  ]);
});

test('a correction that is not final yet takes the report down, in either order', async () => {
  const wrong = withPdf('wrong', 1, { T0: 'final' });
  const partly = news(2, { T0: 'corrected', 'PART-OF-T0': 'in_progress' });
  const right = withPdf('right', 3, { T0: 'final' });
  expect(ending(await play([wrong, partly]))).toEqual(['T0 open']);
  expect(ending(await play([partly, wrong]))).toEqual(['T0 open']);
  expect(ending(await play([wrong, partly, right]))).toEqual(['T0 right']);
  expect(ending(await play([right, partly, wrong]))).toEqual(['T0 right']);
});

test('a critical result is not lost to what is taken back of another analyte', async () => {
  const high = news(1, { T0: 'final' }, HIGH);
  const beside = news(2, { T0: 'final', 'PART-OF-T0': 'retracted' }, HIGH);
  expect(ending(await play([high, beside]))).toEqual(['T0 open', 'critical 7.1']);
  for (const updates of [[beside], [news(2, { T0: 'corrected' }), high]]) {
    expect((await play(updates)).waiting).toMatchObject([{ critical: true }]);
  }
});

describe('a folder’s PDF that a correction overtook', () => {
  const request = { at: START, bytes: 64_000 };
  const aged = (item, ageMs) => ({ item, originAt: originOf({ kind: item, ageMs }, request) });
  const correction = news(2, { T0: 'corrected' }, { message: aged('message', 60_000) });
  const printed = (name, ageMs) =>
    withPdf(name, 0, {}, { sentAt: null, printed: ['T0'], message: aged('report', ageMs) });

  // The second may only look newer because its request was slow.
  test.each([3_600_000, 54_000])(
    'is asked about at an age of %i ms, and the next goes out',
    async age => {
      const updates = [ORDER, correction, printed('stale', age)];
      const asked = 'Should this PDF of LV-12 go out?';
      expect(ending(await play(updates))).toEqual(['T0 open', 'T1 open', asked]);
      expect(ending(await play([...updates, printed('right', 0)]))).toEqual([
        'T0 right',
        'T1 open',
        asked,
      ]);
    }
  );
});

test('corrections with one time are told apart by what they say', async () => {
  function saying(content, pdfs = []) {
    const update = news(1, { T0: 'corrected' }, { pdfs });
    return { ...update, tests: [{ ...update.tests[0], content }] };
  }
  const printed = withPdf('second', 0, {}, { sentAt: null, printed: ['T0'] });
  const twice = [saying('5.1', ['first']), saying('4.1')];
  expect(ending(await play([twice[0], saying('5.1')]))).toEqual(['T0 first']);
  expect(ending(await play(twice))).toEqual(['T0 open']);
  expect(ending(await play([...twice, printed, saying('4.1')]))).toEqual(['T0 second']);
  expect(ending(await play([...twice, printed, saying('5.1')]))).toEqual(['T0 open']);
});

test('a correction that no longer flags a critical result goes out, and staff are asked once', async () => {
  const high = withPdf('wrong', 1, { T0: 'final' }, HIGH);
  const normal = withPdf('right', 2, { T0: 'corrected' });
  const left = ['T0 right', 'critical 7.1'];
  const asked = await play([high, normal]);
  expect(ending(asked)).toEqual([...left, 'Does the critical result of LV-12 still stand?']);
  expect(ending(await play([high, { ...normal, ...HIGH }]))).toEqual(left);

  const replies = [{ key: asked.waiting[0].waitsOn.key, reply: { kind: 'still_stands' } }];
  const repeat = news(2, { T0: 'corrected' });
  expect(ending(await play([high, { ...normal, message: { replies } }, repeat]))).toEqual(left);
});

test('a PDF that still shows a retracted test is asked about', async () => {
  const both = withPdf('both', 2, { T1: 'final' }, { printed: ['T0', 'T1'] });
  const { waiting } = await play([ORDER, news(1, { T0: 'retracted' }), both]);
  expect(waiting[0].waitsOn.detail).toBe('It may hold the result of T0 that was taken back.');
});

test('what the Desk would refuse is asked about, in the Desk’s words', async () => {
  const { waiting } = await play(
    [news(1, { T0: 'cancelled' })],
    [published(moved(newSample(), 'receive'))]
  );
  expect(waiting[0].waitsOn.detail).toBe(
    'Test 0 on LV-12 has a result, so it cannot be cancelled.'
  );
});

test('a test in several parts is final only when all are', async () => {
  const { words } = await play([
    withPdf('half', 1, { T0: 'final', 'PART-OF-T0': 'in_progress', FEE: 'final' }),
  ]);
  expect(words.at(-1)).toBe('Published a preliminary report of T0');
});

test('a critical result for a test that is left out does not vanish', async () => {
  const critical = [{ testCode: 'FEE', value: '9' }];
  const { waiting } = await play([ORDER, news(1, { FEE: 'final' }, { critical })]);
  expect(waiting).toMatchObject([{ critical: true }]);
});

test('a detail that cannot be read is left out, and that is said', async () => {
  const { words } = await play([{ ...ORDER, patient: { patientMobile: '12' } }]);
  expect(words).toEqual(['Registered LV-12, without the mobile, which could not be read']);
});

test.each([
  ['RAO, Mrs Mira', {}, true],
  ['Meera Rao', { hospitalNumber: 'U-7' }, false],
  ['Rao', {}, false],
  ['Rao', { hospitalNumber: 'U-7' }, true],
  ['Mira Rao', { patientSex: 'M' }, false],
  ['Mira Rao', { patientAge: '61' }, false],
])('%s with %j is Mira Rao, 34 F: %s', async (patientName, patient, isSame) => {
  const sample = newSample({ patientAge: '34', patientSex: 'F', hospitalNumber: 'U-7' });
  const { words } = await play(
    [news(1, {}, { sample: 'received', patientName, patient })],
    [sample]
  );
  expect(words).toEqual(isSame ? ['Received LV-12'] : []);
});

test('a baby may have grown older by the time of a message that gives no collection', async () => {
  const sample = newSample({ patientAge: '2 d', collectedAt: START });
  const later = news(14 * 24 * 60, {}, { sample: 'received', patient: { patientAge: '16 d' } });
  expect((await play([later], [sample])).words).toEqual([]);
  expect((await play([{ ...later, collectedAt: null }], [sample])).words).toEqual([
    'Received LV-12',
  ]);
});

describe('finding the tube', () => {
  const LINKS = { 'F-1': ['A-1'], 'F-2': ['A-2'], 'G-1': ['A-1', 'A-2'], 'B-1': ['A-1'] };
  function labelOf(ids, states = {}, fields = {}) {
    const idFields = ids.map(id => ({ field: id.split(' ')[0], value: id.split(' ')[1] }));
    const found = findLabel(news(0, states, { idFields, ...fields }), SOURCE, {
      isRegistered: code => code.startsWith('A'),
      labelsOf: ({ value }) => LINKS[value] ?? [],
    });
    return found.candidates ?? found;
  }

  test('its own code comes first, then another tube of the same sample, then a known id', () => {
    expect(labelOf(['SPM-2 c-9', 'OBR-3 F-1'])).toBe('C-9');
    expect(labelOf(['SPM-2 C-9', 'SPM-2 A-2'])).toBe('A-2');
    expect(labelOf(['SPM-2 B-1'])).toBe('A-1');
    expect(labelOf(['OBR-3 F-2', 'ORC-4 G-1'])).toBe('A-2');
  });

  test('anything less is asked', () => {
    expect(labelOf(['ORC-4 G-1'])).toEqual([]);
    expect(labelOf(['OBR-3 F-1', 'OBR-3 F-2'])).toEqual(['A-1', 'A-2']);
    expect(labelOf(['SPM-2 C-9', 'OBR-3 F-1'], { T0: 'retracted' })).toEqual(['A-1']);
    expect(labelOf(['OBR-2 A-1'], { T0: 'cancelled' }, { patientName: null })).toEqual(['A-1']);
  });
});
