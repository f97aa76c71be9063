import { doc, getDocFromServer } from 'firebase/firestore';

import { callSchema, type CallRecord, type Handshake } from '@/lib/calls/call';
import { voiceCalls, type CallSetup } from '@/lib/calls/contract';
import { LEASE, RING_TIME, type CallEvent } from '@/lib/calls/moves';
import { firstView, type CallView, type Phase } from '@/lib/calls/view';
import { stopwatch } from '@/lib/clock';
import { toAppError } from '@/lib/errors';
import { createEmitter, createSignal } from '@/lib/signal';
import { readStored } from '@/lib/stored';
import { listen } from '@/services/live/listen';
import type { Session } from '@/services/session/session';

import { saveJoinedCall, withRetries, sendCallEvent, ringOut } from './call-events';
import { openSignalling } from './signalling';

/** How long a phase may last. The server ends the ringing, unless the phone cannot hear it. */
const PATIENCE: Partial<Record<Phase, number>> = {
  connecting: 20_000,
  ringing: RING_TIME + 10_000,
  reconnecting: 25_000,
};

export type Target = Pick<CallRecord, 'id' | 'clientAccountId' | 'startedBy'>;

/** This phone's end of one call: placed if the user started it, and otherwise accepted. */
export function joinCall(session: Session, target: Target, prepare: () => Promise<CallSetup>) {
  const { id: callId, clientAccountId, startedBy } = target;
  const outgoing = startedBy === session.user.id;
  const view = createSignal(firstView(clientAccountId, outgoing ? null : startedBy));
  const callDoc = doc(session.db, 'calls', callId);
  const audio = session.ports.callAudio();
  const signalling = openSignalling(session, callId, outgoing);
  const received = createEmitter<[Handshake]>();
  const cleanUps = [audio.stop];
  let deadline: ReturnType<typeof setTimeout> | undefined;
  let accepted = false;
  let lastEvent: CallEvent | undefined;

  const show = (change: Partial<CallView>) => view.set({ ...view.get(), ...change });
  const tell = (event: CallEvent) => void sendCallEvent(session, callId, event);
  const isOver = () => view.get().phase === 'ended';

  function enter(phase: Phase, change?: Partial<CallView>) {
    clearTimeout(deadline);
    if (PATIENCE[phase]) deadline = setTimeout(giveUp, PATIENCE[phase]);
    show({ phase, ...change });
  }

  function end(ending: CallView['ending'], event?: CallEvent) {
    if (isOver()) return;
    // Until the server gives it to this phone, the call may be going on at the user's other one.
    lastEvent = event && (accepted || outgoing ? event : 'decline');
    if (lastEvent) tell(lastEvent);
    cleanUps.forEach(cleanUp => cleanUp());
    saveJoinedCall(session, null);
    enter('ended', { ending, endedAt: stopwatch() });
  }

  function giveUp() {
    if (view.get().connectedAt) end('dropped', 'lost');
    else end('unconnected', 'noSound');
  }

  function onSound(flowing: boolean) {
    const { phase, connectedAt } = view.get();
    if (flowing) enter('active', { connectedAt: connectedAt ?? stopwatch() });
    else if (phase === 'active') enter('reconnecting');
  }

  function onRecord({ state, outcome, answeredBy }: CallRecord) {
    const { phase, peerId } = view.get();
    if (outcome) return end(outcome);
    if (peerId) return;
    if (answeredBy) enter(phase === 'ringing' ? 'connecting' : phase, { peerId: answeredBy });
    else if (state === 'ringing' && phase === 'connecting') enter('ringing');
  }

  async function fail(thrown: unknown) {
    const error = toAppError(thrown);
    if (!outgoing && error.kind === 'conflict') {
      const stored = await getDocFromServer(callDoc).catch(() => null);
      if (!isOver()) show({ takenBy: stored?.get('answeredBy') ?? null });
    }
    end(error, 'noSound');
  }

  /** Nobody is rung until there is an offer to answer. */
  async function sendOffer(offer: Handshake) {
    await signalling.write(offer);
    if (!isOver()) ringOut(session, callId);
  }

  /** The server stores the answer as it gives this phone the call, so neither is left without the other. */
  async function sendAnswer(answer: Handshake) {
    const accept = () => session.call(voiceCalls.accept, { callId, answer });
    const offer = await withRetries(accept, () => !isOver());
    accepted = true;
    if (isOver()) tell('noSound');
    else if (offer) received.emit(offer);
  }

  async function sendFirst(handshake: Handshake) {
    if (!isOver()) await (outgoing ? sendOffer : sendAnswer)(handshake).catch(fail);
    if (isOver()) return false;
    saveJoinedCall(session, callId);
    const heartbeat = setInterval(() => tell('alive'), LEASE / 3);
    cleanUps.push(
      () => clearInterval(heartbeat),
      signalling.follow(received.emit),
      listen(session, callDoc, record => {
        if (record.exists()) onRecord(readStored(callSchema, record));
      })
    );
    return true;
  }

  async function begin() {
    // The microphone comes first, so that a phone that cannot speak takes nobody's call.
    await audio.start();
    if (isOver()) return;
    // Either may have been tapped meanwhile.
    if (view.get().muted) audio.mute(true);
    if (view.get().speaker) audio.setSpeaker(true);
    enter('connecting');

    const { iceServers, offer } = await prepare();
    // The ending may have reached the server before the call did. Any other word could overtake it.
    if (isOver()) return lastEvent && tell(lastEvent);
    const send = signalling.sender(sendFirst);
    audio.connect({ outgoing, iceServers, send, onReceive: received.subscribe, onSound });
    if (offer) received.emit(offer);
  }

  begin().catch(fail);

  return {
    callId,
    view,
    isOver,
    giveWay: () => end('cancelled', 'giveWay'),
    hangUp: () => end(view.get().connectedAt ? 'completed' : 'cancelled', 'hangUp'),
    minimise: (minimised: boolean) => show({ minimised }),
    mute(muted: boolean) {
      audio.mute(muted);
      show({ muted });
    },
    setSpeaker(speaker: boolean) {
      audio.setSpeaker(speaker);
      show({ speaker });
    },
  };
}

export type JoinedCall = ReturnType<typeof joinCall>;
