import { uniq } from 'es-toolkit/array/uniq';

import { countOf } from '@/lib/text';

/** How to tell a user that unsent items of one kind were lost. */
export interface LossWording {
  one: string;
  many: string;
  advice: string;
}

export interface Loss {
  /** Work that is not counted, such as a draft, has its own sentence. */
  wording: LossWording | string;
  /** Null if there is no telling how many. */
  count: number | null;
}

/** An item stays in the outbox until the server's answer comes, so a lost one may have arrived. */
export function describeLosses(losses: Loss[]) {
  const lines = losses.map(({ count, wording }) => {
    if (typeof wording === 'string') return wording;
    const { one, many, advice } = wording;
    const what = count === null ? `One or more ${many}` : countOf(count, one, many);
    return `${what} may not have been sent. ${advice}`;
  });
  return {
    title: 'Unsent work was lost',
    message: ['Some of what this phone had saved was damaged.', ...uniq(lines)].join('\n\n'),
  };
}
