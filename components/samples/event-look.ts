import type { IconName } from '@/components/ui/Icon';
import { HANDOVER_LABELS } from '@/lib/samples/handovers';
import type { SampleEvent } from '@/lib/samples/sample-event';
import type { Tone } from '@/lib/tone';

type Look = { title: string; icon: IconName; tone: Tone };

const EVENTS: Record<string, Look> = {
  register: { title: 'Collected', icon: 'water', tone: 'info' },
  arrive: { title: 'Arrived at the lab', icon: 'cube', tone: 'info' },
  receive: { title: 'Received', icon: 'flask', tone: 'info' },
  hold: { title: 'On hold', icon: 'pause', tone: 'warning' },
  answer_hold: { title: 'Answered in chat', icon: 'chatbubble', tone: 'info' },
  unsend_answer: { title: 'Answer unsent', icon: 'arrow-undo', tone: 'warning' },
  ask_again: { title: 'Asked again', icon: 'pause', tone: 'warning' },
  release: { title: 'Hold released', icon: 'play', tone: 'info' },
  reject: { title: 'Rejected', icon: 'close', tone: 'bad' },
  reject_tests: { title: 'Tests rejected', icon: 'close', tone: 'bad' },
  cancel: { title: 'Cancelled', icon: 'ban', tone: 'neutral' },
  cancel_tests: { title: 'Tests cancelled', icon: 'ban', tone: 'neutral' },
  add_tests: { title: 'Tests added', icon: 'add', tone: 'info' },
  follow_on: { title: 'Tests added on a follow-on sample', icon: 'git-branch', tone: 'info' },
  mark_urgent: { title: 'Marked urgent', icon: 'flash', tone: 'warning' },
  ask: { title: 'Request made', icon: 'hand-right', tone: 'neutral' },
  take_back: { title: 'Request taken back', icon: 'arrow-undo', tone: 'neutral' },
  accept: { title: 'Request accepted', icon: 'checkmark', tone: 'info' },
  decline: { title: 'Request declined', icon: 'remove', tone: 'warning' },
  lapse: { title: 'Request can no longer be met', icon: 'remove', tone: 'warning' },
  result: { title: 'Tested, report to follow', icon: 'hourglass', tone: 'info' },
  retract_result: { title: 'Result taken back', icon: 'arrow-undo', tone: 'warning' },
  publish_preliminary: { title: 'Preliminary report', icon: 'document-text', tone: 'info' },
  publish_part: { title: 'Part report ready', icon: 'document-text', tone: 'good' },
  publish: { title: 'Report ready', icon: 'document-text', tone: 'good' },
  correct_report: { title: 'Report corrected', icon: 'document-text', tone: 'warning' },
  withdraw_report: { title: 'Report withdrawn', icon: 'arrow-undo', tone: 'bad' },
  raise_critical: { title: 'Critical result', icon: 'warning', tone: 'bad' },
  ring_critical: { title: 'The lab rang, and nobody answered', icon: 'call', tone: 'warning' },
  close_critical: { title: 'Critical result passed on', icon: 'checkmark', tone: 'good' },
  retract_critical: { title: 'Critical result retracted', icon: 'arrow-undo', tone: 'warning' },
  send: { title: HANDOVER_LABELS.send, icon: 'paper-plane', tone: 'neutral' },
  download: { title: HANDOVER_LABELS.download, icon: 'download', tone: 'neutral' },
  print: { title: HANDOVER_LABELS.print, icon: 'print', tone: 'neutral' },
  by_hand: { title: HANDOVER_LABELS.by_hand, icon: 'hand-left', tone: 'neutral' },
  edit: { title: 'Details corrected', icon: 'create', tone: 'neutral' },
  transfer: { title: 'Moved to this account', icon: 'swap-horizontal', tone: 'neutral' },
  close_recall: { title: 'Recall dealt with', icon: 'checkmark', tone: 'neutral' },
  reopen_recall: { title: 'Recall reopened', icon: 'arrow-undo', tone: 'neutral' },
  resolve: { title: 'Marked as dealt with', icon: 'checkmark', tone: 'neutral' },
  reopen: { title: 'Marked as not dealt with', icon: 'arrow-undo', tone: 'neutral' },
  replace: { title: 'Re-collected', icon: 'repeat', tone: 'info' },
  lose_redraw: { title: 'No longer on the new sample', icon: 'repeat', tone: 'warning' },
  remind: { title: 'Reminder sent', icon: 'notifications', tone: 'neutral' },
} satisfies Record<SampleEvent['kind'], Look>;

const UNKNOWN: Look = { title: 'Update Vialine to see this step', icon: 'help', tone: 'neutral' };

export const eventLook = (kind: string): Look => EVENTS[kind] ?? UNKNOWN;
