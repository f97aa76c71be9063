import { deflateSync } from 'node:zlib';

import {
  BlendMode,
  clip,
  concatTransformationMatrix,
  drawObject,
  endPath,
  PDFName,
  type PDFOperator,
  type PDFPageLeaf,
  type PDFRef,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  setGraphicsState,
} from '@cantoo/pdf-lib';

import { carryAnnotations } from './carry-annotations';
import type { Layer } from './form-fields';
import { fitInto, type Matrix, transformBox } from './geometry';
import type { Placement, Strip } from './place-letterhead';
import type { SurveyedPage } from './survey-report';

const inOwnGraphicsState = (...steps: PDFOperator[]) => [
  pushGraphicsState(),
  ...steps,
  popGraphicsState(),
];

/** zlib is several times quicker than the packer that pdf-lib's own content streams use. */
const packed = (steps: PDFOperator[]) => deflateSync(steps.join('\n'));
const PACKED = { Filter: 'FlateDecode' };

const draw = (name: string, matrix: Matrix) =>
  inOwnGraphicsState(concatTransformationMatrix(...matrix), drawObject(name));

const drawStrip = ({ window, picture }: Strip) =>
  inOwnGraphicsState(
    // Each strip runs a point under the next, so that no seam shows.
    rectangle(window.x, window.y, window.width, window.height + 1),
    clip(),
    endPath(),
    ...draw('Letterhead', [
      picture.width,
      0,
      0,
      -picture.height,
      picture.x,
      picture.y + picture.height,
    ])
  );

/**
 * Redraws a page as the letterhead with the old page printed on it. The old page is multiplied in,
 * as ink is, so white paint or a scan's paper hides nothing.
 */
export function stampPage(
  page: PDFPageLeaf,
  surveyed: SurveyedPage,
  { strips, room }: Placement,
  picture: PDFRef
) {
  const { context } = page;
  const { box, ink, view } = surveyed;
  const move = fitInto(ink ?? box, transformBox(room, view.toPage));
  const report = asDrawing(page, surveyed, carryAnnotations(page, box, move));
  const steps = packed([
    ...inOwnGraphicsState(concatTransformationMatrix(...view.toPage), ...strips.flatMap(drawStrip)),
    ...inOwnGraphicsState(
      setGraphicsState('Ink'),
      ...draw('Report', [move.scale, 0, 0, move.scale, move.x, move.y])
    ),
  ]);
  const resources = context.obj({
    XObject: { Letterhead: picture, Report: report },
    ExtGState: { Ink: { BM: BlendMode.Multiply } },
  });
  page.set(PDFName.Contents, context.register(context.stream(steps, PACKED)));
  page.set(PDFName.Resources, resources);
}

/**
 * The page and its form fields as one drawing. Within it, what was cropped stays cropped, and
 * whatever state the page's instructions leave behind reaches nothing else.
 */
function asDrawing(page: PDFPageLeaf, { box, content }: SurveyedPage, fields: Layer[]): PDFRef {
  const { context } = page;
  const BBox = [box.x, box.y, box.x + box.width, box.y + box.height];
  const Resources = page.getInheritableAttribute(PDFName.Resources) ?? {};
  const form = { ...PACKED, Type: 'XObject', Subtype: 'Form', BBox };
  const body = context.stream(content, { ...form, Resources });
  const layers: Layer[] = [
    { drawing: context.register(body), matrix: [1, 0, 0, 1, 0, 0] },
    ...fields,
  ];
  const XObject = Object.fromEntries(
    layers.map(({ drawing }, index) => [`Layer${index}`, drawing])
  );
  const steps = packed(layers.flatMap(({ matrix }, index) => draw(`Layer${index}`, matrix)));
  const Group = { S: 'Transparency', I: true };
  return context.register(context.stream(steps, { ...form, Group, Resources: { XObject } }));
}
