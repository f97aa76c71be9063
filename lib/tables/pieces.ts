import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

/** Few enough for a slow phone to parse within a frame, whatever they hold. */
const PIECE_BYTES = 4096;

/** The text in some bytes, a piece at a time, each with the share of them that has been read. */
export function* textPieces(chunks: Uint8Array[], encoding = 'utf-8') {
  const size = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  const decoder = new TextDecoder(getBOMEncoding(chunks[0] ?? new Uint8Array()) ?? encoding);
  let read = 0;
  for (const chunk of chunks) {
    for (let at = 0; at < chunk.length; at += PIECE_BYTES) {
      const piece = chunk.subarray(at, at + PIECE_BYTES);
      read += piece.length;
      yield { text: decoder.decode(piece, { stream: read < size }), fraction: read / size };
    }
  }
}
