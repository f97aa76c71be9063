import { randomBytes, timingSafeEqual } from 'node:crypto';

import { logActs } from '@/functions/core/act-log';
import { audit } from '@/functions/core/audit';
import { db, serverTime } from '@/functions/core/firestore';
import { checkStoredFormat, formatRef } from '@/functions/core/format';
import { existing } from '@/functions/core/records';
import { sha256Of } from '@/functions/media/files';
import { AppError } from '@/lib/errors';
import { sourceSchema } from '@/lib/feed/source';
import { id } from '@/lib/fields';
import { LAB_SETTINGS_PATH, labSettingsSchema } from '@/lib/laboratory/settings';
import type { User } from '@/lib/people/profile';

import { release } from './answers';
import { keys, messages, sources } from './records';
import { createReads, runFor, startRun, type Run } from './run';

/** A key has 256 random bits, so a slow hash would add nothing. */
const hashOf = (key: string) => sha256Of(Buffer.from(key));

/** Tells one key from another, and is of no use for finding either. */
export const keyIdOf = (hash?: string | null) => hash?.slice(0, 12) ?? null;

async function setKey(sourceId: string, key: string | null, { id: actorId }: Pick<User, 'id'>) {
  await db.runTransaction(async tx => {
    const { name, keyEnd } = existing(sourceSchema, await tx.get(sources.doc(sourceId)));
    if (!key && !keyEnd) return;
    if (key) tx.set(keys.doc(sourceId), { hash: hashOf(key) });
    else tx.delete(keys.doc(sourceId));
    tx.update(sources.doc(sourceId), {
      keyEnd: key && key.slice(-4),
      keyIssuedAt: key && serverTime(),
      ...(!key && { heartbeat: null, keyRevokedAt: serverTime() }),
      updatedAt: serverTime(),
    });
    const did = !key ? 'Revoked the' : keyEnd ? 'Replaced the' : 'Made a';
    audit(tx, { actorId, subject: 'feed', targetId: sourceId, summary: `${did} key for ${name}` });
  });
  logActs([{ kind: 'key', id: sourceId, keyId: keyIdOf(key && hashOf(key)) }]);
}

export async function issueKey({ sourceId }: { sourceId: string }, caller: Pick<User, 'id'>) {
  const key = `${sourceId}.${randomBytes(32).toString('hex')}`;
  await setKey(sourceId, key, caller);
  return { key };
}

export async function revokeKey({ sourceId }: { sourceId: string }, caller: Pick<User, 'id'>) {
  await setKey(sourceId, null, caller);
  const run = await runFor(sourceId);
  // Taken up again, they all come to wait on the one question about their key.
  const waiting = messages.where('sourceId', '==', sourceId).where('state', '==', 'waiting');
  if (!run.source.trial) await release(run, waiting);
}

/** For each source, the last key that this instance let in. It only decides who is read ahead for. */
const lastAdmitted = new Map<string, Pick<Run, 'source' | 'lab'> & { hash: string }>();

/**
 * Checks a request's key and the project's format, afresh each time. If the key was good last time,
 * `meanwhile` may start the request's reads during the check.
 */
export async function admit(authorization = '', meanwhile?: (run: Run) => Promise<void>) {
  const refusal = new AppError('signed_out', 'Send a valid key as “Authorization: Bearer KEY”.');
  const [, key = '', sourceId = ''] = /^Bearer +(([\w-]+)\.\w{64})$/i.exec(authorization) ?? [];
  if (!id.safeParse(sourceId).success) throw refusal;

  const [hash, reads, last] = [hashOf(key), createReads(sourceId), lastAdmitted.get(sourceId)];
  if (last?.hash === hash) meanwhile?.(startRun(last.source, last.lab, reads)).catch(() => {});
  const [stored, record, format, settings] = await Promise.all([
    reads.document(keys.doc(sourceId)),
    reads.document(sources.doc(sourceId)),
    reads.document(formatRef),
    reads.document(db.doc(LAB_SETTINGS_PATH)),
  ]);
  if (!stored.exists || !timingSafeEqual(Buffer.from(hash), Buffer.from(stored.get('hash')))) {
    if (last?.hash === hash) lastAdmitted.delete(sourceId);
    throw refusal;
  }
  checkStoredFormat(format);
  const [source, lab] = [
    existing(sourceSchema, record),
    labSettingsSchema.parse(settings.data() ?? {}),
  ];
  lastAdmitted.set(sourceId, { hash, source, lab });
  return startRun(source, lab, reads);
}
