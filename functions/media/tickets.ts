import { createHmac, timingSafeEqual } from 'node:crypto';

import type { Claims } from '@/functions/core/caller';
import { mediaSigningKey } from '@/functions/core/settings';
import { AppError } from '@/lib/errors';
import { MINUTE } from '@/lib/time';

const TICKET_LIFE = 15 * MINUTE;

/** What a signed link allows, and to whom it was given. */
interface Grant {
  method: 'GET' | 'PUT';
  path: string;
  size: number;
  user: Claims;
}

function sign(payload: string): string {
  const key = mediaSigningKey.value();
  if (key.length < 32) throw new Error('MEDIA_SIGNING_KEY must be at least 32 characters.');
  return createHmac('sha256', key).update(payload).digest('base64url');
}

export function issueTicket({ user, ...allowed }: Grant, now = Date.now()): string {
  const { id, role, clientAccountId, authTime } = user;
  const grant = {
    ...allowed,
    user: { id, role, clientAccountId, authTime },
    expiresAt: now + TICKET_LIFE,
  };
  const payload = Buffer.from(JSON.stringify(grant)).toString('base64url');
  return `${payload}.${sign(payload)}`;
}

export function readTicket(ticket: unknown, method: string): Grant {
  const [payload = '', signature = ''] = String(ticket).split('.');
  const [given, expected] = [Buffer.from(signature), Buffer.from(sign(payload))];
  if (given.length === expected.length && timingSafeEqual(given, expected)) {
    const grant: Grant & { expiresAt: number } = JSON.parse(
      Buffer.from(payload, 'base64url').toString()
    );
    if (grant.method === method && grant.expiresAt > Date.now()) return grant;
  }
  throw new AppError('forbidden', 'This link has expired.');
}
