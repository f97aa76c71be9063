import JsBarcode from 'jsbarcode';

import { factTable, html, htmlPage, printedTime, type Lab } from '@/lib/html';
import { countOf, dotted, safeFileName } from '@/lib/text';

import { tubesToExpect } from './answer';
import type { Box } from './box';
import type { Line } from './lines';

/** Blank modules at each end, without which a scanner cannot find the code. */
const QUIET_ZONE = 12;
const MODULE_POINTS = 1.5;

/** Code 128, which every laboratory's scanner reads. Given an object, JsBarcode needs no DOM. */
function barcode(text: string) {
  const encoded: { encodings?: { data: string }[] } = {};
  JsBarcode(encoded, text, { format: 'CODE128' });
  const modules = encoded.encodings?.map(it => it.data).join('') ?? '';
  const width = modules.length + 2 * QUIET_ZONE;
  const bars = [...modules.matchAll(/1+/g)].map(
    bar => `M${QUIET_ZONE + bar.index} 0h${bar[0].length}v40h-${bar[0].length}z`
  );
  return html`<figure>
    <svg viewBox="0 0 ${width} 40" width="${width * MODULE_POINTS}pt" shape-rendering="crispEdges">
      <path d="${bars.join('')}" />
    </svg>
    <figcaption>${text}</figcaption>
  </figure>`;
}

const STYLE = `
  figure { margin: 8pt 0; text-align: center; }
  figcaption { font-size: 9pt; letter-spacing: 1pt; }
  .tubes { margin-top: 12pt; font-size: 9.5pt; }
  .tubes td { white-space: normal; }
  .tubes td:first-child { white-space: nowrap; }
  .tubes td:nth-child(2) { min-width: 70pt; }`;

const row = ({ label, tube, testNames }: Line, index: number) =>
  html`<tr>
    <td>☐ ${index + 1}</td>
    <td><strong>${label}</strong></td>
    <td>
      ${dotted(tube.patientName, tube.ageAndSex)} ${tube.urgent && html`<strong>URGENT</strong>`}
      ${tube.note && html`<div><em>${tube.note}</em></div>`}
    </td>
    <td>${dotted(...testNames)}</td>
    <td>${dotted(...tubesToExpect(tube).map(it => it.name))}</td>
  </tr>`;

/** The paper that travels with a box. */
export function boxSheet(box: Box, lines: Line[], lab: Lab, accountName: string): string {
  const packed = lines.filter(line => line.state !== 'off');
  return htmlPage({
    lab,
    title: `Box of ${countOf(packed.length, 'sample')}`,
    style: STYLE,
    body: html`${barcode(box.id)}
      ${factTable([
        ['From', accountName],
        ['Handed over', printedTime(box.handedOverAt)],
        ['Courier', box.courier],
      ])}
      <table class="tubes">
        <thead>
          <tr>
            ${['No.', 'Label', 'Patient', 'Tests', 'Tubes'].map(it => html`<th>${it}</th>`)}
          </tr>
        </thead>
        ${packed.map(row)}
      </table>`,
  });
}

export const sheetFileName = ({ handedOverAt }: Box): string =>
  `${safeFileName(`Box ${printedTime(handedOverAt)}`)}.pdf`;
