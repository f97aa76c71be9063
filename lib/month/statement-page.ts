import { PALETTES } from '@/constants/colors';
import { factTable, html, htmlPage, type Lab, type Markup } from '@/lib/html';
import { formatCount, formatMoney } from '@/lib/money';

import {
  aboutStatement,
  aboutUnpriced,
  ALL_CLIENTS,
  formatLabClock,
  formatTotal,
  PRICE_NOT_KEPT,
  statementTitle,
  type Heading,
  type StatementRow,
  type Totals,
} from './statement';

const { muted } = PALETTES.light;

// With fixed columns, a page is laid out without measuring every row first.
const STYLE = `
  p { margin: 2pt 0; font-size: 9pt; color: ${muted}; }
  .facts { margin: 8pt 0 12pt; }
  .rows { table-layout: fixed; font-size: 7.5pt; line-height: 1.3; }
  .rows th, .rows td { padding: 2.5pt 5pt 2.5pt 0; }
  .rows tr > :last-child { padding-right: 0; text-align: right; }
  small { display: block; font-size: inherit; color: ${muted}; }`;

const COLUMNS = {
  Sample: 14,
  Patient: 17,
  Test: 17,
  Collected: 10,
  Received: 10,
  Reported: 10,
  Outcome: 12,
  MRP: 10,
};

const below = (text: string | null) => text && html`<small>${text}</small>`;

function moment(shown: number | null) {
  const [date, time = null] = shown === null ? [] : formatLabClock(shown).split(', ');
  return html`${date}${below(time)}`;
}

export function printedRow({ sample, test }: StatementRow): Markup {
  const price = test.mrp === null ? PRICE_NOT_KEPT : formatMoney(test.mrp);
  const cells = [
    html`${sample.code}${below(sample.client)}`,
    html`${`${sample.patient} ${sample.ageAndSex}`}${below(sample.doctor)}`,
    html`${test.name}${below(test.added === null ? null : `Added ${formatLabClock(test.added)}`)}`,
    ...[sample.collected, sample.received, test.reported].map(moment),
    test.outcome,
    test.counts ? price : html`<s>${price}</s>${below('Not totalled')}`,
  ];
  return html`<tr>
    ${cells.map(cell => html`<td>${cell}</td>`)}
  </tr>`;
}

interface Volume {
  lab: Lab;
  heading: Heading;
  /** Of the whole statement. */
  totals: Totals;
  rows: Markup[];
  /** "2 of 4", for a statement that is too long for one file. */
  part: string | null;
}

export function statementPage({ lab, heading, totals, rows, part }: Volume): string {
  const ofAll = part ? ', in all parts' : '';
  const body = html` ${aboutStatement(heading).map(line => html`<p>${line}</p>`)}
    ${factTable([
      ['Client', heading.client ?? ALL_CLIENTS],
      ['Part', part],
      [`Samples${ofAll}`, formatCount(totals.samples)],
      [`Tests${ofAll}`, formatCount(totals.tests)],
      [`Total at MRP${ofAll}`, html`<b>${formatTotal(totals)}</b>${below(aboutUnpriced(totals))}`],
    ])}
    <table class="rows">
      <thead>
        <tr>
          ${Object.entries(COLUMNS).map(([name, width]) => html`<th style="width: ${width}%">${name}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>`;
  return htmlPage({ lab, title: statementTitle(heading), body, style: STYLE });
}
