import { partition } from 'es-toolkit/array/partition';

import { formatCount } from '@/lib/money';

import type { FieldValue } from '../update';

import { MAX_STATEMENTS, type Statement, Unreadable } from './statement';

/** One requisition can be accessioned as several samples. */
const REQUISITION_FIELDS = ['ORC-4', 'ServiceRequest.requisition'];

export function checkOrderCount(count: number) {
  if (count > MAX_STATEMENTS) {
    throw new Unreadable(
      `It has more than ${formatCount(MAX_STATEMENTS)} orders or tubes for one patient.`
    );
  }
}

/** Statements that share an id or a tube, directly or through others. */
function linked(statements: Statement[], counts: (id: FieldValue) => boolean): Statement[][] {
  let groups: { keys: Set<string>; members: Statement[] }[] = [];
  for (const statement of statements) {
    const { idFields, tubes = [], links = [] } = statement;
    const keys = [...idFields.filter(counts).map(it => it.value), ...tubes, ...links];
    const [joined, apart] = partition(groups, group => keys.some(key => group.keys.has(key)));
    groups = [
      ...apart,
      {
        keys: new Set([...keys, ...joined.flatMap(group => [...group.keys])]),
        members: [...joined.flatMap(group => group.members), statement],
      },
    ];
  }
  return groups.map(({ members }) => statements.filter(it => members.includes(it)));
}

const hasTube = (group: Statement[]) => group.some(it => it.tubes?.length);
const isNumbered = (group: Statement[]) => hasTube(group) || group.some(it => it.accessioned);
const severalHave = (groups: Statement[][], wanted: (id: FieldValue) => boolean) =>
  groups.filter(group => group.some(it => it.idFields.some(wanted))).length > 1;

/**
 * Parts one patient's statements by sample. A client numbers each test of a requisition, so they are
 * different samples only if the laboratory's own numbers or the tubes say so.
 */
export function bySample(statements: Statement[], codeField?: string | null): Statement[][] {
  const isOfSample = ({ field }: FieldValue) =>
    field === codeField || !REQUISITION_FIELDS.includes(field);
  const accessions = linked(statements, isOfSample).filter(isNumbered);
  const [numbered, rest] = partition(
    linked(
      statements,
      id => isOfSample(id) || !severalHave(accessions, it => it.value === id.value)
    ),
    isNumbered
  );
  // A tube that is given only once is every order's, unless they have codes of their own.
  const shareTube =
    numbered.filter(hasTube).length === 1 && !severalHave(numbered, it => it.field === codeField);
  if (numbered.length < 2 || shareTube) return [statements];
  return rest.length > 0 ? [...numbered, rest.flat()] : numbered;
}
