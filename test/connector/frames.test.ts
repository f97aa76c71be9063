import fc from 'fast-check';

import { frame, frameReader } from '@/connector/mllp/frames';

const LIMIT = 12;
const END = Buffer.from([0x1c, 0x0d]);

const bytesOf = (choices, maxLength) =>
  fc.array(fc.constantFrom(...choices), { maxLength, size: 'max' }).map(it => Buffer.from(it));
const awkward = maxLength => bytesOf([0x0b, 0x1c, 0x0d, 0x0a, 0x00, 0x4d, 0xff], maxLength);
const message = awkward(LIMIT + 4).filter(bytes => !bytes.includes(END));
const cuts = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1 });

function readInPieces(stream, sizes) {
  const reader = frameReader(LIMIT);
  const found = [];
  for (let [at, n] = [0, 0]; at < stream.length; n++) {
    found.push(...reader.read(stream.subarray(at, (at += sizes[n % sizes.length]))));
  }
  return found;
}

test('every frame is found once and whole, however the bytes are cut into reads', () => {
  const sent = fc.array(fc.tuple(message, bytesOf([0x0d, 0x0a, 0x00, 0x20], 2)));
  fc.assert(
    fc.property(sent, cuts, (frames, sizes) => {
      const stream = Buffer.concat(frames.flatMap(([bytes, filler]) => [frame(bytes), filler]));
      expect(readInPieces(stream, sizes)).toEqual(
        frames.map(([bytes]) =>
          bytes.length > LIMIT
            ? { is: 'too-large', head: bytes.subarray(0, LIMIT) }
            : { is: 'message', bytes }
        )
      );
    }),
    { numRuns: 1000 }
  );
});

test('any bytes at all read the same in pieces as at once, and junk is the last word', () => {
  fc.assert(
    fc.property(awkward(80), cuts, (noise, sizes) => {
      const stream = Buffer.concat([Buffer.from([0x0b]), noise]);
      const found = readInPieces(stream, sizes);
      expect(found).toEqual(readInPieces(stream, [stream.length]));
      expect(found.slice(0, -1).map(({ is }) => is)).not.toContain('junk');
      for (const { bytes } of found) if (bytes) expect(stream.includes(frame(bytes))).toBe(true);
    }),
    { numRuns: 1000 }
  );
});

test('a frame that is cut short is never a message', () => {
  fc.assert(
    fc.property(message, fc.nat(), cuts, (bytes, place, sizes) => {
      const found = readInPieces(frame(bytes).subarray(0, place % (bytes.length + 3)), sizes);
      expect(found.map(({ is }) => is)).not.toContain('message');
    })
  );
});
