import { partition } from 'es-toolkit/array/partition';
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

export const notificationTone = ({ kind, eventKind, tone }: Notification): Tone =>
  tone === 'critical' ? 'bad' : (tone ?? TONE_EXCEPTIONS[eventKind ?? ''] ?? TONES[kind]);

const isCritical = ({ tone }: Notification) => tone === 'critical';

export const notificationLink = (news: Notification) =>
  news.boxId
    ? (`/box/${news.boxId}` as const)
    : (`/${isCritical(news) ? 'critical' : 'sample'}/${news.sampleId}` as const);

/** Only routine news is grouped; a problem or a correction stands alone. */
const GROUPS: Record<string, { noun: string; state: string; tone: Tone }> = {
  receive: { noun: 'sample', state: 'received', tone: TONES.received },
  publish: { noun: 'report', state: 'ready', tone: TONES.report_ready },
};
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

const noticeFor = (news: Notification): Notice => ({
  id: news.id,
  tone: notificationTone(news),
  title: news.title,
  body: news.sampleCode,
  link: notificationLink(news),
  ...(isCritical(news) && { critical: true }),
});

/** The words for what a count has just added, together with these earlier codes. */
function counting({ kind, codes, title, link }: NonNullable<Notice['added']>, earlier: string[]) {
  const all = [...earlier, ...codes];
  const group = GROUPS[kind];
  return group && all.length > 1
    ? { title: `${countOf(all.length, group.noun)} ${group.state}`, ...aboutSeveral(all) }
    : { title, link, body: all.join() };
}

/** One notice for all the good news. The rest share another only if they too are many. */
function summarise(fresh: Notification[]): Notice[] {
  const pressing = fresh.filter(isPressing);
  return [
    ...(pressing.length > MOST_NOTICES
      ? digestOf(pressing, 'Problems or corrections on', 'warning')
      : pressing.map(noticeFor)),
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

const codesOf = (news: Notification[]) => news.map(it => it.sampleCode);

interface Count {
  id: string;
  news: Notification[];
  latest: Notification;
}

/**
 * Turns new notifications, oldest first, into notices. A box scanned tube by tube keeps one notice
 * id, so it counts up in place. What the user has read since drops out of the count.
 */
export function createSampleNotices(isRead: (id: string) => boolean = () => false) {
  const open = new Map<string, Count>();

  function addToCount(latest: Notification): Count {
    const { eventKind = '', createdAt } = latest;
    const known = open.get(eventKind);
    const isRecent = known && createdAt - known.latest.createdAt <= GROUP_GAP;
    const unread = isRecent ? known.news.filter(it => !isRead(it.id)) : [];
    const id = known && unread.length > 0 ? known.id : latest.id;
    const count = { id, latest, news: [...unread, latest] };
    if (eventKind in GROUPS) open.set(eventKind, count);
    return count;
  }

  function toNotices(fresh: Notification[], backlog: Backlog[] = []): Notice[] {
    if (backlog.length > 0) {
      const standalone = fresh.filter(({ eventKind = '' }) => !(eventKind in GROUPS));
      return [...toNotices(standalone), ...totalsOf(fresh, backlog)];
    }
    const counts = new Map(fresh.map(addToCount).map(count => [count.id, count]));
    if (counts.size > MOST_NOTICES) return summarise(fresh);
    return [...counts.values()].map(({ id, news, latest }) => {
      const notice = noticeFor(latest);
      const kind = latest.eventKind ?? '';
      if (!(kind in GROUPS)) return notice;
      const [now, earlier] = partition(news, it => fresh.includes(it));
      const added = { kind, codes: codesOf(now), title: notice.title, link: notice.link };
      return { ...notice, ...counting(added, codesOf(earlier)), id, added };
    });
  }

  // No digest swallows a critical result.
  return (fresh: Notification[], backlog?: Backlog[]): Notice[] => {
    const [critical, others] = partition(fresh, isCritical);
    return [...critical.map(noticeFor), ...toNotices(others, backlog)];
  };
}

/**
 * Turns notices into banners. The system's list keeps a running total, but a banner that has gone
 * has told its news, so the next one counts afresh.
 */
export function createBanners(isShowing: (id: string) => boolean) {
  const shownCodes = new Map<string, string[]>();
  return ({ added, ...notice }: Notice): Notice => {
    if (!added) return notice;
    const earlier = (isShowing(notice.id) && shownCodes.get(added.kind)) || [];
    shownCodes.set(added.kind, [...earlier, ...added.codes]);
    return { ...notice, ...counting(added, earlier) };
  };
}
