import type { Tone } from '@/lib/tone';

/** A banner and a system notification. Its words reach the lock screen, so they name nobody. */
export interface Notice {
  id: string;
  title: string;
  body: string;
  tone: Tone;
  /** The screen that a tap opens. */
  link: string;
}
