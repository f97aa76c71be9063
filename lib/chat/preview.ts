import { describeCall } from '@/lib/calls/describe';
import { dotted } from '@/lib/text';

import type { Message, Removal } from './message';

export const REMOVAL_LABELS: Record<Removal, string> = {
  message: 'Message unsent',
  attachment: 'Attachment removed',
};

const PREVIEW_LETTERS = 140;

/** A message in one line, for the Inbox. */
export function previewOf({
  removed,
  sampleCode,
  attachmentKind,
  attachment,
  body,
  call,
}: Message) {
  if (call) return describeCall(call, !call.fromClient);
  const file = attachmentKind === 'image' ? 'Photo' : attachment?.name;
  const line = dotted(removed && REMOVAL_LABELS[removed], sampleCode, file, body);
  return [...line.replace(/\s+/g, ' ')].slice(0, PREVIEW_LETTERS).join('');
}
