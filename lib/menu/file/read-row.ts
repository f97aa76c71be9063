import { normalizeCode } from '@/lib/codes';
import { type LabTest, labTestSchema } from '@/lib/menu/lab-test';
import {
  valueOrBlank,
  nameOrBlank,
  oneLine,
  quoted,
  spoiledCode,
  type TableRecord,
} from '@/lib/tables';

import { splitAliases } from './aliases';
import { deriveCode } from './derived-code';
import { MENU_LAYOUT, type MenuField } from './layout';
import { parsePrice } from './price';
import { readTiming } from './read-timing';

export interface MenuRow {
  row: number;
  test: LabTest;
  /** What the row itself says. The rest of `test` is a default, which is fit only for a new test. */
  states: Record<'code' | 'sampleType' | 'runDays' | 'active' | 'everyAlias', boolean>;
  /** What it says and is not used. */
  notes: string[];
}

export interface RowProblem {
  row: number;
  message: string;
  /** The test that the row was about, where it names one. */
  code?: string;
}

const YES = /^(?:|y|yes|true|1|active|enabled)$/i;
const NO = /^(?:n|no|false|0|inactive|disabled|discontinued)$/i;

export function readRow(
  { row, values, fault }: TableRecord<MenuField>,
  headings: Record<'sampleType' | 'turnaround' | 'aliases', string>
): MenuRow | RowProblem {
  const name = oneLine(values.name);
  // "NA" is sodium, so only a code without a letter or digit counts as left blank.
  const ownCode = /^[-–—.?]*$/.test(values.code) ? '' : normalizeCode(values.code);
  const code = ownCode || (name ? deriveCode(name) : undefined);
  const problem = (message: string) => ({ row, message, code });

  if (fault) return problem(fault);
  if (!name) return problem('The test name is missing.');
  const about = (reason: string) => problem(`${quoted(name)}: ${reason}`);

  const spoiled = spoiledCode(ownCode);
  if (spoiled) return about(spoiled);
  const parsed = parsePrice(values.mrp);
  if ('problem' in parsed) return about(parsed.problem);
  const active = YES.test(values.active);
  if (!active && !NO.test(values.active)) {
    return about(`Under Active, write Yes or No, not ${quoted(values.active)}.`);
  }

  const sampleType = nameOrBlank(oneLine(values.sampleType));
  const tube = nameOrBlank(oneLine(values.tube));
  const preparation = valueOrBlank(values.preparation);
  const { timing, statesDays, notes } = readTiming(values, headings.turnaround);
  const checked = labTestSchema.safeParse({
    code,
    name,
    aliases: splitAliases(nameOrBlank(values.aliases)),
    // Many lists name only the tube, which then says what to draw.
    sampleType: sampleType || (headings.sampleType ? '' : tube),
    mrp: parsed.price,
    ...timing,
    active,
    ...(tube && { tube }),
    ...(preparation && { preparation }),
  });
  const states = {
    code: ownCode !== '',
    sampleType: sampleType !== '',
    runDays: statesDays,
    active: values.active !== '',
    everyAlias: headings.aliases === MENU_LAYOUT.aliases.label.toLowerCase(),
  };
  if (checked.success) return { row, test: checked.data, states, notes };
  // Length is the one rule of the schema that has not been checked above.
  const field = checked.error.issues[0]?.path[0] as MenuField;
  return about(`The text under ${MENU_LAYOUT[field].label} is too long.`);
}
