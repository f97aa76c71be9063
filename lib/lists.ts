export const inGroupsOf = <T>(size: number, items: readonly T[]): T[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, group) =>
    items.slice(group * size, (group + 1) * size)
  );

export const unique = <T>(items: readonly T[]): T[] => [...new Set(items)];
