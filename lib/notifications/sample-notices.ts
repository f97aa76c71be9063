import { uniq } from 'es-toolkit/array/uniq';

import type { NotificationKind } from '@/lib/samples/news';
import { countOf } from '@/lib/text';
import { MINUTE } from '@/lib/time';

import type { Backlog, Notice } from './notice';
import type { Notification } from './notification';

type Tone = Notice['tone'];

const TONES: Record<NotificationKind, Tone> = {
  received: 'info',
  report_ready: 'good',
  rejected: 'bad',
  on_hold: 'warning',
};

const TONE_EXCEPTIONS: Record<string, Tone> = {
  release: 'info',
  correct_report: 'warning',
  withdraw_report: 'bad',
};

export const notificationTone = ({ kind, eventKind }: Notification): Tone =>
  TONE_EXCEPTIONS[eventKind ?? ''] ?? TONES[kind];

/** Only routine news is grouped; a problem or a correction stands alone. */
const GROUPS: Record<string, { noun: string; state: string; tone: Tone }> = {
  receive: { noun: 'sample', state: 'received', tone: TONES.received },
  publish: { noun: 'report', state: 'ready', tone: TONES.report_ready },
};
export const ROUTINE_KINDS = Object.keys(GROUPS);
const GROUP_GAP = 2 * MINUTE;
const CODES_SHOWN = 3;
/** More banners than this at once, as after days away, would bury each other. */
const MOST_NOTICES = 6;

const isPressing = (news: Notification) => ['warning', 'bad'].includes(notificationTone(news));

function aboutSeveral(codes: string[], total = codes.length): Pick<Notice, 'body' | 'link'> {
  const named = codes.slice(0, CODES_SHOWN);
  const more = total > named.length ? ` and ${total - named.length} more` : '';
  const body = named.length > 0 ? named.join(', ') + more : 'Open Notifications to see which.';
  return { body, link: '/client/notifications' };
}

function digestOf(news: Notification[], subject: string, tone: Tone): Notice[] {
  const codes = uniq(news.map(it => it.sampleCode));
  const title = `${subject} ${countOf(codes.length, 'sample')}`;
  return news.slice(0, 1).map(({ id }) => ({ id, tone, title, ...aboutSeveral(codes) }));
}

function noticeFor(first: Notification, codes: string[]): Notice {
  const notice = { id: first.id, tone: notificationTone(first) };
  const group = GROUPS[first.eventKind ?? ''];
  if (!group || codes.length === 1) {
    return {
      ...notice,
      title: first.title,
      body: first.sampleCode,
      link: `/sample/${first.sampleId}`,
    };
  }
  const title = `${countOf(codes.length, group.noun)} ${group.state}`;
  return { ...notice, title, ...aboutSeveral(codes) };
}

/** One notice for all the good news. The rest share another only if they too are many. */
function summarise(fresh: Notification[]): Notice[] {
  const pressing = fresh.filter(isPressing);
  return [
    ...(pressing.length > MOST_NOTICES
      ? digestOf(pressing, 'Problems or corrections on', 'warning')
      : pressing.map(it => noticeFor(it, [it.sampleCode]))),
    ...digestOf(
      fresh.filter(it => !isPressing(it)),
      'Progress on',
      'info'
    ),
  ];
}

/** One notice for each kind of routine news, covering what was read and what was only counted. */
const totalsOf = (fresh: Notification[], backlog: Backlog[]): Notice[] =>
  Object.entries(GROUPS).flatMap(([kind, { noun, state, tone }]) => {
    const codes = fresh.filter(it => it.eventKind === kind).map(it => it.sampleCode);
    const total = codes.length + (backlog.find(it => it.kind === kind)?.count ?? 0);
    if (total === 0) return [];
    const title = `${countOf(total, noun)} ${state}`;
    return { id: `${kind}-${backlog[0]?.upTo}`, tone, title, ...aboutSeveral(codes, total) };
  });

/**
 * Turns new notifications, oldest first, into notices. A box scanned tube by tube keeps one notice
 * id, so its banner counts up in place.
 */
export function createSampleNotices() {
  const open = new Map<string, { first: Notification; lastAt: number; codes: string[] }>();
  return function toNotices(fresh: Notification[], backlog: Backlog[] = []): Notice[] {
    if (backlog.length > 0) {
      const standalone = fresh.filter(({ eventKind = '' }) => !(eventKind in GROUPS));
      return [...toNotices(standalone), ...totalsOf(fresh, backlog)];
    }
    const notices = new Map<string, Notice>();
    for (const notification of fresh) {
      const { eventKind = '', createdAt, sampleCode } = notification;
      const known = open.get(eventKind);
      const group =
        known && createdAt - known.lastAt <= GROUP_GAP ? known : { first: notification, codes: [] };
      const codes = [...group.codes, sampleCode];
      if (eventKind in GROUPS) open.set(eventKind, { ...group, codes, lastAt: createdAt });
      notices.set(group.first.id, noticeFor(group.first, codes));
    }
    return notices.size > MOST_NOTICES ? summarise(fresh) : [...notices.values()];
  };
}
