import {
  PDFArray,
  type PDFCatalog,
  PDFDict,
  PDFHexString,
  PDFName,
  type PDFObject,
  type PDFPageLeaf,
  PDFString,
} from '@cantoo/pdf-lib';

import { fieldLayer, isSettledField, type Layer, inheritedEntry } from './form-fields';
import { type Box, type Move, overlap } from './geometry';
import { dictEntry, arrayItems, toBox, toNumber } from './objects';

/** The entries of an annotation that hold points on the page, as x, y, x, y… */
const POINT_LISTS = ['Rect', 'QuadPoints', 'InkList', 'Vertices', 'L', 'CL'];

/** One stamp can be listed on many pages, and each page moves it from where it first was. */
const originalAnnotations = new WeakMap<PDFObject, PDFDict>();

/** Moves a page's annotations with its content, and takes out the fields to be drawn as content. */
export function carryAnnotations(page: PDFPageLeaf, visible: Box, move: Move): Layer[] {
  const { context } = page;
  const listed = dictEntry(page, 'Annots');
  if (!(listed instanceof PDFArray)) return [];
  const fields: Layer[] = [];
  const kept: PDFObject[] = [];
  for (const ref of listed.asArray()) {
    const found = context.lookup(ref);
    if (!(found instanceof PDFDict)) continue;
    const note = originalAnnotations.get(found) ?? found;
    // One that was cropped away must not slide into view.
    if (!overlap(toBox(dictEntry(note, 'Rect')), visible)) continue;
    if (isSettledField(note)) {
      const layer = fieldLayer(note);
      if (layer) fields.push(layer);
    } else if (note === found) {
      originalAnnotations.set(note, note.clone());
      moveNote(note, move);
      kept.push(ref);
    } else {
      kept.push(context.register(moveNote(note.clone(), move)));
    }
  }
  page.set(PDFName.Annots, context.obj(kept));
  return fields;
}

function moveNote(note: PDFDict, { scale, x, y }: Move): PDFDict {
  const moved = (list: PDFArray): PDFArray =>
    note.context.obj(
      arrayItems(list).map((item, index) =>
        item instanceof PDFArray ? moved(item) : toNumber(item) * scale + (index % 2 ? y : x)
      )
    );
  for (const key of POINT_LISTS) {
    const list = dictEntry(note, key);
    if (list instanceof PDFArray) note.set(PDFName.of(key), moved(list));
  }
  // Text that the viewer draws shrinks with its box, or its end would be cut off.
  const style = inheritedEntry(note, 'DA');
  if (style instanceof PDFString || style instanceof PDFHexString) {
    const shrunk = style
      .decodeText()
      .replace(/[\d.]+(?=\s+Tf)/, size => (+size * scale).toFixed(2));
    note.set(PDFName.of('DA'), PDFString.of(shrunk));
  }
  return note;
}

/** Leaves in the form only the fields that were carried over as annotations. */
export function pruneForm(catalog: PDFCatalog) {
  const { context } = catalog;
  const carried = (field: PDFObject | undefined): boolean =>
    !!field &&
    (originalAnnotations.has(field) || arrayItems(dictEntry(field, 'Kids')).some(carried));
  const form = dictEntry(catalog, 'AcroForm');
  const fields = dictEntry(form, 'Fields');
  if (!(form instanceof PDFDict && fields instanceof PDFArray)) return;
  const kept = fields.asArray().filter(ref => carried(context.lookup(ref)));
  form.set(PDFName.of('Fields'), context.obj(kept));
  for (const key of ['XFA', 'SigFlags']) form.delete(PDFName.of(key));
}
