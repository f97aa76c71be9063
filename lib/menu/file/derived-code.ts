import SearchableMap from 'minisearch/SearchableMap';

import { normalizeCode } from '@/lib/codes';
import { fnv1a } from '@/lib/fnv';
import type { LabTest } from '@/lib/menu/lab-test';

const PLAIN_NAME = /^[A-Z0-9 ]{1,18}$/;
const STEM_LENGTH = 12;
const SUFFIX_LENGTH = 5;

const fingerprint = (text: string) =>
  fnv1a(text).toString(36).padStart(SUFFIX_LENGTH, '0').slice(-SUFFIX_LENGTH);

const keyOf = (name: string) => normalizeCode(name).replace(/ ?([^A-Z0-9 ]) ?/g, '$1');
const stemOf = (key: string) =>
  (key.slice(0, STEM_LENGTH).match(/[A-Z0-9]+/g) ?? ['TEST']).join('-');

/**
 * A code made from the name alone, so that it survives a new order, price or letter case.
 * A short plain name is its own code. Any other ends in a fingerprint of the whole name, which
 * keeps "CD4+" apart from "CD4", and a long name's IgG apart from its IgM.
 */
export function deriveCode(name: string): string {
  const key = keyOf(name);
  if (PLAIN_NAME.test(key)) return key.replace(/ /g, '-');
  return `${stemOf(key)}-${fingerprint(key).toUpperCase()}`;
}

const FINGERPRINTED = new RegExp(`^(.{1,${STEM_LENGTH}})-[A-Z0-9]{${SUFFIX_LENGTH}}$`);
/** A laboratory's own codes are short, or else far from their tests' names. */
const LONG_CODE = 9;

const nearlySpells = (code: string, spelling: string) =>
  code.length >= LONG_CODE && new SearchableMap().set(spelling, true).fuzzyGet(code, 2).size > 0;

/** Whether a test's code was made from its name, as that is now or once was. */
export function hasDerivedCode(test: Pick<LabTest, 'code' | 'name' | 'formerNames'>): boolean {
  const { code, name, formerNames } = test;
  if ([name, ...(formerNames ?? [])].some(it => deriveCode(it) === code)) return true;
  // Without its former name, a test whose spelling was mended is known by what the code spells.
  const stem = FINGERPRINTED.exec(code)?.[1] ?? '';
  return nearlySpells(code, deriveCode(name)) || nearlySpells(stem, stemOf(keyOf(name)));
}
