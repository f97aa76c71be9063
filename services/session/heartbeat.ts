import { doc, onSnapshot, type Firestore } from 'firebase/firestore';

import type { Network } from '@/ports/network';

/**
 * Firestore answers a new listener on the one stream that all listeners share, and only once they
 * are all up to date. This document does not exist, and its rule reads no other, so a beat costs
 * one read. Nothing else may listen to it, or the answer would come from the phone.
 */
const NO_DOCUMENT = 'formerUsers/heartbeat';

interface Beats {
  /** How long a silence lasts before it is questioned. */
  quiet: number;
  onAsked(): void;
  onAnswered(): void;
}

/** A link that holds its bytes looks like a quiet laboratory. This asks which of the two it is. */
export function startHeartbeat(network: Network, db: Firestore, beats: Beats) {
  let onScreen = false;
  let due = true;
  let silence: ReturnType<typeof setTimeout> | undefined;
  let stopAsking: (() => void) | undefined;

  function askIfDue() {
    if (!due || !onScreen || stopAsking) return;
    beats.onAsked();
    // The question stands until it is answered, however slow the link. A refusal is an answer too.
    stopAsking = onSnapshot(
      doc(db, NO_DOCUMENT),
      { includeMetadataChanges: true },
      ({ metadata }) => metadata.fromCache || answered(),
      answered
    );
  }

  function answered() {
    stopAsking?.();
    stopAsking = undefined;
    postpone();
    beats.onAnswered();
  }

  function postpone() {
    due = false;
    clearTimeout(silence);
    silence = setTimeout(() => {
      due = true;
      askIfDue();
    }, beats.quiet);
  }

  const stopWatching = network.watchScreen(now => {
    onScreen = now;
    askIfDue();
  });

  return {
    postpone,
    stop() {
      stopWatching();
      stopAsking?.();
      clearTimeout(silence);
    },
  };
}
