import { AppError } from '@/lib/errors';
import type { KeyValueStore } from '@/ports/storage';

const FORMAT = 1;

// An Android row fails near 2 MB, and a character can take three bytes.
const PART_LENGTH = 500_000;

/**
 * `cache/` can be fetched again, and gives way when the phone is full. `kept/` stays until
 * sign-out. `unsent/` also outlasts a forced sign-out.
 */
export type EntryName = `${'cache' | 'kept' | 'unsent'}/${string}`;

function split(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + PART_LENGTH;
    // Half an emoji would not survive the trip to native storage.
    if (/[\udc00-\udfff]/.test(text.charAt(end))) end++;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/** One user's data on this phone. Operations run one at a time, in the order asked. */
export function createMirror(storage: KeyValueStore, userId: string) {
  const root = `vialine/v${FORMAT}/${userId}/`;
  const partKey = (name: string, part: number) => `${root}${name}#${part}`;
  let queue: Promise<unknown> = Promise.resolve();
  let wiped = false;

  function inTurn<T>(work: () => Promise<T>): Promise<T> {
    const turn = queue.then(work, work);
    queue = turn;
    return turn;
  }

  async function partKeys(name: string) {
    const [head] = await storage.multiGet([root + name]);
    return Array.from({ length: Number(head?.[1] ?? 0) }, (_, part) => partKey(name, part));
  }

  async function removeWhere(matches: (name: string) => boolean) {
    const keys = await storage.getAllKeys();
    const doomed = keys.filter(key => key.startsWith(root) && matches(key.slice(root.length)));
    if (doomed.length > 0) await storage.multiRemove(doomed);
  }

  async function store(name: string, parts: string[]) {
    const leftOver = (await partKeys(name)).slice(parts.length);
    await storage.multiSet([
      ...parts.map((text, part): [string, string] => [partKey(name, part), text]),
      [root + name, String(parts.length)],
    ]);
    if (leftOver.length > 0) await storage.multiRemove(leftOver);
  }

  return {
    read: <T>(name: EntryName) =>
      inTurn(async (): Promise<T | null> => {
        const keys = await partKeys(name);
        if (keys.length === 0) return null;
        const text = (await storage.multiGet(keys)).map(([, part]) => part).join('');
        // On iOS, an app that is killed while an entry shrinks can be left with no value for it.
        return text ? JSON.parse(text) : null;
      }),

    write(name: EntryName, value: unknown): Promise<void> {
      const parts = split(JSON.stringify(value));
      return inTurn(async () => {
        if (wiped) return;
        await store(name, parts)
          .catch(() => removeWhere(it => it.startsWith('cache/')).then(() => store(name, parts)))
          .catch(() => {
            throw new AppError(
              'unexpected',
              'This phone is out of space. Free some and try again.'
            );
          });
      });
    },

    remove: (name: EntryName) =>
      inTurn(async () => storage.multiRemove([root + name, ...(await partKeys(name))])),

    /** Nothing is written after this, so that a late save cannot bring data back. */
    wipe: ({ keepUnsent }: { keepUnsent: boolean }) =>
      inTurn(() => {
        wiped = true;
        return removeWhere(name => !(keepUnsent && name.startsWith('unsent/')));
      }),
  };
}

export type Mirror = ReturnType<typeof createMirror>;
