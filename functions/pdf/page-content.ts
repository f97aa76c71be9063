import { constants, inflateSync } from 'node:zlib';

import { decodePDFRawStream, PDFName, type PDFPageLeaf, PDFRawStream } from '@cantoo/pdf-lib';

import { dictEntry, arrayItems } from './objects';

const LINE_BREAK = Buffer.from('\n');

/** A page's drawing instructions, which a file may hold in many pieces. */
export const pageContent = (page: PDFPageLeaf): Uint8Array =>
  Buffer.concat(
    [page.Contents(), ...arrayItems(page.Contents())]
      .filter(piece => piece instanceof PDFRawStream)
      .flatMap(piece => [unpack(piece), LINE_BREAK])
  );

/** zlib checks what it unpacks, where a viewer would show a damaged page with rows missing. */
function unpack(stream: PDFRawStream): Uint8Array {
  return dictEntry(stream.dict, 'Filter') === PDFName.FlateDecode
    ? inflateSync(stream.contents, { finishFlush: constants.Z_SYNC_FLUSH })
    : decodePDFRawStream(stream).decode();
}
