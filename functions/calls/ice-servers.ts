import { createHmac } from 'node:crypto';

import { iceServerUrls, turnSecret } from '@/functions/core/settings';
import type { IceServer } from '@/lib/calls/call';
import { HOUR } from '@/lib/time';

/** The laboratory's relay, with a login for one hour in the form of coturn's `use-auth-secret`. */
export function iceServersFor(callId: string): IceServer[] {
  const urls = iceServerUrls.value().match(/[^\s,]+/g);
  if (!urls) return [];
  const username = `${Math.floor((Date.now() + HOUR) / 1000)}:${callId}`;
  const credential = createHmac('sha1', turnSecret.value()).update(username).digest('base64');
  return [{ urls, username, credential }];
}
