import { z } from 'zod';

import {
  orderSchema,
  SLOWEST_BYTES_A_MS,
  type batchSchema,
  type heartbeatSchema,
} from '@/lib/feed/protocol';
import { parseJson } from '@/lib/json';

import { Problem } from './problem';
import type { Settings } from './settings/settings';
import type { Item } from './spool';

export type Order = z.infer<typeof orderSchema>;

/** The server will never take this request, however often it is sent. */
export class Refusal extends Problem {}

const FINAL = [400, 413];
const MEANINGS: Record<number, string> = {
  400: 'the server could not read it',
  401: 'the server does not know FEED_KEY, which may have been replaced or revoked',
  404: 'there is no feed at FEED_URL',
  409: 'the server is being upgraded',
  413: 'it is too large for the server',
  429: 'the server asked for a pause',
};
const NOT_THE_FEED = 'what answers at FEED_URL is not the feed';
const LONGEST_PAUSE_MS = 300_000;

/** Longer than the function may run, plus the time that the body takes on a weak link. */
const patienceMs = (bytes: number) => 130_000 + Math.round(bytes / SLOWEST_BYTES_A_MS);

const ageOf = (originAt = Date.now()) => Math.max(0, Math.round(Date.now() - originAt));

function failureOf({ status, headers }: Response): Problem {
  const message = `${MEANINGS[status] ?? 'the server did not take it'} (HTTP ${status})`;
  if (FINAL.includes(status)) return new Refusal(message);
  const pauseMs = Number(headers.get('Retry-After')) * 1000 || 0;
  return new Problem(message, Math.min(pauseMs, LONGEST_PAUSE_MS));
}

/** The feed function, as the connector calls it. */
export function openFeed({ url, key }: Settings['feed'], stopping: AbortSignal) {
  async function request(path: string, body?: string | Buffer, headers?: Record<string, string>) {
    stopping.throwIfAborted();
    const attempt = new AbortController();
    const giveUp = () => attempt.abort(new Problem('the server did not answer in time'));
    const timer = setTimeout(giveUp, patienceMs(body?.length ?? 0));
    stopping.addEventListener('abort', giveUp);
    try {
      const response = await fetch(`${url}/${path}`, {
        method: body === undefined ? 'GET' : 'POST',
        headers: { Authorization: `Bearer ${key}`, ...headers },
        body: body as BodyInit | undefined,
        // A redirect could lead anywhere, and off TLS.
        redirect: 'manual',
        signal: attempt.signal,
      });
      const answer = await response.text();
      if (!response.ok) throw failureOf(response);
      // A web site says 200 to anything, and the item would then be deleted.
      if (!/^\s*(\{|MSH|FHS|BHS|$)/.test(answer)) throw new Problem(NOT_THE_FEED);
      return answer;
    } finally {
      clearTimeout(timer);
      stopping.removeEventListener('abort', giveUp);
    }
  }

  const post = (path: string, json: object) =>
    request(path, JSON.stringify(json), { 'Content-Type': 'application/json' });

  const sendAlone = ({ kind, fileName, originAt, bytes }: Item) =>
    request(kind, bytes, {
      'Content-Type': 'application/octet-stream',
      'X-Age-Ms': String(ageOf(originAt)),
      ...(fileName && { 'X-File-Name': encodeURIComponent(fileName) }),
    });

  const sendTogether = (items: Item[]) =>
    post('batch', {
      items: items.map(({ kind, fileName, originAt, bytes }) => ({
        kind,
        fileName,
        ageMs: ageOf(originAt),
        base64: bytes.toString('base64'),
      })),
    } satisfies z.input<typeof batchSchema>);

  return {
    /** Resolves once the server has stored them all. */
    async send(items: [Item, ...Item[]]) {
      const answer = await (items.length > 1 ? sendTogether(items) : sendAlone(items[0]));
      if (!answer.trim()) throw new Problem(NOT_THE_FEED);
    },
    heartbeat: (standing: z.input<typeof heartbeatSchema>) => post('heartbeat', standing),
    async orders(): Promise<Order[]> {
      const answer = parseJson(z.object({ orders: z.array(orderSchema) }), await request('orders'));
      if (!answer) throw new Problem(NOT_THE_FEED);
      return answer.orders;
    },
    ordersTaken: (ids: string[]) => post('orders/taken', { ids }),
  };
}

export type Feed = ReturnType<typeof openFeed>;
