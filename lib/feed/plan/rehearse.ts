import { sampleIdOfBooking } from '@/lib/bookings/booking';
import type { LabSettings } from '@/lib/laboratory/settings';
import { withdrawReport } from '@/lib/reports/changes';
import { publishReport } from '@/lib/reports/publish';
import {
  applyChange,
  registerSample,
  sampleAfter,
  type Change,
  type Act as Request,
} from '@/lib/samples/change';
import { raiseCritical, retractCritical } from '@/lib/samples/critical-changes';
import { addFollowOn, followOnCodes } from '@/lib/samples/follow-on';
import { moveSample, recordArrival } from '@/lib/samples/moves';
import { addTests, cancelTests } from '@/lib/samples/order-changes';
import { codesOf, orderTest } from '@/lib/samples/ordered-test';
import { versionOf } from '@/lib/samples/report-part';
import { noteResults } from '@/lib/samples/results';
import type { Sample } from '@/lib/samples/sample';

import type { Act, Facts } from './facts';

function changeFor(act: Extract<Act, { sample: Sample }>, request: Request): Change | null {
  const { sample } = act;
  const { at } = request;
  switch (act.do) {
    case 'receive':
      return recordArrival(sample, at);
    case 'hold':
    case 'release':
    case 'reject':
      return moveSample(sample, { ...act, move: act.do, seen: sample.status }, at);
    case 'add':
      return addTests(sample, act.tests.map(orderTest), at);
    case 'cancel':
      return cancelTests(sample, act.testCodes, { reason: act.reason, note: null }, at);
    case 'note_results':
      return noteResults(sample, act.testCodes, act.stand ? at : null);
    case 'raise':
      return raiseCritical(sample, { ...act, note: null }, request);
    case 'retract':
      return retractCritical(sample, act.criticalId, act.reason, request);
    case 'withdraw':
      return withdrawReport(sample, act.version, act.reason);
    case 'publish': {
      const { choice, reason, path } = act;
      const file = { plainPath: path, letterheadPath: path, confirmedByAgent: false };
      return publishReport(
        sample,
        { ...choice, ...file, reason, seenVersion: versionOf(sample) },
        at
      );
    }
  }
}

/** The tube's samples as an act would leave them, by the rules that its operation uses. For trials. */
export function rehearse(act: Act, facts: Facts, request: Request, lab: LabSettings): Sample[] {
  const { samples, menu } = facts;
  if (act.do === 'register') {
    const known = [...menu.values()];
    const tests = act.entry.testCodes.flatMap(code => known.find(it => it?.code === code) ?? []);
    return [registerSample({ ...act.entry, id: request.id }, tests, request, lab).sample];
  }
  if (act.do === 'accept') {
    const { booking } = act;
    const tests = booking.tests.map(test => ({ ...test, turnaroundHours: null }));
    const entry = { ...booking, id: sampleIdOfBooking(booking.id), testCodes: codesOf(tests) };
    return [registerSample(entry, tests, request, lab).sample];
  }
  const { sample } = act;
  const after = (change: Change | null) =>
    samples.map(it =>
      change && it.id === sample.id ? sampleAfter(applyChange(it, change, request, lab)) : it
    );
  if (act.do !== 'add' || sample.status !== 'report_ready') return after(changeFor(act, request));

  const code = followOnCodes(sample)[samples.length - 1] ?? sample.code;
  const followOn = { id: request.id, code, tests: act.tests.map(orderTest) };
  const { change, steps } = addFollowOn(sample, followOn, request, lab);
  return [...after(change), sampleAfter(steps)];
}
