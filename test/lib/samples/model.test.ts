import fc from 'fast-check';

import { AppError } from '@/lib/errors';
import { DEFAULT_LAB_SETTINGS } from '@/lib/laboratory/settings';
import { withdrawReport } from '@/lib/reports/changes';
import { publishReport } from '@/lib/reports/publish';
import { applyChange, sampleAfter } from '@/lib/samples/change';
import { raiseCritical } from '@/lib/samples/critical-changes';
import { editDetails } from '@/lib/samples/edit-details';
import { addFollowOn } from '@/lib/samples/follow-on';
import { replaceSample, resolveRejection } from '@/lib/samples/follow-ups';
import { moveSample, recordArrival } from '@/lib/samples/moves';
import { addTests, cancelSample, cancelTests, checkAddable } from '@/lib/samples/order-changes';
import { codesOf, orderTest } from '@/lib/samples/ordered-test';
import { askFor, decline, findRequest, grant, takeBack } from '@/lib/samples/requests';
import { MINUTE } from '@/lib/time';
import { MORNING, newSample } from '@/test/support/sample';
import { faultsOf, MENU, play, SEED, sequences } from '@/test/support/sample-model';

const TESTS = MENU.map((code, n) =>
  orderTest({ code, name: code, sampleType: 'Serum', turnaroundHours: 4 + 10 * n })
);
const testsWith = (codes, own = []) =>
  codes.map(code => [...own, ...TESTS].find(test => test.code === code));

function add(sample, codes, act) {
  const tests = testsWith(codes);
  if (sample.status !== 'report_ready') return addTests(sample, tests, act.at);
  checkAddable(sample, tests, []);
  const followOn = { id: act.id, code: 'LV-12-A1', tests };
  const { change, steps } = addFollowOn(sample, followOn, act, DEFAULT_LAB_SETTINGS);
  expect(faultsOf(sampleAfter(steps))).toEqual([]);
  return change;
}

/** The rule behind each operation. */
const RULES = {
  move: (sample, it, { at }) => moveSample(sample, { ...it, ...it.samples[0] }, at),
  receiveByCode: (sample, _, { at }) => recordArrival(sample, at),
  redraw: (sample, { testCodes }, { id }) => replaceSample(sample, { ...sample, id, testCodes }),
  publish: (sample, it, { id, at }) =>
    publishReport(sample, { ...it, plainPath: id, letterheadPath: id }, at),
  withdrawReport: (sample, it) => withdrawReport(sample, it.version, it.reason),
  addTests: (sample, it, act) => add(sample, it.testCodes, act),
  cancelTests: (sample, it, { at }) => cancelTests(sample, it.testCodes, it, at),
  cancelSample: (sample, it, { at }) => cancelSample(sample, it, at),
  edit(sample, { details, seenVersion }) {
    if (seenVersion !== sample.detailsVersion) throw new AppError('conflict');
    return editDetails(sample, details, testsWith(details.testCodes, sample.tests));
  },
  raiseCritical,
  ask: (sample, it, { id, actorId, at }) =>
    askFor(sample, {
      ...it,
      id,
      tests: testsWith(it.testCodes ?? []),
      askedBy: actorId,
      askedAt: at,
    }),
  takeBackRequest: (sample, it) => takeBack(sample, findRequest(sample, it.askId)),
  acceptRequest(sample, it, act) {
    const request = findRequest(sample, it.askId);
    return request.kind === 'add'
      ? add(sample, codesOf(request.tests), act)
      : grant(sample, request, act.at);
  },
  declineRequest: (sample, it) => decline(sample, findRequest(sample, it.askId), it),
  resolve: resolveRejection,
};

test('every promise holds through any sequence of acts, however stale their views', async () => {
  const kinds = new Set();
  const property = fc.asyncProperty(sequences(40), async steps => {
    const testCodes = MENU.slice(0, 3);
    let [sample, at] = [{ ...newSample(), testCodes, tests: testsWith(testCodes) }, MORNING];
    // Knowing a repeat is the server's work.
    const once = steps.map(step => ({ ...step, repeat: false }));
    const { timeline } = await play(sample, once, async ({ name, agent, input }) => {
      const act = { id: input.requestId, actorId: `agent-${agent}`, at: (at += MINUTE) };
      const change = RULES[name](sample, input, act);
      if (change) sample = sampleAfter(applyChange(sample, change, act, DEFAULT_LAB_SETTINGS));
      return sample;
    });
    timeline.forEach(event => kinds.add(event.kind));
  });
  await fc.assert(property, { seed: SEED, numRuns: 1000, endOnFailure: true });
  expect([...kinds]).toEqual(
    expect.arrayContaining(['publish', 'correct_report', 'cancel', 'follow_on', 'lapse', 'replace'])
  );
});
