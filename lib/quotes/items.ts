import { AppError } from '@/lib/errors';
import type { LabTest } from '@/lib/menu/lab-test';
import type { Menu } from '@/lib/menu/menu';
import { formatPrice } from '@/lib/money';

import type { QuoteItem } from './quote';

/** As in firestore.rules. */
export const MOST_ITEMS = 200;

export const toItem = ({ code, name, mrp }: LabTest): QuoteItem => ({ testCode: code, name, mrp });

export const withoutTest = (items: QuoteItem[], code: string): QuoteItem[] =>
  items.filter(item => item.testCode !== code);

/** Adds the test, or removes it if it is there: a quote never holds one twice. */
export function toggled(items: QuoteItem[], test: LabTest): QuoteItem[] {
  const others = withoutTest(items, test.code);
  if (others.length < items.length) return others;
  if (items.length >= MOST_ITEMS) {
    throw new AppError('too_large', `A quote holds at most ${MOST_ITEMS} tests.`);
  }
  return [...items, toItem(test)];
}

/** The items with the names and prices that the menu has now. */
export const repriced = (items: QuoteItem[], menu: Menu): QuoteItem[] =>
  items.map(item => {
    const test = menu.get(item.testCode);
    return test ? toItem(test) : item;
  });

/** A test is never deleted, so one that the menu lacks has only not reached this phone yet. */
export const isWithdrawn = (item: QuoteItem, menu: Menu): boolean =>
  menu.get(item.testCode)?.active === false;

/** The warning for a saved quote with tests that have been retired since, or null. */
export function describeWithdrawn(items: QuoteItem[], menu: Menu): string | null {
  const names = items.filter(item => isWithdrawn(item, menu)).map(item => item.name);
  if (names.length === 0) return null;
  const them = names.length === 1 ? 'it' : 'them';
  return `The laboratory no longer offers ${names.join(' · ')}. The total still includes ${them}.`;
}

/** A line for each way in which today's menu differs from these items. */
export const changesSince = (items: QuoteItem[], menu: Menu): string[] =>
  items.flatMap(item => {
    if (isWithdrawn(item, menu)) return `${item.name} is no longer offered`;
    const { name, mrp } = menu.get(item.testCode) ?? item;
    return [
      name === item.name ? [] : `${item.name} is now called ${name}`,
      mrp === item.mrp ? [] : `${name}: ${formatPrice(item.mrp)} → ${formatPrice(mrp)}`,
    ].flat();
  });
