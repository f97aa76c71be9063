export const inGroupsOf = <T>(size: number, items: readonly T[]): T[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, group) =>
    items.slice(group * size, (group + 1) * size)
  );

export const unique = <T>(items: readonly T[]): T[] => [...new Set(items)];

interface Lists<Value> {
  get(key: string): Value[] | undefined;
  set(key: string, values: Value[]): unknown;
}

export function append<Value>(lists: Lists<Value>, key: string, value: Value) {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}
