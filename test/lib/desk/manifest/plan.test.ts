import { planManifest, verdictOn } from '@/lib/desk/manifest';
import { DEFAULT_LAB_SETTINGS } from '@/lib/laboratory/settings';
import { registerSample } from '@/lib/samples/change';
import { atOnce } from '@/lib/slices';

import { like, messages, read, stopTheClock } from './reading';

stopTheClock();

const HEADINGS = 'Code,Name,Tests,Mobile,UHID,Priority,Date';
const FIRST = 'S1,Asha Rao,CBC;ESR,9876543210,UH1,Urgent,19 Mar 9:00 am';

async function planAfterFirst(row, since) {
  const [{ registration, tests }] = (await read([HEADINGS, FIRST])).samples;
  const { sample } = registerSample(
    { ...registration, id: 's' },
    tests,
    {
      id: 'r',
      actorId: 'a',
      at: 1,
    },
    DEFAULT_LAB_SETTINGS
  );
  return atOnce(
    planManifest(
      await read([HEADINGS, row]),
      new Map([['S1', { ...sample, ...(typeof since === 'function' ? since(sample) : since) }]])
    )
  );
}

test.each([FIRST, 's1,ASHA RAO,ESR;CBC,,,,'])('%s is already registered', async row => {
  expect(await planAfterFirst(row)).toMatchObject({ fresh: [], same: [{ row: 2 }], problems: [] });
});

test('one more test and a new mobile are offered, and nothing else is touched', async () => {
  const { changed } = await planAfterFirst('S1,Asha Rao,CBC;VITD,9123456789,,,');
  expect(changed).toMatchObject([
    {
      changes: ['Adds Vitamin D', 'Mobile: +91 91234 56789 (was +91 98765 43210)'],
      kept: ['Not in the file, and kept: Erythrocyte Sedimentation Rate'],
      details: { testCodes: ['CBC', 'ESR', 'VITD'], hospitalNumber: 'UH1', urgent: true },
    },
  ]);
});

test('fewer tests and another time are shown, and change nothing', async () => {
  expect(await planAfterFirst('S1,Asha Rao,CBC,,,,19 Mar 10:00 am')).toMatchObject({
    changed: [],
    kept: [{ kept: like(/Erythrocyte/, /9:00 am; the file says 10:00 am/) }],
  });
});

test('a test that was cancelled since stays cancelled, and the preview says so', async () => {
  const since = ({ tests: [cbc, esr] }) => ({ tests: [cbc, { ...esr, state: 'cancelled' }] });
  expect((await planAfterFirst(FIRST, since)).kept).toMatchObject([
    { kept: ['In the file, but stays cancelled: Erythrocyte Sedimentation Rate'] },
  ]);
  expect((await planAfterFirst('S1,Asha Rao,CBC,,,,', since)).same).toHaveLength(1);
});

test.each([
  ['S1,Ravi Nair,CBC,,,,', {}, /already registered for Asha Rao\.$/],
  ['S1,Asha Rao,CBC,,UH2,,', {}, /hospital number UH1/],
  ['S1,Asha Rao,CBC,,,,20 Mar', {}, /sample of 19 Mar/],
  [FIRST, { clientAccountId: 'city' }, /another account/],
  [FIRST, { code: 'S11' }, /is now S11/],
  [FIRST, { status: 'rejected' }, /was rejected/],
  ['S1,Asha Rao,VITD,,,,', { status: 'report_ready' }, /already reported.*Adds Vitamin D/],
])('%s clashes with the sample (%j)', async (row, since, message) => {
  const plan = await planAfterFirst(row, since);
  expect(plan).toMatchObject({ fresh: [], same: [], changed: [], kept: [] });
  expect(messages(plan)).toEqual(like(message));
});

test('"No problems found" is said only of a file that goes in whole', () => {
  const clean = { fresh: 3, updates: 0, differing: 0, unanswered: 0, problems: 0, rowsLeftOut: 0 };
  expect(verdictOn(clean)).toMatchObject({ summary: 'No problems found', canApply: true });
  expect(verdictOn(clean, { thorough: false }).summary).toBe('Not fully checked yet');
  for (const concern of ['differing', 'unanswered', 'problems', 'rowsLeftOut']) {
    expect(verdictOn({ ...clean, [concern]: 1 }).summary).not.toMatch('No problems');
  }
  expect(verdictOn({ ...clean, unanswered: 1 }).canApply).toBe(false);
});
