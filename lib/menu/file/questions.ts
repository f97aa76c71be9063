import { filterInSteps, type Work } from '@/lib/slices';
import { headingOf, headingWords, quoted, readRecords, type Table } from '@/lib/tables';

import { MENU_LAYOUT, NAMES_PATIENT_PRICE, NAMES_TRADE_PRICE, type MenuField } from './layout';
import { parseTurnaround } from './turnaround';

export interface MenuAnswers {
  payer?: 'patient' | 'client';
  unit?: 'hours' | 'days' | 'working days' | 'unknown';
}

/** Something in a price list that can be read in two ways. It is asked once for the whole file. */
export interface MenuQuestion {
  key: keyof MenuAnswers;
  title: string;
  note: string;
  options: { value: MenuAnswers[keyof MenuAnswers]; label: string }[];
}

const shownHeading = ({ headings, columns }: Table<MenuField>, field: MenuField) =>
  quoted(headings[columns[field] ?? -1] ?? '');

function askWhoPays(table: Table<MenuField>): MenuQuestion | null {
  const title = table.titles.find(text => NAMES_TRADE_PRICE.test(headingWords(text)));
  if (!title || NAMES_PATIENT_PRICE.test(headingOf(table, 'mrp'))) return null;
  return {
    key: 'payer',
    title: `Is ${shownHeading(table, 'mrp')} the patient’s price?`,
    note: `The list says ${quoted(title)}. Clients will quote these prices to patients.`,
    options: [
      { value: 'patient', label: 'Yes, patients pay this' },
      { value: 'client', label: 'No' },
    ],
  };
}

function* askUnit(table: Table<MenuField>): Work<MenuQuestion | null> {
  const heading = headingOf(table, 'turnaround');
  const cells = (yield* readRecords(table, MENU_LAYOUT)).flatMap(({ values, setAside }) =>
    setAside ? [] : values.turnaround
  );
  const bare = yield* filterInSteps(
    [...new Set(cells)],
    text => !parseTurnaround(text, heading) && parseTurnaround(text, 'hours')
  );
  if (bare.length === 0) return null;
  const examples = bare.slice(0, 3).map(text => quoted(text));
  return {
    key: 'unit',
    title: `Is ${shownHeading(table, 'turnaround')} in hours or days?`,
    note: `It has numbers with no unit, such as ${examples.join(', ')}.`,
    options: [
      { value: 'hours', label: 'Hours' },
      { value: 'days', label: 'Days' },
      { value: 'working days', label: 'Working days' },
      { value: 'unknown', label: 'Leave them out' },
    ],
  };
}

export function* menuQuestions(table: Table<MenuField>): Work<MenuQuestion[]> {
  return [askWhoPays(table), yield* askUnit(table)].filter(question => question !== null);
}

/** Whether the answers let the list be imported. A client's prices never are. */
export const mayImport = (questions: MenuQuestion[], answers: MenuAnswers): boolean =>
  questions.every(({ key }) => answers[key]) && answers.payer !== 'client';
