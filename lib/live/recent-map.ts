/** A map that holds only the entries that were set most recently. */
export class RecentMap<Value> {
  private entries = new Map<string, Value>();

  constructor(private readonly most: number) {}

  get = (key: string): Value | undefined => this.entries.get(key);
  values = (): Value[] => [...this.entries.values()];
  clear = () => this.entries.clear();

  set(key: string, value: Value) {
    this.entries.delete(key);
    this.entries.set(key, value);
    const [oldest = key] = this.entries.keys();
    if (this.entries.size > this.most) this.entries.delete(oldest);
  }
}
