export type Entry = [name: string, value: unknown];

/** Turns an entry's old value into its new one. Its first parameter's type states the old shape. */
type Change = (old: never, consulted: unknown[]) => unknown;

/** Takes what a phone stores from the format before `to`. Only a step knows an old shape. */
export interface PhoneStep {
  to: number;
  /** Prefixes of the entries that are thrown away, because they can be fetched again. */
  fetchedAgain: string[];
  /** Some of those, which every change is first given, as each user had it. */
  consults?: string[];
  /** What an old entry's rows hold, as one entry or several. Its own row is first. */
  read(name: string, rows: (string | null)[]): Entry[];
  /** By an entry's name, or by a prefix that ends in a slash. Other entries are kept as they are. */
  changes: Record<string, Change>;
}
