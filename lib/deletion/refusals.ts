import type { Notice } from '@/lib/notifications/notice';

import type { DeletionRequest } from './deletion-request';
import { stageOf } from './stage';

const isRefusal = (request: DeletionRequest) => stageOf(request) === 'refused';

export const isUnreadRefusal = (request: DeletionRequest): boolean =>
  isRefusal(request) && request.readAt === null;

/**
 * What a user is shown of their requests: the pending one, or else the last to be answered, and
 * every other refusal. An admin can date a request back, so its own date does not give that order.
 */
export function ownRequests(requests: DeletionRequest[]) {
  const lastClosedFirst = [...requests].sort((a, b) => (b.closedAt ?? 0) - (a.closedAt ?? 0));
  const latest = requests.find(it => it.status === 'pending') ?? lastClosedFirst[0];
  return {
    request: latest?.withdrawn ? undefined : latest,
    earlierRefusals: lastClosedFirst.filter(it => it !== latest && isRefusal(it)),
    unread: requests.filter(isUnreadRefusal),
  };
}

/** The reason can name someone, so it stays off the lock screen. */
export const refusalNotice = ({ id }: DeletionRequest): Notice => ({
  id: `refusal-${id}`,
  title: 'Your deletion request was refused',
  body: 'Open it to read the reason.',
  tone: 'warning',
  link: '/your-data',
});

/** A link that drafts the refusal in the admin's own mail app. */
export function refusalEmail({ reason }: DeletionRequest, email: string): string {
  const to = email.split('@').map(encodeURIComponent).join('@');
  const subject = encodeURIComponent('Your data deletion request');
  const body = `We have refused your request to delete your data.\n\nReason: ${reason}\n\nYou can ask again at any time.`;
  return `mailto:${to}?subject=${subject}&body=${encodeURIComponent(body)}`;
}
