import type { Menu } from '@/lib/menu/menu';
import { toPaise, toRupees } from '@/lib/money';
import type { LabTest } from '@/lib/schemas/lab-test';

export interface QuoteItem {
  testCode: string;
  name: string;
  mrp: number;
}

export const toItem = ({ code, name, mrp }: LabTest): QuoteItem => ({ testCode: code, name, mrp });

export const subtotalOf = (items: QuoteItem[]): number =>
  toRupees(items.reduce((paise, item) => paise + toPaise(item.mrp), 0));

/** The items with the names and prices that the menu has now. */
export const repriced = (items: QuoteItem[], menu: Menu): QuoteItem[] =>
  items.map(item => {
    const test = menu.get(item.testCode);
    return test ? toItem(test) : item;
  });
