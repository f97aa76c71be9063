import { factTable, html, htmlPage, printedTime, type Lab } from '@/lib/html';
import { formatMoney } from '@/lib/money';
import type { Account } from '@/lib/people/account';
import { NOTIFY_PREFS, ROLE_LABELS, type Profile } from '@/lib/people/profile';
import { countOf, dotted } from '@/lib/text';
import { formatSpan } from '@/lib/time';

import type { OwnRecords } from './contract';

interface Copy {
  lab: Lab;
  profile: Profile;
  account: Account | null;
  records: OwnRecords;
  now: number;
}

const section = <T extends { at: number }>(noun: string, rows: T[], describe: (row: T) => string) =>
  html`<h2>${countOf(rows.length, noun)}</h2>
    ${factTable(rows.map(row => [printedTime(row.at), describe(row)]))}`;

export function dataCopyPage({ lab, profile, account, records, now }: Copy): string {
  const wanted = NOTIFY_PREFS.filter(it => profile.notifyPrefs[it.pref]).map(it => it.label);
  const parts = [
    factTable([
      ['Name', profile.displayName],
      ['Email', profile.email],
      ['Role', ROLE_LABELS[profile.role]],
      ['Account', account?.name],
      ['Notified of', account && (dotted(...wanted) || 'Nothing')],
    ]),
    section('message', records.messages, it => dotted(it.sampleCode, it.body, it.file)),
    section('quote', records.quotes, it =>
      dotted(it.recipientName, it.tests.join(', '), formatMoney(it.total))
    ),
    section('booking', records.bookings, it => dotted(it.code, it.state)),
    section('call', records.calls, it =>
      it.durationSec ? formatSpan(it.durationSec * 1000) : 'Not answered'
    ),
    section('notification', records.notifications, it => dotted(it.title, it.sampleCode)),
  ];
  const body = html`<p>
      As held on ${printedTime(now)}. Files are listed by name, and can be saved from the chat.
    </p>
    ${parts}`;
  return htmlPage({ lab, title: 'Your data in Vialine', body });
}
