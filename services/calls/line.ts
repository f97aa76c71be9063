import { isOn, OPEN_STATES, ringsFor } from '@/lib/calls/moves';
import { voiceCalls, type CallSetup } from '@/lib/contract/calls';
import { callSchema, type CallRecord } from '@/lib/schemas/call';
import { createSignal } from '@/lib/signal';
import { readStored } from '@/lib/stored';
import { buildQuery } from '@/services/live/build-query';
import { listen } from '@/services/live/listen';
import { accountScope } from '@/services/samples';
import type { Session } from '@/services/session/session';

import { joinCall, type JoinedCall, type Target } from './join-call';
import { endInterruptedCall, report } from './reports';

function createLine(session: Session) {
  const { user, ports, connection } = session;
  const incoming = createSignal<CallRecord | null>(null);
  /** It stays after it has ended, until the user has seen why. */
  const current = createSignal<JoinedCall | null>(null);
  /** Calls that this phone has joined or declined, which the server may not have heard yet. */
  const handled = new Set<string>();
  let open: CallRecord[] = [];
  let stopRinging: (() => void) | undefined;
  /** Fetched while the phone rings, so that Accept does not wait for it. */
  let setup: Promise<CallSetup | null> | undefined;

  const fetchSetup = ({ id }: CallRecord) => session.call(voiceCalls.ring, { callId: id });
  const isBusy = () => current.get()?.isOver() === false;

  function callToRing() {
    const others = open.filter(call => !handled.has(call.id));
    const busyElsewhere = others.some(call => isOn(call, user));
    if (session.ended || connection.offline.get() || isBusy() || busyElsewhere) return undefined;
    return others.find(call => ringsFor(call, user));
  }

  function updateRinging() {
    const call = callToRing();
    if (call?.id === incoming.get()?.id) return;
    stopRinging?.();
    stopRinging = call && ports.ring();
    incoming.set(call ?? null);
    setup = call && fetchSetup(call).catch(() => null);
  }

  function join(target: Target, prepare: () => Promise<CallSetup>) {
    if (isBusy()) return;
    const call = joinCall(session, target, prepare);
    handled.add(target.id);
    current.set(call);
    call.view.subscribe(updateRinging);
    updateRinging();
  }

  const openCalls = buildQuery(session.db, {
    collection: 'calls',
    where: [...accountScope(session), ['state', 'in', OPEN_STATES]],
  });
  const stopListening = listen(session, openCalls, ({ docs }) => {
    open = docs.map(it => readStored(callSchema, it)).sort((a, b) => a.startedAt - b.startedAt);
    updateRinging();
  });
  connection.offline.subscribe(updateRinging);
  endInterruptedCall(session);

  return {
    incoming,
    current,

    place(clientAccountId: string) {
      const callId = ports.newId();
      join({ id: callId, clientAccountId, startedBy: user.id }, () =>
        session.call(voiceCalls.place, { callId, clientAccountId })
      );
    },

    accept(call: CallRecord) {
      const fetched = call.id === incoming.get()?.id ? setup : null;
      join(call, async () => (await fetched) ?? fetchSetup(call));
    },

    decline({ id }: CallRecord) {
      handled.add(id);
      report(session, id, 'decline');
      updateRinging();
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
