import { createMenuLookup, MANIFEST_LAYOUT, readManifest } from '@/lib/desk/manifest';
import { createMenuSearch } from '@/lib/menu/search';
import { atOnce } from '@/lib/slices';
import { openTable } from '@/lib/tables';
import { lines } from '@/test/lib/tables/files';

export const at = text => new Date(text).getTime();
export const MENU = Object.entries({
  CBC: 'Complete Blood Count',
  ESR: 'Erythrocyte Sedimentation Rate',
  GF: 'Glucose, Fasting',
  GP: 'Glucose, Post-Prandial',
  DG: 'Dengue IgG',
  DM: 'Dengue IgM',
  CAL: 'Calcium',
  NA: 'Sodium',
  HIV: 'HIV 1 & 2',
  VDRL: 'Syphilis Screen',
  PT: 'Prothrombin Time',
  UPT: 'Pregnancy Test',
  LIP: 'Lipid Profile',
  VITD: 'Vitamin D',
}).map(([code, name]) => ({
  code,
  name,
  aliases: [],
  sampleType: '',
  mrp: 100,
  turnaroundHours: 6,
  active: true,
}));
export const CONTEXT = {
  clientAccountId: 'centre',
  collectedAt: at('2026-03-20T08:00'),
  accounts: [
    { id: 'centre', name: 'Lakeview Collection Centre' },
    { id: 'city', name: 'City Hospital' },
    { id: 'north', name: 'Northside Diagnostics' },
    { id: 'north2', name: 'Northside Clinic' },
  ],
  menu: atOnce(createMenuLookup(MENU, createMenuSearch(MENU))),
};

export const readBytes = async (bytes, answers, context) =>
  atOnce(
    readManifest(
      await openTable(bytes, 'box', MANIFEST_LAYOUT),
      { ...CONTEXT, ...context },
      answers
    )
  );
export const read = (rows, ...rest) => readBytes(lines(...rows), ...rest);
export const registered = ({ samples }, field) =>
  samples.map(({ registration }) => registration[field]);
export const messages = ({ problems }) => problems.map(({ row, message }) => `${row} ${message}`);
export const like = (...patterns) => patterns.map(pattern => expect.stringMatching(pattern));

export function stopTheClock() {
  beforeAll(() => jest.spyOn(Date, 'now').mockReturnValue(at('2026-03-20T11:00')));
  afterAll(() => jest.restoreAllMocks());
}
