/** What differs from the record as the form opened it, so that saving undoes nobody else's change. */
export const editsTo = <Fields extends object>(seen: NoInfer<Fields>, fields: Fields) =>
  Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== seen[name as keyof Fields])
  ) as Partial<Fields>;
