import { uniq } from 'es-toolkit/array/uniq';

import { registeredCodes } from '@/lib/reports/code-mentions';

import type { Identified } from './identity';
import { isNumber, type PrintedCode } from './read-codes';
import type { PageReading } from './read-pages';

/** The id of the sample that holds each registered code. A sample can hold a former code too. */
export type CodeOwners = ReadonlyMap<string, string>;

export interface PageCodes {
  /** This sample's code, as the page prints it. */
  own: string | null;
  others: string[];
}

const shape = (code: string) => code.replace(/\d/g, '9');

/** For each page, whether it has this sample's code, and which other samples' codes it has. */
export function checkCodes(
  pages: PageReading[],
  sample: Identified,
  owners: CodeOwners
): PageCodes[] {
  const labels = [sample.code, sample.tubeLabel ?? sample.code];
  const known = new Set([...owners.keys(), ...labels]);
  const isOwn = (code: string) => labels.includes(code) || owners.get(code) === sample.id;
  const registered = ({ readings }: PrintedCode) => registeredCodes([readings], known);
  const alike = ({ readings }: PrintedCode) =>
    readings.find(it => labels.map(shape).includes(shape(it)));

  const ownOn = ({ codes }: PageReading) => {
    const own = codes.filter(code => registered(code).some(isOwn));
    // Where a page says which number is the sample's, no other number on it is.
    const counts = (code: PrintedCode) =>
      !registered(code).every(isNumber) || !codes.some(it => it.label);
    return own.find(code => code.label) ?? own.find(counts);
  };
  const owns = pages.map(ownOn);

  /** A laboratory can give one sample a barcode and an accession number, each under its own label. */
  const isCompanion = (code: PrintedCode, own: PrintedCode) => {
    if (!code.label) return registered(code).every(isNumber);
    if (code.label === own.label || registered(code).some(it => !isNumber(it))) return false;
    return !alike(code) || (own.label !== null && !/sample|specimen/.test(code.label));
  };
  const companions = new Set(
    pages.flatMap(({ codes }, index) => {
      const own = owns[index];
      return own
        ? codes.filter(code => isCompanion(code, own)).map(code => `${code.label} ${code.readings}`)
        : [];
    })
  );

  return pages.map(({ codes }, index) => {
    const own = owns[index];
    const others = codes.flatMap(code => {
      const found = registered(code);
      if (found.some(isOwn)) return found.filter(it => !isOwn(it));
      if (companions.has(`${code.label} ${code.readings}`)) return [];
      const lookalike = alike(code);
      if (found.length > 0) return found;
      if (code.label) return lookalike ?? code.readings.slice(0, 1);
      return lookalike && !isNumber(lookalike) ? lookalike : [];
    });
    return { own: (own && registered(own).find(isOwn)) ?? null, others: uniq(others) };
  });
}
