const NOON = Date.parse('2027-01-08T12:00+05:30');

/** The modules afresh, on an `Intl` that refuses some zones as Hermes does, and counts its work. */
function onPhoneWithout(...unknown) {
  const { DateTimeFormat } = Intl;
  const asked = { times: 0 };
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (unknown.includes(options.timeZone)) throw new RangeError('Incorrect timeZone');
    const { format } = new DateTimeFormat(locale, options);
    return { format: date => ++asked.times && format(date) };
  });
  jest.resetModules();
  return {
    ...jest.requireActual('@/lib/laboratory/time-zone'),
    ...jest.requireActual('@/lib/laboratory/due-time'),
    ...jest.requireActual('@/lib/laboratory/settings'),
    asked,
  };
}

afterEach(() => jest.restoreAllMocks());

test('a phone that knows India only as Asia/Calcutta keeps its time', () => {
  const { clockAt, isKnownZone } = onPhoneWithout('Asia/Kolkata');
  expect(isKnownZone('Asia/Kolkata')).toBe(true);
  expect(clockAt(NOON, 'Asia/Kolkata').minutes).toBe(12 * 60);
});

test('a phone that does not know the zone goes by its own', () => {
  const { clockAt } = onPhoneWithout('Asia/Dhaka');
  const own = new Date(NOON);
  expect(clockAt(NOON, 'Asia/Dhaka').minutes).toBe(own.getHours() * 60 + own.getMinutes());
});

test('a box of 500 asks for no more offsets than the days that it spans', () => {
  const { dueFrom, DEFAULT_LAB_SETTINGS, asked } = onPhoneWithout();
  const timing = { turnaroundHours: 120, inWorkingDays: true, runDays: [2], cutOff: 840 };
  for (let n = 0; n < 500; n++) dueFrom(timing, NOON + n * 1000, DEFAULT_LAB_SETTINGS);
  expect(asked.times).toBeGreaterThan(0);
  expect(asked.times).toBeLessThan(20);
});
