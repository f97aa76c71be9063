export const NOTIFICATION_KINDS = ['received', 'report_ready', 'rejected', 'on_hold'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** What an account's users are told of a change to a sample. */
export interface News {
  kind: NotificationKind;
  title: string;
  /** Where the kind of event does not show that the news is pressing. */
  tone?: 'warning' | 'bad' | 'critical';
  /** Overrides their notification toggles. */
  always?: boolean;
}

export const CRITICAL_NEWS: News = {
  kind: 'report_ready',
  title: 'Critical result',
  tone: 'critical',
  always: true,
};
