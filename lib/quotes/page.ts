import { format } from 'date-fns/format';

import { PALETTES } from '@/constants/colors';
import { factTable, html, htmlPage, printedTime, type Lab } from '@/lib/html';
import { describeTiming, shownCode } from '@/lib/menu/describe';
import type { Menu } from '@/lib/menu/menu';
import type { Outlook } from '@/lib/menu/ready';
import { formatMoney } from '@/lib/money';
import { safeFileName } from '@/lib/text';

import { collectionPlan, describeReady } from './collection';
import { describeWithdrawn } from './items';
import type { Quote, QuoteItem } from './quote';
import { describeTotals } from './totals';

const { ink, muted } = PALETTES.light;

const STYLE = `
  @page { @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 9pt system-ui, sans-serif; color: ${muted}; } }
  table { font-size: 10pt; }
  th, td { padding-top: 3.5pt; padding-bottom: 3.5pt; white-space: normal; }
  small { font-size: 9pt; font-weight: 400; color: ${muted}; }
  .facts th, .collect th { width: 28%; overflow-wrap: anywhere; }
  .collect th { color: ${ink}; }
  .collect p { margin: 3pt 0 0; }
  .number { width: 24pt; color: ${muted}; white-space: nowrap; }
  .timing { width: 30%; }
  .amount { width: 1%; padding-left: 8pt; padding-right: 0; text-align: right; white-space: nowrap; }
  .together { break-inside: avoid; }
  .sum > * { border: 0; padding-bottom: 0; text-align: right; }
  .total > * { font-size: 14pt; font-weight: 700; color: ${ink}; }`;

function itemRow({ name, testCode, mrp }: QuoteItem, index: number, menu: Menu) {
  const test = menu.get(testCode);
  const code = test && shownCode(test);
  const timing = test && (test.active ? describeTiming(test) : html`<b>No longer offered</b>`);
  return html`<tr>
    <td class="number">${index + 1}</td>
    <td>${name} ${code && html`<small>${code}</small>`}</td>
    <td class="timing">${timing}</td>
    <td class="amount">${formatMoney(mrp)}</td>
  </tr>`;
}

const sumRow = (label: string, amount: string, look = '') =>
  html`<tr class="sum ${look}">
    <th colspan="3">${label}</th>
    <td class="amount">${amount}</td>
  </tr>`;

/** The last test stays with the totals, so that they never open a page alone. */
function priceTable({ items, discountPct }: Quote, menu: Menu) {
  const rows = items.map((item, index) => itemRow(item, index, menu));
  const { steps, total } = describeTotals(items, discountPct);
  return html`<table>
    <thead>
      <tr>
        <th>#</th>
        <th>Test</th>
        <th>Turnaround</th>
        <th class="amount">MRP</th>
      </tr>
    </thead>
    <tbody>
      ${rows.slice(0, -1)}
    </tbody>
    <tbody class="together">
      ${rows.slice(-1)} ${discountPct > 0 && steps.map(step => sumRow(step.label, step.amount))}
      ${sumRow('Total', total, 'total')}
    </tbody>
  </table>`;
}

interface Context extends Omit<Outlook, 'write'> {
  lab: Lab;
  accountName: string;
  menu: Menu;
}

const write = (time: number) => format(time, 'EEE d MMM yyyy, h:mm aaa');

/** The page that becomes a quote's PDF. */
export function quotePage(quote: Quote, { lab, accountName, menu, ...outlook }: Context): string {
  const { items, createdAt, revisedAt } = quote;
  const withdrawn = describeWithdrawn(items, menu);
  const facts = factTable([
    ['Prepared for', quote.recipientName && html`<bdi>${quote.recipientName}</bdi>`],
    ['Prepared by', accountName],
    ['Revised', revisedAt && printedTime(revisedAt)],
    [revisedAt ? 'First quoted' : 'Date', format(createdAt, 'd MMMM yyyy')],
    ['Results', describeReady(items, menu, { ...outlook, write })],
    ['Please note', withdrawn && html`<b>${withdrawn}</b>`],
  ]);
  const sampleRows = collectionPlan(items, menu).map(
    ({ sampleType, instructions, tube, tests, preparations }) =>
      html`<tr>
        <th>${sampleType}<br /><small>${tube}</small></th>
        <td>
          ${tests}${instructions && html`<p><b>Sample.</b> ${instructions}</p>`}${preparations.map(line => html`<p><b>Preparation.</b> ${line}</p>`)}
        </td>
      </tr>`
  );
  const body = html`${facts}
    <h2>Tests</h2>
    ${priceTable(quote, menu)}
    <h2>What to collect</h2>
    <table class="collect">
      ${sampleRows}
    </table>`;
  return htmlPage({ lab, title: revisedAt ? 'Revised quote' : 'Quote', body, style: STYLE });
}

/** A revision has its time too, so that it never takes the name of the file that it replaces. */
export function quoteFileName({ recipientName, createdAt, revisedAt }: Quote): string {
  const dated = revisedAt
    ? `revised ${format(revisedAt, 'yyyy-MM-dd HH-mm-ss')}`
    : format(createdAt, 'yyyy-MM-dd');
  return `${safeFileName(`Quote ${recipientName ?? ''}`)} ${dated}.pdf`;
}
