import { partition } from 'es-toolkit/array/partition';

import { formatCount } from '@/lib/money';

import { MAX_STATEMENTS, type Statement, Unreadable } from './statement';

export function checkOrderCount(count: number) {
  if (count > MAX_STATEMENTS) {
    throw new Unreadable(
      `It has more than ${formatCount(MAX_STATEMENTS)} orders or tubes for one patient.`
    );
  }
}

/** Statements that share an id or a tube, directly or through others. */
function linked(statements: Statement[]): Statement[][] {
  let groups: { keys: Set<string>; members: Statement[] }[] = [];
  for (const statement of statements) {
    const { idFields, tubes = [], links = [] } = statement;
    const keys = [...idFields.map(it => it.value), ...tubes, ...links];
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

/**
 * Parts one patient's statements by sample. A client numbers each test of a requisition, so they are
 * different samples only if the laboratory's own numbers or the tubes say so.
 */
export function bySample(statements: Statement[]): Statement[][] {
  const groups = linked(statements);
  const hasTube = (group: Statement[]) => group.some(it => it.tubes?.length);
  const [numbered, rest] = partition(
    groups,
    group => hasTube(group) || group.some(it => it.accessioned)
  );
  if (numbered.length < 2 || groups.filter(hasTube).length === 1) return [statements];
  return rest.length > 0 ? [...numbered, rest.flat()] : numbered;
}
