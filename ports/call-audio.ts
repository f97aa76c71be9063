import type { Handshake, IceServer } from '@/lib/calls/call';

/** How one end of a call reaches the other until sound flows between them. */
export interface CallLink {
  /** The end that placed the call makes the offers, and hears a tone until it is answered. */
  outgoing: boolean;
  iceServers: IceServer[];
  send(handshake: Handshake): void;
  onReceive(listener: (handshake: Handshake) => void): void;
  /** Told whenever sound starts or stops getting through. */
  onSound(flowing: boolean): void;
}

/** The sound of one call. Before `start` has finished and after `stop`, the rest does nothing. */
export interface CallAudio {
  /** Takes the microphone, unmuted and on the earpiece. Fails as `denied` without permission. */
  start(): Promise<void>;
  connect(link: CallLink): void;
  mute(on: boolean): void;
  setSpeaker(on: boolean): void;
  /** Frees the microphone, even if `start` is still asking for it. */
  stop(): void;
}

/** Rings for an incoming call until the returned function is called. */
export type Ring = () => () => void;
