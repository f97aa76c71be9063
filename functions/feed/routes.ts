import { randomBytes } from 'node:crypto';

import { sumBy } from 'es-toolkit/math/sumBy';
import type { HttpsFunction, Request } from 'firebase-functions/https';

import { toSafeError } from '@/functions/core/failures';
import { parseInput } from '@/lib/contract';
import { AppError, type ErrorKind } from '@/lib/errors';
import { acknowledge } from '@/lib/feed/hl7/acknowledge';
import { originOf } from '@/lib/feed/origin';
import {
  ageSchema,
  batchSchema,
  heartbeatSchema,
  ITEM_KINDS,
  MAX_BATCH_BYTES,
  MAX_MESSAGE_BYTES,
  MAX_MESSAGES_A_MINUTE,
  MAX_MESSAGES_A_REQUEST,
  takenSchema,
} from '@/lib/feed/protocol';
import { splitMessages } from '@/lib/feed/split-messages';
import { countOf } from '@/lib/text';
import { MINUTE } from '@/lib/time';

import { readAhead, takeIn } from './intake';
import { admit } from './keys';
import { markTaken, offerOrders } from './orders';
import type { Run } from './run';
import { noteHeartbeat } from './sources';
import { startsMinute, type Item } from './store';

type Response = Parameters<HttpsFunction>[1];

const STATUSES: Partial<Record<ErrorKind, number>> = {
  invalid: 400,
  signed_out: 401,
  not_found: 404,
  wrong_format: 409,
  too_large: 413,
};
const READ_AHEAD_BYTES = 16_000;

const tooLarge = (most: string) => new AppError('too_large', `One request takes at most ${most}.`);
const isHl7 = (body: Buffer) => /^\W{0,16}(MSH|FHS|BHS)/.test(body.toString('latin1', 0, 20));

function jsonIn(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    throw new AppError('invalid', 'The body is not JSON.');
  }
}

function fileNameOf(request: Request): string | undefined {
  const sent = request.get('X-File-Name');
  try {
    return sent && decodeURIComponent(sent);
  } catch {
    return sent;
  }
}

function takeItems(run: Run, items: Item[], canRefuse = false) {
  const singles = items.flatMap(item => {
    const parts = item.kind === 'message' ? splitMessages(item.bytes) : [];
    return parts.length > 0 ? parts.map(bytes => ({ ...item, bytes })) : item;
  });
  if (singles.length > MAX_MESSAGES_A_REQUEST) {
    throw tooLarge(countOf(MAX_MESSAGES_A_REQUEST, 'message'));
  }
  return takeIn(run, singles, canRefuse);
}

async function takeBatch(run: Run, body: Buffer, at: number) {
  const items = parseInput(batchSchema, jsonIn(body)).items.map(({ base64, ...item }) => ({
    ...item,
    originAt: originOf(item, { at, bytes: body.length }),
    bytes: Buffer.from(base64, 'base64'),
  }));
  if (sumBy(items, it => it.bytes.length) > MAX_BATCH_BYTES) {
    throw tooLarge(`${MAX_BATCH_BYTES / 1e6} MB of items`);
  }
  return { messages: await takeItems(run, items) };
}

async function takeBare(run: Run, item: Item & { bytes: Buffer }, response: Response) {
  if (item.bytes.length === 0) {
    throw new AppError('invalid', 'The body is empty, or came without a Content-Type.');
  }
  const messages = await takeItems(run, [item], true);
  // It is stored all the same, so that staff can see what the lab system is sending.
  const error = (messages.every(it => it.unreadable) && messages[0]?.cause) || undefined;
  response.status(error ? 400 : 200);
  if (item.kind !== 'message' || !isHl7(item.bytes)) return response.json({ messages, error });
  const about = { id: randomBytes(10).toString('hex'), at: Date.now(), text: error };
  const reply = acknowledge(item.bytes, error ? 'rejected' : 'accepted', about);
  return response.type('x-application/hl7-v2+er7').end(Buffer.from(reply));
}

async function route(request: Request, response: Response) {
  const at = Date.now();
  const asked = `${request.method} ${request.path.replace(/\/$/, '')}`;
  const bytes = request.rawBody ?? Buffer.of();
  const isSmall = asked === 'POST /message' && bytes.length < READ_AHEAD_BYTES;
  const run = await admit(
    request.get('Authorization'),
    isSmall ? likely => readAhead(likely, { kind: 'message', bytes }) : undefined
  );
  if (bytes.length > MAX_MESSAGE_BYTES) throw tooLarge(`${MAX_MESSAGE_BYTES / 1e6} MB`);

  switch (asked) {
    case 'POST /heartbeat':
      await noteHeartbeat(run, parseInput(heartbeatSchema, jsonIn(bytes)));
      return response.json({});
    case 'GET /orders':
      return response.json({ orders: await offerOrders(run) });
    case 'POST /orders/taken':
      await markTaken(run, parseInput(takenSchema, jsonIn(bytes)).ids);
      return response.json({});
  }

  const { startedAt, count } = run.source.minute;
  if (!startsMinute(run) && count >= MAX_MESSAGES_A_MINUTE) {
    const seconds = Math.ceil((startedAt + MINUTE - Date.now()) / 1000);
    const error = `A source may send ${countOf(MAX_MESSAGES_A_MINUTE, 'message')} a minute.`;
    return response.status(429).set('Retry-After', String(seconds)).json({ error });
  }
  if (asked === 'POST /batch') return response.json(await takeBatch(run, bytes, at));
  const kind = ITEM_KINDS.find(it => asked === `POST /${it}`);
  if (!kind) throw new AppError('not_found', 'POST to /message, /report or /preliminary-report.');
  const age = request.get('X-Age-Ms');
  const { ageMs } = parseInput(ageSchema, age ? { ageMs: Number(age) } : {});
  const originAt = originOf({ kind, ageMs }, { at, bytes: bytes.length });
  return takeBare(run, { kind, bytes, originAt, fileName: fileNameOf(request) }, response);
}

/** The door for a lab system or its connector. */
export async function answerSystem(request: Request, response: Response) {
  response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  try {
    await route(request, response);
  } catch (error) {
    const { kind, message } = toSafeError(error, {});
    if (kind === 'signed_out') response.set('WWW-Authenticate', 'Bearer');
    response.status(STATUSES[kind] ?? 500).json({ error: message });
  }
}
