import { DEMO_MENU } from '@/dev/demo/menu';
import { causeForSender, messagesAsking, sourceHeadline, standingOf } from '@/lib/feed/describe';
import { fieldChoices } from '@/lib/feed/field-choices';
import { needsNudge, troubleOf } from '@/lib/feed/source';
import { suggestAccount, suggestTest } from '@/lib/feed/suggest';
import { createMenuSearch } from '@/lib/menu/search';
import { dotted } from '@/lib/text';
import { MINUTE } from '@/lib/time';

const now = Date.parse('2027-01-08T10:00Z');
const source = { keyEnd: 'abcd', trial: false, heartbeat: null, lastMessageAt: now, days: {} };
const beat = (minutesAgo, oldestMs = null, failing = []) => ({
  heartbeat: { at: now - minutesAgo * MINUTE, queued: 3, oldestMs, refused: 0, failing },
});

test.each([
  [beat(1), true, 'live'],
  [beat(4), true, 'silent'],
  [beat(4), false, 'unknown'],
  [beat(0, 9 * MINUTE), true, 'troubled'],
  [{ ...beat(4), keyEnd: null }, true, 'no_key'],
  [{ trial: true }, true, 'trial'],
  [{ lastMessageAt: null }, true, 'ready'],
])('a source with %j, seen in touch (%s), is %s', (fields, inTouch, standing) => {
  expect(standingOf({ ...source, ...fields }, now, inTouch)).toBe(standing);
});

test('a connector that cannot read its folder is not called live', () => {
  const blind = { ...source, ...beat(0, null, ['Reading REPORTS_FOLDER']) };
  expect([standingOf(blind, now, true), troubleOf(blind, now)]).toEqual([
    'troubled',
    'The connector keeps failing at “Reading REPORTS_FOLDER”.',
  ]);
});

test.each([
  [0, false, {}, false],
  [5, false, {}, true],
  [60, false, {}, false],
  [60, true, {}, true],
  [5, true, beat(0), false],
  [5, true, { keyEnd: null }, false],
])(
  'quiet for %i minutes, with questions (%s) and %j, needs a nudge: %s',
  (minutes, asks, fields, needs) => {
    const quiet = { ...source, ...fields, lastMessageAt: now - minutes * MINUTE };
    expect(needsNudge(quiet, asks, now)).toBe(needs);
  }
);

test('a key is not told whose sample it has named', () => {
  const cause = dotted('The patient does not match', 'LV-12 is Mira Rao, 34 F here.');
  expect([cause, null].map(causeForSender)).toEqual(['The patient does not match', null]);
});

test('messages that only wait their turn are not said to be set aside', () => {
  expect(messagesAsking({ waiting: 3, sent: null })).toBe('3 messages');
  expect(messagesAsking({ waiting: 3, sent: { code: 'K' } })).toBe('the messages with “K”');
});

test('the headline counts today by the laboratory’s calendar, and all that still waits', () => {
  const busy = { ...source, days: { '2027-01-08': { received: 1912, asked: 8, setAside: 1 } } };
  const rows = [{ waiting: 6 }, { waiting: 2 }];
  expect(sourceHeadline(busy, { rows, complete: true }, now, 'Asia/Kolkata')).toEqual({
    above: 'Last message just now',
    title: '1,912 updates today',
    below: '1,903 went through by themselves. 1 was set aside. 8 wait for you.',
  });
  expect(sourceHeadline(busy, { rows, complete: false }, now, 'Pacific/Kiritimati')).toMatchObject({
    title: 'No updates today',
    below: 'At least 8 wait for you.',
  });
});

test('a test is suggested by its name, and not by a code that means another here', () => {
  const search = createMenuSearch(DEMO_MENU);
  expect(suggestTest(search, { code: 'K', name: '25-OH Vit D' }).code).toBe('VITD');
  expect(suggestTest(search, { code: 'ZZQX', name: null })).toBeUndefined();
});

test('a client is suggested only if one account fits', () => {
  const accounts = ['Northside Diagnostics', 'City Hospital', 'City Clinic'].map(name => ({
    name,
    active: true,
  }));
  const suggested = code => suggestAccount(accounts, { code, name: null })?.name;
  expect(['NORTH2', 'CITY-HOSP', 'CITY', '17'].map(suggested)).toEqual([
    'Northside Diagnostics',
    'City Hospital',
    undefined,
    undefined,
  ]);
});

test('fields are offered from HL7 and FHIR alone, with the one in use', () => {
  const message = (kind, field, value) => ({ kind, idFields: [{ field, value }] });
  const messages = [message('JSON', 'code', 'LV-1'), message('HL7 ORU^R01', 'OBR-3', 'LV-2')];
  expect(fieldChoices(messages, 'idFields', 'SPM-2')).toMatchObject([
    { field: 'OBR-3', examples: ['LV-2'] },
    { field: 'SPM-2', examples: [] },
  ]);
});
