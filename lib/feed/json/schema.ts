import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import { z } from 'zod';

import {
  parseAge,
  parseMobile,
  parseSex,
  saysNoMobile,
  saysNotStated,
} from '@/lib/samples/patient';
import { withoutInvisible } from '@/lib/text';

import { MAX_STATEMENTS } from '../reading/statement';
import { readTime } from '../reading/times';

/** Names and statuses are the same in any case, and with any mark between their words. */
const bare = (word: string) => word.toLowerCase().replace(/[\s_-]/g, '');
const isBlank = (value: unknown) => value === null || (typeof value === 'string' && !value.trim());

/** Follows the name of a field that was given twice, in two spellings. */
export const TWICE = ' (twice)';

/** A blank field counts as absent. An unknown one, or one given twice, is left for the schema to name. */
function forgiving<Shape extends z.ZodRawShape>(shape: Shape, shorthand?: keyof Shape) {
  const names = new Map(Object.keys(shape).map(name => [bare(name), name]));
  return z.preprocess(
    sent => {
      if (!isPlainObject(sent)) {
        return shorthand && typeof sent !== 'object' ? { [shorthand]: sent } : sent;
      }
      const fields = new Map<string, unknown>();
      for (const [key, value] of Object.entries(sent)) {
        const name = names.get(bare(key));
        if (!name) fields.set(key, value);
        else if (!isBlank(value)) fields.set(fields.has(name) ? key + TWICE : name, value);
      }
      return Object.fromEntries(fields);
    },
    z.strictObject(shape, 'must be an object')
  );
}

const text = z
  .union(
    [
      z.string(),
      z
        .number()
        .refine(
          it => Math.abs(it) <= Number.MAX_SAFE_INTEGER,
          'is too long for a number, so put it in quotes'
        ),
    ],
    {
      error: ({ input }) => (input === undefined ? 'is missing' : 'must be text'),
    }
  )
  .transform(value => withoutInvisible(String(value)).replaceAll('\0', '').trim())
  .pipe(z.string().min(1, 'is missing').max(1000, 'is too long'));

/** Text that `read` understands, or that says that there is nothing to give. */
const understood = <Value>(
  read: (text: string) => Value | null | undefined,
  problem: string,
  saysNothing: (text: string) => boolean = () => false
) =>
  text
    .refine(sent => saysNothing(sent) || (read(sent) ?? null) !== null, problem)
    .transform(sent => read(sent) ?? undefined)
    .optional();

const SYNONYMS = new Map([
  ['onhold', 'held'],
  ['canceled', 'cancelled'],
  ['provisional', 'preliminary'],
  ['amended', 'corrected'],
  ['withdrawn', 'retracted'],
  ['reportready', 'final'],
]);

const oneOf = <Status extends string>(statuses: readonly Status[]) =>
  understood(
    sent => statuses.find(it => bare(it) === (SYNONYMS.get(bare(sent)) ?? bare(sent))),
    `must be one of ${statuses.join(', ')}`
  );

const dated = (problem: string) =>
  understood(sent => (readTime(sent, 'UTC') === null ? null : sent), problem);
const time = dated('must be a time such as 2027-01-08T08:05 or 2027-01-08T08:05:00+05:30');

const yesOrNo = z
  .preprocess(sent => String(sent).trim(), z.stringbool('must be true or false'))
  .optional();

const OF_TESTS = [
  'ordered',
  'in_progress',
  'preliminary',
  'final',
  'corrected',
  'retracted',
  'rejected',
  'cancelled',
] as const;
const DROPS = ['rejected', 'cancelled', 'retracted'];
const OF_SAMPLES = ['collected', 'received', 'held', 'released'] as const;

export const isTestState = (status?: string): status is (typeof OF_TESTS)[number] =>
  OF_TESTS.some(it => it === status);

const testSchema = forgiving(
  {
    code: text,
    name: text.optional(),
    status: oneOf(OF_TESTS),
    reason: text.optional(),
    at: time,
    critical: z
      .preprocess(
        sent => (sent === false ? [] : [sent].flat()),
        z.array(
          text.refine(
            it => !/^(true|false|yes|no|y|n)$/i.test(it),
            'must be the result itself, with its unit'
          )
        )
      )
      .optional(),
  },
  'code'
);

/** Vialine's own JSON. Each message of an issue follows the name of its field. */
export const plainSchema = forgiving({
  id: text.optional(),
  sentAt: time,
  training: yesOrNo,
  code: text,
  client: text.optional(),
  status: oneOf([...OF_SAMPLES, ...OF_TESTS]),
  reason: text.optional(),
  patient: forgiving(
    {
      name: text.optional(),
      age: understood(parseAge, 'must be an age such as 34 or 9 months', saysNotStated),
      birthDate: dated('must be a date such as 1992-03-14'),
      sex: understood(parseSex, 'must be F, M or O', saysNotStated),
      mobile: understood(parseMobile, 'must be one phone number', saysNoMobile),
      hospitalNumber: text.optional(),
      ward: text.optional(),
    },
    'name'
  ).optional(),
  doctor: text.optional(),
  urgent: yesOrNo,
  collectedAt: time,
  receivedAt: time,
  tests: z
    .preprocess(
      sent => (typeof sent === 'string' ? sent.split(',', MAX_STATEMENTS + 1) : [sent].flat()),
      z.array(z.unknown()).max(MAX_STATEMENTS, 'is too long').pipe(z.array(testSchema))
    )
    .optional(),
  pdf: z.string('must be base64 text').optional(),
}).refine(({ status, tests }) => tests?.length !== 0 || !DROPS.includes(status ?? ''), {
  path: ['tests'],
  error: 'is empty. Leave it out to mean the whole sample',
});
