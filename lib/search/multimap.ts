interface Lists<Value> {
  get(key: string): Value[] | undefined;
  set(key: string, values: Value[]): unknown;
}

export function append<Value>(lists: Lists<Value>, key: string, value: Value) {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}
