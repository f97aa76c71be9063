import { format } from 'date-fns/format';

import { PALETTES } from '@/constants/colors';
import { factTable, html, htmlPage, type Lab } from '@/lib/html';
import type { Menu } from '@/lib/menu/menu';
import { formatMoney } from '@/lib/money';
import { safeFileName } from '@/lib/text';

import { collectionPlan } from './collection';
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
  .code { width: 20%; }
  .amount { width: 1%; padding-left: 8pt; padding-right: 0; text-align: right; white-space: nowrap; }
  .together { break-inside: avoid; }
  .sum > * { border: 0; padding-bottom: 0; text-align: right; }
  .total > * { font-size: 14pt; font-weight: 700; color: ${ink}; }`;

const itemRow = ({ name, testCode, mrp }: QuoteItem, index: number) =>
  html`<tr>
    <td class="number">${index + 1}</td>
    <td>${name}</td>
    <td class="code">${testCode}</td>
    <td class="amount">${formatMoney(mrp)}</td>
  </tr>`;

const sumRow = (label: string, amount: string, look = '') =>
  html`<tr class="sum ${look}">
    <th colspan="3">${label}</th>
    <td class="amount">${amount}</td>
  </tr>`;

/** The last test stays with the totals, so that they never open a page alone. */
function priceTable({ items, discountPct }: Quote) {
  const rows = items.map(itemRow);
  const { steps, total } = describeTotals(items, discountPct);
  return html`<table>
    <thead>
      <tr>
        <th>#</th>
        <th>Test</th>
        <th>Code</th>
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

interface Context {
  lab: Lab;
  accountName: string;
  menu: Menu;
}

/** The page that becomes a quote's PDF. */
export function quotePage(quote: Quote, { lab, accountName, menu }: Context): string {
  const { samples, ready } = collectionPlan(quote.items, menu);
  const facts = factTable([
    ['Prepared for', quote.recipientName && html`<bdi>${quote.recipientName}</bdi>`],
    ['Prepared by', accountName],
    ['Date', format(quote.createdAt, 'd MMMM yyyy')],
    ['Results', ready],
  ]);
  const sampleRows = samples.map(
    ({ sampleType, tube, tests, preparations }) =>
      html`<tr>
        <th>${sampleType}<br /><small>${tube}</small></th>
        <td>${tests}${preparations.map(line => html`<p><b>Preparation.</b> ${line}</p>`)}</td>
      </tr>`
  );
  const body = html`${facts}
    <h2>Tests</h2>
    ${priceTable(quote)}
    <h2>What to collect</h2>
    <table class="collect">
      ${sampleRows}
    </table>`;
  return htmlPage({ lab, title: 'Quote', body, style: STYLE });
}

export const quoteFileName = ({ recipientName, createdAt }: Quote): string =>
  `${safeFileName(`Quote ${recipientName ?? ''}`)} ${format(createdAt, 'yyyy-MM-dd')}.pdf`;
