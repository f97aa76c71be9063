import { readFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { addAbortSignal } from 'node:stream';
import { connect as connectTls } from 'node:tls';

import { Problem } from '../problem';
import type { MllpAddress } from '../settings/settings';

import { frame, frameReader } from './frames';

const MAX_ANSWER_BYTES = 1_000_000;

/** Sends one message over a connection of its own, and resolves to the answer. */
export async function sendMllp(
  { host, port, tls }: MllpAddress,
  message: string,
  patienceMs: number,
  signal?: AbortSignal
): Promise<string> {
  const ca = tls?.ca && (await readFile(tls.ca));
  const socket = tls ? connectTls({ host, port, ca }) : connect({ host, port });
  if (signal) addAbortSignal(signal, socket);
  socket.setTimeout(patienceMs, () => socket.destroy(new Problem('no acknowledgement came')));
  socket.write(frame(Buffer.from(message)));
  const frames = frameReader(MAX_ANSWER_BYTES);
  // Leaving the loop closes the connection.
  for await (const chunk of socket) {
    const [answer] = frames.read(chunk);
    if (answer?.is === 'message') return answer.bytes.toString();
    if (answer) throw new Problem('the answer is not MLLP');
  }
  throw new Problem('the connection closed with no acknowledgement');
}
