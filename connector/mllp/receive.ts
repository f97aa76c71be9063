import { randomBytes } from 'node:crypto';
import type { Socket } from 'node:net';

import { acknowledge } from '@/lib/feed/hl7/acknowledge';
import { MAX_MESSAGE_BYTES } from '@/lib/feed/protocol';

import type { Context } from '../context';
import { causeOf, Problem } from '../problem';
import type { Spool } from '../spool';

import { frame, frameReader } from './frames';

const HEADERS = ['MSH', 'FHS', 'BHS'];

function faultOf(message: Buffer): string | null {
  // trimStart takes off a byte-order mark too.
  const first = message.toString('utf8', 0, 64).trimStart().slice(0, 3);
  if (!HEADERS.includes(first)) return 'It is not an HL7 message';
  // Read as one message, the second patient's results would be the first's.
  const isTwo = HEADERS.some(header => message.includes(`\x0b${header}|`));
  return isTwo ? 'A frame began before the last one had ended' : null;
}

/** Stores each message that comes over one connection, and only then acknowledges it. */
export async function receive(socket: Socket, spool: Spool, { log, timings, signal }: Context) {
  const frames = frameReader(MAX_MESSAGE_BYTES);

  function answer(message: Buffer, fault: string | null) {
    if (fault) log(`A message was rejected. ${fault}.`);
    const acknowledgement = acknowledge(message, fault ? 'rejected' : 'accepted', {
      id: randomBytes(10).toString('hex'),
      at: Date.now(),
      text: fault ?? undefined,
    });
    return new Promise(written => socket.write(frame(acknowledgement), written));
  }

  socket.setNoDelay().setKeepAlive(true, 60_000).setTimeout(timings.silence);
  socket.on('timeout', () => {
    if (frames.isWithinFrame()) socket.destroy(new Problem('a message stopped half way'));
  });

  try {
    // Nothing more is read while a message is being stored, so a fast sender cannot fill memory.
    for await (const chunk of socket) {
      for (const framed of frames.read(chunk)) {
        if (framed.is === 'junk') throw new Problem('what it sent is not MLLP');
        if (framed.is === 'too-large') {
          await answer(framed.head, `It is larger than ${MAX_MESSAGE_BYTES / 1e6} MB`);
          continue;
        }
        const fault = faultOf(framed.bytes);
        // If this fails, the connection closes unanswered. Every system sends again after that,
        // whereas many give a message up after a negative acknowledgement.
        if (!fault) await spool.add({ kind: 'message', bytes: framed.bytes });
        await answer(framed.bytes, fault);
      }
    }
  } catch (error) {
    if (!signal.aborted) log(`A connection from the lab system ended: ${causeOf(error)}.`);
  } finally {
    socket.destroy();
  }
}
