import type { FeedMessage } from '@/lib/feed/message';
import type { Ask } from '@/lib/feed/question';
import type { Source } from '@/lib/feed/source';

import { stuck } from './asks';
import { replyTo } from './facts';

/** What came with a key that has been revoked goes on only when staff say so. */
export function doubtAboutKey({ keyEnd, keyRevokedAt }: Source, message: FeedMessage): Ask | null {
  if (keyRevokedAt === null || message.trial) return null;
  const key = `revoked ${keyRevokedAt}`;
  if ((keyEnd && message.receivedAt > keyRevokedAt) || replyTo(message, key, 'retry')) return null;
  const detail = 'Nothing more is applied by itself. Try again only if you trust what was sent.';
  return { ...stuck('Sent with a key that was revoked', detail), key };
}
