import {
  ParseSpeeds,
  PDFArray,
  type PDFContext,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFNumber,
  type PDFObject,
  PDFRef,
  PDFStream,
} from '@cantoo/pdf-lib';

import { type Box, boxBetween } from './geometry';

export const openForEditing = (unlocked: Uint8Array): Promise<PDFDocument> =>
  PDFDocument.load(unlocked, { parseSpeed: ParseSpeeds.Fast, updateMetadata: false });

/** A dictionary's entry, or nothing where a file has something else in the dictionary's place. */
export const dictEntry = (holder: PDFObject | undefined, key: string) =>
  holder instanceof PDFDict ? holder.lookup(PDFName.of(key)) : undefined;

export const arrayItems = (list: PDFObject | undefined) =>
  list instanceof PDFArray ? list.asArray().map((_, index) => list.lookup(index)) : [];

export const toNumber = (value: PDFObject | undefined) =>
  value instanceof PDFNumber ? value.asNumber() : 0;

export function toBox(list: PDFObject | undefined): Box {
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = arrayItems(list).map(toNumber);
  return boxBetween(x1, y1, x2, y2);
}

/** pdf-lib saves every object that it has read, whether or not anything still points to it. */
export function dropUnusedObjects(context: PDFContext) {
  const partsOf = (object: PDFObject | undefined) => {
    if (object instanceof PDFRef) return [context.lookup(object)];
    if (object instanceof PDFStream) return [object.dict];
    if (object instanceof PDFDict) return object.values();
    return object instanceof PDFArray ? object.asArray() : [];
  };
  const used = new Set([context.trailerInfo.Root, context.trailerInfo.Info]);
  for (const object of used) for (const part of partsOf(object)) used.add(part);
  for (const [ref] of context.enumerateIndirectObjects()) if (!used.has(ref)) context.delete(ref);
}
