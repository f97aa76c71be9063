import { z } from 'zod';

import { orNull, time } from '@/lib/fields';

import { codesOf, namesOf, orderedTestSchema } from './ordered-test';

export const REQUEST_KINDS = ['add', 'cancel', 'urgent'] as const;

/**
 * What a client asks the laboratory to do with a sample. One that is accepted or taken back leaves
 * the sample, and only its events remain.
 */
export const clientRequestSchema = z.object({
  id: z.string(),
  kind: z.enum(REQUEST_KINDS),
  tests: z.array(orderedTestSchema.pick({ code: true, name: true, sampleType: true, tube: true })),
  note: orNull(z.string()),
  askedBy: z.string(),
  askedAt: time,
  /** Staff decline a request. One lapses by itself when events overtake it. */
  state: z.enum(['open', 'declined', 'lapsed']),
  /** Why it was declined, or could no longer be met. */
  reason: orNull(z.string()),
});

export type ClientRequest = z.infer<typeof clientRequestSchema>;

/** What is asked for, whoever asks. */
export interface Wish {
  kind: ClientRequest['kind'];
  tests: { code: string; name: string }[];
}

/** Oldest first. */
export const openRequests = ({ requests }: { requests: ClientRequest[] }) =>
  requests.filter(it => it.state === 'open');

/** "Add Vitamin D · ESR" */
export const describeRequest = ({ kind, tests }: Wish): string =>
  kind === 'urgent' ? 'Make it urgent' : `${kind === 'add' ? 'Add' : 'Cancel'} ${namesOf(tests)}`;

/** Whether an open request asks for this test, or with no code, for anything of this kind. */
export const isAskedFor = (sample: { requests: ClientRequest[] }, kind: Wish['kind'], code = '') =>
  openRequests(sample).some(it => it.kind === kind && (!code || codesOf(it.tests).includes(code)));

/** What is left of these requests once this much is settled. */
export const withoutWish = (requests: ClientRequest[], { kind, tests }: Wish): ClientRequest[] =>
  requests.flatMap(request => {
    if (request.kind !== kind) return request;
    const left = request.tests.filter(it => !codesOf(tests).includes(it.code));
    return left.length > 0 ? { ...request, tests: left } : [];
  });
