const START = Buffer.from([0x0b]);
const END = Buffer.from([0x1c, 0x0d]);
/** Line ends and padding, which some systems send between frames. */
const FILLER = [0x00, 0x09, 0x0a, 0x0d, 0x20];
/** Enough of a message to answer it. */
const HEAD_BYTES = 4096;

type Framed =
  | { is: 'message'; bytes: Buffer }
  /** Given as soon as the limit is passed. The rest of that frame is dropped as it comes. */
  | { is: 'too-large'; head: Buffer }
  /** Something outside a frame. This is not MLLP, so nothing after it is read. */
  | { is: 'junk' };

export const frame = (message: Uint8Array): Buffer => Buffer.concat([START, message, END]);

/** Finds the MLLP frames in one connection's bytes, however those are cut into reads. */
export function frameReader(maxBytes: number) {
  let state: 'between' | 'inside' | 'dropping' | 'junk' = 'between';
  let pieces: Buffer[] = [];
  let size = 0;
  /** The last read stopped on what may be the first half of a frame's end. */
  let halfEnd = false;

  function* take(piece: Buffer, isLast: boolean): Generator<Framed> {
    if (state === 'inside') {
      pieces.push(piece);
      size += piece.length;
      if (size > maxBytes) {
        state = 'dropping';
        yield { is: 'too-large', head: Buffer.concat(pieces, Math.min(maxBytes, HEAD_BYTES)) };
      } else if (isLast) {
        yield { is: 'message', bytes: Buffer.concat(pieces) };
      }
    }
    if (isLast) state = 'between';
    if (state !== 'inside') [pieces, size] = [[], 0];
  }

  function* read(chunk: Buffer): Generator<Framed> {
    let rest = halfEnd ? Buffer.concat([END.subarray(0, 1), chunk]) : chunk;
    while (rest.length > 0 && state !== 'junk') {
      if (state === 'between') {
        const first = rest.findIndex(byte => !FILLER.includes(byte));
        if (first < 0) return;
        state = rest[first] === START[0] ? 'inside' : 'junk';
        if (state === 'junk') yield { is: 'junk' };
        rest = rest.subarray(first + 1);
        continue;
      }
      const end = rest.indexOf(END);
      halfEnd = end < 0 && rest.at(-1) === END[0];
      if (end < 0) return yield* take(halfEnd ? rest.subarray(0, -1) : rest, false);
      yield* take(rest.subarray(0, end), true);
      rest = rest.subarray(end + END.length);
    }
  }

  return {
    read: (chunk: Buffer) => [...read(chunk)],
    isWithinFrame: () => state !== 'between',
  };
}
