import { nextStep } from '@/lib/desk/next-step';
import { rejectionNotes } from '@/lib/desk/rejection';
import { DEFAULT_LAB_SETTINGS } from '@/lib/laboratory/settings';
import { recordHandover, withdrawReport } from '@/lib/reports/changes';
import { sampleAfter } from '@/lib/samples/change';
import { closeCriticals, raiseCritical, retractCritical } from '@/lib/samples/critical-changes';
import { describeSample } from '@/lib/samples/describe';
import { editDetails } from '@/lib/samples/edit-details';
import { editSameTube } from '@/lib/samples/edit-same-tube';
import { addFollowOn } from '@/lib/samples/follow-on';
import { reopenRejection, replaceSample, resolveRejection } from '@/lib/samples/follow-ups';
import { leftBehind, newsOfLeaving } from '@/lib/samples/moved-sample';
import { moveSample } from '@/lib/samples/moves';
import { orderTest } from '@/lib/samples/ordered-test';
import { patientOf } from '@/lib/samples/patient-details';
import { recallNews } from '@/lib/samples/recall-news';
import { HOUR } from '@/lib/time';
import { changed, MORNING, moved, newSample, published } from '@/test/support/sample';

const ACT = { id: 'c', actorId: 'agent', at: MORNING };
const SIGNED = { how: 'acknowledged', words: 'Priya S', passedTo: null, actorId: 'u', at: MORNING };
const received = moved(newSample({ patientMobile: '+919876543210' }, [4, 72, 168]), 'receive');

const edit = (sample, fields) =>
  editDetails(
    sample,
    { ...patientOf(sample), testCodes: sample.testCodes, ...fields },
    sample.tests
  );
const sent = sample =>
  changed(
    sample,
    recordHandover(sample, { kind: 'send', actorId: 'u', at: MORNING }, [
      { version: 1, mobile: sample.patientMobile },
    ])
  );

function acknowledged(sample) {
  const result = { testCode: 'T0', value: '7.1', note: null };
  const raised = changed(sample, raiseCritical(sample, result, ACT));
  return changed(raised, closeCriticals(raised, ['c'], SIGNED));
}

describe('a critical result that was acknowledged', () => {
  const sample = acknowledged({ ...received, hospitalNumber: 'UH-1' });

  test.each([{ patientName: 'Sunita Rao' }, { code: 'LV-13' }, { hospitalNumber: 'UH-2' }])(
    'opens again after the correction %j',
    fields => {
      const change = edit(sample, fields);
      expect(change.news).toMatchObject({ tone: 'critical', always: true });
      expect(changed(sample, change).criticalAt).toBe(MORNING);
    }
  );

  test('is not closed by a signature for the name before each correction', () => {
    let now = sample;
    for (const patientName of ['Sunita Rao', 'Mira Rao', 'Sunita Rao']) {
      const seen = [now.criticals[0].id];
      now = changed(now, edit(now, { patientName }));
      expect(() => closeCriticals(now, seen, SIGNED)).toThrow('just been corrected');
    }
    expect(changed(now, closeCriticals(now, ['c-again3'], SIGNED)).criticalAt).toBeNull();
  });

  test('stays closed while the patient is plainly the same, and once it was retracted', () => {
    const retracted = changed(sample, retractCritical(sample, 'c', 'Wrong value', ACT));
    for (const [before, fields] of [
      [sample, { patientName: 'MIRA RAO', patientAge: '34', ward: '4B' }],
      [acknowledged(received), { hospitalNumber: 'UH-1' }],
      [retracted, { patientName: 'Sunita Rao' }],
    ]) {
      const change = edit(before, fields);
      expect([change.news, changed(before, change).criticalAt]).toEqual([undefined, null]);
    }
  });

  test('does not take the place of a recall in the same correction', () => {
    const fields = { patientName: 'Sunita Rao', patientMobile: '+919123456789' };
    expect(edit(sent(published(sample)), fields).news.title).toBe(
      'Critical result: check the patient. Mobile corrected: send the report again'
    );
  });

  test('is called back as loudly from an account that loses the sample', () => {
    const news = it => newsOfLeaving(leftBehind(it, MORNING), it.criticals);
    expect(news(sample)).toMatchObject({
      title: 'Critical result recalled: not your sample',
      tone: 'critical',
    });
    expect(news(sent(published(sample))).title).toMatch('Critical result and report recalled');
    expect(news(received).title).toBe('Moved to another account');
  });

  test('is pointed out before its test is rejected', () => {
    expect(rejectionNotes(sample, sample.testCodes)).toEqual([
      'The critical result stands until you retract it: Test 0',
    ]);
  });
});

describe('a preliminary report on a test that is rejected', () => {
  const early = testCodes => published(received, null, { testCodes, preliminary: true });

  test('is said to go for all of its tests', () => {
    expect(rejectionNotes(early(['T0', 'T1']), ['T1'])).toContain(
      'The report on these is withdrawn too: Test 0 · Test 1'
    );
  });

  test('stays recalled after the redraw, until that is marked as dealt with', () => {
    const rejected = moved(sent(early(['T1'])), 'reject');
    const redrawn = changed(rejected, replaceSample(rejected, { ...received, id: 's2' }));
    expect(redrawn).toMatchObject({ resolved: true, attention: 'resend' });
    const done = changed(redrawn, resolveRejection(redrawn));
    expect([done.attention, resolveRejection(done)]).toEqual([null, null]);
    expect(changed(done, reopenRejection(done))).toMatchObject({
      resolved: true,
      attention: 'resend',
    });
    expect(changed(rejected, resolveRejection(rejected)).attention).toBeNull();
  });

  test('is recalled when the record of its send comes late', () => {
    const request = { move: 'reject', seen: 'received', reason: 'Clotted', testCodes: ['T1'] };
    const before = changed(early(['T1']), moveSample(early(['T1']), request, MORNING));
    const after = sent(before);
    expect(recallNews(before, after).title).toBe('Report recalled: its test was rejected');
    expect(recallNews(after, sent(after))).toBeUndefined();
  });
});

describe('a correction of one sample on a tube', () => {
  const reported = published(received);
  const tests = [orderTest({ code: 'X', name: 'Extra', sampleType: 'Serum', turnaroundHours: 2 })];
  const made = addFollowOn(
    reported,
    { id: 's2', code: 'LV-12-A1', tests },
    ACT,
    DEFAULT_LAB_SETTINGS
  );
  const [first, followOn] = [changed(reported, made.change), sampleAfter(made.steps)];
  const carried = (other, sample, fields) =>
    editSameTube(other, sample, changed(sample, edit(sample, fields)));

  test('gives a follow-on the patient, the time and the label, but not the code or urgency', () => {
    const shared = { patientName: 'Sunita Rao', patientMobile: null, collectedAt: MORNING - HOUR };
    const change = carried(followOn, first, { ...shared, code: 'LV-13', urgent: true });
    expect(changed(followOn, change)).toMatchObject({
      ...shared,
      code: 'LV-12-A1',
      tubeLabel: 'LV-13',
      urgent: false,
      testCodes: ['X'],
    });
    expect(carried(followOn, first, { code: 'LV-13', urgent: true })).toBeNull();
  });

  test('recalls the first sample’s report from the old number', () => {
    const change = carried(sent(first), followOn, {
      patientMobile: '+919123456789',
      code: 'LV-14',
    });
    expect(change.news.title).toBe('Mobile corrected: send the report again');
    expect(change.set.timeline.find(it => it.kind === 'follow_on').note).toBe('LV-14');
  });
});

describe('a withdrawn test that cannot be run again', () => {
  const withdrawn = sample => changed(sample, withdrawReport(sample, 1, 'Wrong result'));
  const ENDED = { status: 'report_ready', awaitsCorrection: false, attention: 'rejected' };

  test('is rejected, while the status and the other results stay', () => {
    const first = published(received, null, { testCodes: ['T0'] });
    const sample = moved(withdrawn(published(first, null, { testCodes: ['T1', 'T2'] })), 'reject');
    expect(sample).toMatchObject({ ...ENDED, toSend: true });
    expect(sample.tests.map(it => it.state)).toEqual(['rejected', 'ready', 'ready']);
  });

  test('leaves a sample that claims no report, if it was the last', () => {
    const before = withdrawn(sent(published(received)));
    const change = moveSample(
      before,
      { move: 'reject', seen: 'report_ready', reason: 'Too old' },
      MORNING
    );
    expect(change.news).toMatchObject({ title: '3 tests rejected', always: true });
    const sample = changed(before, change);
    expect(sample).toMatchObject({ ...ENDED, toSend: false });
    expect(describeSample(sample, MORNING)).toMatchObject({
      label: 'Withdrawn',
      answer: { title: 'A new sample is needed' },
      row: { line: { text: 'Too old' }, also: [{ text: 'Recall the earlier report' }] },
      steps: [],
    });
    expect(nextStep(sample)).toBe('redraw');
    expect(() => moved(sample, 'reject')).toThrow('not possible');
  });
});
