import { normalizeCode } from '@/lib/codes';
import type { LabTest } from '@/lib/menu/lab-test';

import { type Field, sampleField, toField } from './field';
import { type SampleKind, sampleKind } from './sample-kind';

/** A test, read once for searching. */
export interface Entry {
  test: LabTest;
  /** Without its punctuation. */
  code: string;
  kind: SampleKind;
  isPackage: boolean;
  /** The title, then the aliases. */
  names: Field[];
  fields: Field[];
}

const PACKAGE = /profile|panel|package|check\s?-?up|combo/i;

export const bareCode = (code: string) => normalizeCode(code).replace(/[\s./_-]/g, '');

/** Where a name such as "Fever Panel: CBC, ESR, Widal" lists what it holds. */
function contentsOf(name: string): { start: number; list: string } {
  for (const { 0: opener, index: start } of name.matchAll(/[:([]|-\s|\s-|\binclud/gi)) {
    const rest = name.slice(start);
    const list = /^\((?:[^()]|\([^()]*\))*\)/.exec(rest)?.[0] ?? rest;
    const items = list.split(/[,+]/).length;
    const announced = PACKAGE.test(name.slice(0, start));
    if (announced ? items > 1 : start > 0 && items > 2 && !opener.includes('-'))
      return { start, list };
  }
  return { start: name.length, list: '' };
}

export function toEntry(test: LabTest): Entry {
  const { start, list } = contentsOf(test.name);
  const title = toField('title', test.name.replace(list, ' '.repeat(list.length)));
  const names = [title].concat(test.aliases.map(alias => toField('alias', alias)));
  const contents = [...list.matchAll(/[^,+]+/g)].map(item =>
    toField('content', item[0], start + item.index)
  );
  return {
    test,
    code: bareCode(test.code),
    kind: sampleKind(test),
    isPackage: contents.length > 0 || PACKAGE.test(title.text),
    names,
    fields: names.concat(contents, sampleField(test.sampleType)),
  };
}

export const ofKind = (kind?: SampleKind) => (entry: Entry) => !kind || entry.kind === kind;
