import type { Notice } from '@/lib/notifications/notice';
import type { NotificationKind } from '@/lib/samples/news';

type Permission = 'granted' | 'denied';

export interface PushService {
  /** Starts delivery and asks for permission, once. Calling it again only reports the answer. */
  register(): Promise<Permission>;
  /** Returns a function that stops the handler. */
  onReceive(handler: (notice: Notice) => void): () => void;
  /** Reminds a user, or with null the sample's whole account. Resolves to how many were told. */
  send(userId: string | null, kind: NotificationKind, sampleId: string): Promise<number>;
}

/** The system's list of notifications. */
export interface Tray {
  /** Asks at most once while the app runs. */
  permission(): Promise<Permission>;
  /** A notice replaces an earlier one with its id. */
  show(notice: Notice, userId: string): Promise<void>;
  /** What it still lists, also from before the app was last started. */
  listed(): Promise<Pick<Notice, 'id' | 'title'>[]>;
  clear(): Promise<void>;
  /** Also fires for the tap that started the app. */
  onTap(handler: (tap: { link: string; userId: string }) => void): () => void;
}
