import pLimit from 'p-limit';

import type { Handshake } from '@/lib/calls/call';
import type { CallLink } from '@/ports/call-audio';

const RESTART_EVERY = 5000;

/** Connects to the other end, and again after a change of network. Returns how to hang up. */
export function runPeer(peer: RTCPeerConnection, link: CallLink): () => void {
  let mine: Handshake = { sdp: '', candidates: [] };
  let theirs = mine;

  // A step that fails leaves the call without sound, which is how its owner learns of it.
  const oneAtATime = pLimit(1);
  const inTurn = (step: () => Promise<void>) => void oneAtATime(step).catch(() => {});

  async function describe(description: RTCSessionDescriptionInit) {
    mine = { sdp: description.sdp ?? '', candidates: [] };
    // An answer waits for its first address, which lets the caller connect at once.
    if (link.outgoing) link.send(mine);
    await peer.setLocalDescription(description);
  }

  async function offer() {
    // One offer at a time, or an answer could be taken for that of a later one.
    if (peer.signalingState !== 'stable') return;
    await describe(await peer.createOffer({ iceRestart: true }));
  }

  async function receive(latest: Handshake) {
    const known = latest.sdp === theirs.sdp ? theirs.candidates : null;
    theirs = latest;
    if (!known) {
      await peer.setRemoteDescription({
        type: link.outgoing ? 'answer' : 'offer',
        sdp: latest.sdp,
      });
      if (!link.outgoing) await describe(await peer.createAnswer());
    }
    await Promise.all(
      latest.candidates
        .slice(known?.length)
        .map(candidate => peer.addIceCandidate({ candidate, sdpMLineIndex: 0 }))
    );
  }

  peer.onicecandidate = ({ candidate }) => {
    if (!candidate) return;
    mine = { ...mine, candidates: [...mine.candidates, candidate.candidate] };
    link.send(mine);
  };
  peer.onconnectionstatechange = () => link.onSound(peer.connectionState === 'connected');
  link.onReceive(handshake => inTurn(() => receive(handshake)));
  if (link.outgoing) inTurn(offer);

  const restarts = setInterval(() => {
    if (link.outgoing && ['disconnected', 'failed'].includes(peer.connectionState)) inTurn(offer);
  }, RESTART_EVERY);

  return () => {
    clearInterval(restarts);
    peer.onicecandidate = peer.onconnectionstatechange = null;
    peer.close();
  };
}
