import { range } from 'es-toolkit/math/range';

import { readCounter, sumOf } from '@/functions/core/counters';
import { db } from '@/functions/core/firestore';
import type { Handler } from '@/functions/core/serve';
import { readLabSettings } from '@/functions/laboratory/settings';
import { testRef } from '@/functions/menu/write-tests';
import { monthCounter } from '@/functions/samples/month-counts';
import { dateAt } from '@/lib/laboratory/time-zone';
import { monthAfter } from '@/lib/month/calendar';
import type { monthCalls } from '@/lib/month/contract';
import { figuresOf, headlineOf, MONTHS_IN_TREND, type Ranked } from '@/lib/month/figures';

import { accountPath, checkScope, readNames } from './scope';

const testPath = (code: string) => testRef(code).path;

async function named(rows: Ranked[], pathOf: (id: string) => string): Promise<Ranked[]> {
  const names = await readNames(rows.map(row => pathOf(row.id)));
  return rows.map(row => ({ ...row, name: names.get(pathOf(row.id)) ?? row.name }));
}

/** The counts can run to a row for every test and client, so only what is shown goes to the phone. */
export const figures: Handler<typeof monthCalls.figures> = async (input, caller) => {
  const { month, clientAccountId } = input;
  checkScope(caller, clientAccountId);
  const asOf = Date.now();
  const headline = async (it: string) =>
    headlineOf(it, await sumOf(monthCounter(it, clientAccountId)));
  const [{ timeZone }, tally, earlier] = await Promise.all([
    readLabSettings(db),
    readCounter(monthCounter(month, clientAccountId)),
    Promise.all(range(1 - MONTHS_IN_TREND, 0).map(back => headline(monthAfter(month, back)))),
  ]);
  const counted = figuresOf(month, tally);
  const [mostRejected, mostLate] = await Promise.all([
    named(counted.mostRejected, accountPath),
    named(counted.mostLate, testPath),
  ]);
  const today = dateAt(asOf, timeZone);
  return { ...counted, mostRejected, mostLate, earlier, clientAccountId, asOf, today, timeZone };
};
