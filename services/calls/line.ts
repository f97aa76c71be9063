import { callSchema, type CallRecord } from '@/lib/calls/call';
import { voiceCalls, type CallSetup } from '@/lib/calls/contract';
import {
  givesWayTo,
  isOn,
  OPEN_STATES,
  RING_TIME,
  ringsFor,
  type CallEvent,
} from '@/lib/calls/moves';
import { createSignal } from '@/lib/signal';
import { readStored } from '@/lib/stored';
import { accountScope } from '@/services/live/account-scope';
import { buildQuery } from '@/services/live/build-query';
import { listen } from '@/services/live/listen';
import type { Session } from '@/services/session/session';

import { endInterruptedCall, sendCallEvent, withRetries } from './call-events';
import { joinCall, type JoinedCall, type Target } from './join-call';

function createLine(session: Session) {
  const { user, ports } = session;
  const incoming = createSignal<CallRecord | null>(null);
  /** It stays after it has ended, until the user has seen why. */
  const current = createSignal<JoinedCall | null>(null);
  /** Calls that this phone has joined or declined, which the server may not have heard yet. */
  const handled = new Set<string>();
  /** Every open call that this user may know of, longest waiting first. */
  const open = createSignal<CallRecord[]>([]);
  let stopRinging: (() => void) | undefined;
  /** Fetched while the phone rings, so that Accept does not wait for it. */
  let setup: Promise<CallSetup | null> | undefined;

  const fetchSetup = ({ id }: CallRecord) => session.call(voiceCalls.ring, { callId: id });
  const isBusy = () => current.get()?.isOver() === false;
  const others = () => open.get().filter(call => !handled.has(call.id));
  const waiting = () => others().filter(call => ringsFor(call, user));

  function updateRinging() {
    const busyElsewhere = others().some(call => isOn(call, user));
    const call = session.ended || isBusy() || busyElsewhere ? undefined : waiting()[0];
    if (call?.id === incoming.get()?.id) return;
    stopRinging?.();
    stopRinging = call && ring(call);
    incoming.set(call ?? null);
  }

  function ring(call: CallRecord) {
    // Unless the server hears of this phone, a colleague's Decline could end the call.
    const stillRinging = () => incoming.get()?.id === call.id;
    setup = withRetries(() => fetchSetup(call), stillRinging).catch(() => null);
    const stopTone = ports.ring();
    const letSleep = ports.keepAwake();
    // In case the server has not ended it, or cannot be heard. Any event closes an expired call.
    const limit = setTimeout(() => silence(call, 'alive'), RING_TIME);
    return () => {
      clearTimeout(limit);
      stopTone();
      letSleep();
    };
  }

  function silence({ id }: CallRecord, event: CallEvent) {
    handled.add(id);
    sendCallEvent(session, id, event);
    updateRinging();
  }

  function join(target: Target, prepare: () => Promise<CallSetup>) {
    if (isBusy()) return;
    const call = joinCall(session, target, prepare);
    handled.add(target.id);
    current.set(call);
    call.view.subscribe(updateRinging);
    updateRinging();
  }

  function accept(call: CallRecord) {
    const fetched = call.id === incoming.get()?.id ? setup : null;
    join(call, async () => (await fetched) ?? fetchSetup(call));
  }

  /** Two people who call each other at once would both be busy. */
  function answerCrossedCall() {
    const joined = current.get();
    const mine = open.get().find(call => call.id === joined?.callId && call.startedBy === user.id);
    const theirs = mine && waiting().find(call => givesWayTo(mine, call));
    if (!joined || joined.isOver() || !theirs) return;
    const { muted, speaker } = joined.view.get();
    handled.add(theirs.id);
    joined.giveWay();
    accept(theirs);
    current.get()?.mute(muted);
    current.get()?.setSpeaker(speaker);
  }

  const openCalls = buildQuery(session.db, {
    collection: 'calls',
    where: [...accountScope(session), ['state', 'in', OPEN_STATES]],
  });
  const stopListening = listen(session, openCalls, ({ docs }) => {
    open.set(docs.map(it => readStored(callSchema, it)).sort((a, b) => a.startedAt - b.startedAt));
    answerCrossedCall();
    updateRinging();
  });
  endInterruptedCall(session);

  return {
    open,
    incoming,
    current,
    accept,
    decline: (call: CallRecord) => silence(call, 'decline'),

    place(clientAccountId: string) {
      const callId = ports.newId();
      join({ id: callId, clientAccountId, startedBy: user.id }, () =>
        session.call(voiceCalls.place, { callId, clientAccountId })
      );
    },

    dismiss() {
      if (!isBusy()) current.set(null);
    },

    stop() {
      current.get()?.hangUp();
      stopListening();
      updateRinging();
    },
  };
}

/** The user's phone line: it rings for the longest-waiting call, and holds one call at a time. */
export const lineOf = (session: Session) => session.own('line', () => createLine(session));
