import { isIP, isIPv4 } from 'node:net';

import { z } from 'zod';

export const hostOf = (url: URL) => url.hostname.replace(/^\[|\]$/g, '').toLowerCase();

const isLoopback = (host: string) =>
  host === 'localhost' || host === '::1' || (isIPv4(host) && host.startsWith('127.'));

const text = z.string({ error: 'is missing' });

/** An address that has TLS, or else stays on this computer. */
const address = (plain: string, secure: string, example: string) =>
  text
    .refine(
      value =>
        new RegExp(`^(${plain}|${secure})://[^@?#]+$`, 'i').test(value) && URL.canParse(value),
      {
        error: `must be an address such as ${example}`,
      }
    )
    .transform(value => new URL(value))
    .pipe(
      z.custom<URL>().refine(url => url.protocol === `${secure}:` || isLoopback(hostOf(url)), {
        error: `must start with ${secure}://, since patient data leaves this computer only over TLS`,
      })
    );

const isPort = (value: string) => /^\d+$/.test(value) && Number(value) <= 65_535;

export const valuesSchema = z.object({
  FEED_URL: address('http', 'https', 'https://REGION-PROJECT.cloudfunctions.net/feed'),
  FEED_KEY: text.regex(/^[!-~]+$/, 'must be the key as Vialine showed it, with no spaces'),
  DATA_FOLDER: text.default('connector-data'),
  REPORTS_FOLDER: text.optional(),
  PRELIMINARY_FOLDER: text.optional(),
  SUBFOLDERS: z.stringbool({ error: 'must be yes or no' }).optional(),
  MLLP_PORT: text.refine(isPort, 'must be a port, such as 2575').transform(Number).optional(),
  MLLP_ADDRESS: text.refine(isIP, "must be one of this computer's IP addresses").optional(),
  MLLP_SENDERS: text
    .transform(list => list.split(/[\s,;]+/))
    .refine(list => list.every(isIP), 'must be IP addresses, with commas between')
    .optional(),
  MLLP_TLS_CERT: text.optional(),
  MLLP_TLS_KEY: text.optional(),
  ORDERS_URL: address('mllp', 'mllps', 'mllp://127.0.0.1:2576')
    .pipe(z.custom<URL>().refine(url => Number(url.port) > 0, 'must end with a port'))
    .optional(),
  ORDERS_TLS_CA: text.optional(),
  ORDERS_FOLDER: text.optional(),
  ORDERS_FORMAT: text
    .toLowerCase()
    .pipe(z.enum(['hl7', 'json'], 'must be hl7 or json'))
    .optional(),
});

export type Values = z.infer<typeof valuesSchema>;

/** A setting, and another that it means nothing without. */
const NEEDS: [keyof Values, keyof Values][] = [
  ['MLLP_ADDRESS', 'MLLP_PORT'],
  ['MLLP_SENDERS', 'MLLP_PORT'],
  ['MLLP_TLS_CERT', 'MLLP_PORT'],
  ['MLLP_TLS_CERT', 'MLLP_TLS_KEY'],
  ['MLLP_TLS_KEY', 'MLLP_TLS_CERT'],
  ['ORDERS_FORMAT', 'ORDERS_FOLDER'],
  ['ORDERS_FOLDER', 'ORDERS_FORMAT'],
];

const JOBS = [
  'REPORTS_FOLDER',
  'PRELIMINARY_FOLDER',
  'MLLP_PORT',
  'ORDERS_URL',
  'ORDERS_FOLDER',
] as const;

/** What is wrong with settings that are each right by themselves. */
export function clashesIn(values: Values): string[] {
  const has = (name: keyof Values) => values[name] !== undefined;
  const isOpen = !isLoopback(values.MLLP_ADDRESS ?? 'localhost');
  return [
    ...NEEDS.map(([name, other]) => has(name) && !has(other) && `${name} needs ${other}`),
    !JOBS.some(has) && `There is nothing to do. Set one of ${JOBS.join(', ')}`,
    isOpen &&
      !has('MLLP_TLS_CERT') &&
      'MLLP_ADDRESS needs MLLP_TLS_CERT and MLLP_TLS_KEY, since other computers are spoken to only over TLS',
    isOpen &&
      !has('MLLP_SENDERS') &&
      'MLLP_ADDRESS needs MLLP_SENDERS, or anyone on the network could publish a report',
    has('ORDERS_URL') && has('ORDERS_FOLDER') && 'Set ORDERS_URL or ORDERS_FOLDER, not both',
    has('ORDERS_TLS_CA') &&
      values.ORDERS_URL?.protocol !== 'mllps:' &&
      'ORDERS_TLS_CA needs an ORDERS_URL that starts with mllps://',
  ].filter(clash => clash !== false);
}
