import { PALETTES } from '@/constants/colors';
import { factTable, html, htmlPage, type Lab } from '@/lib/html';
import { dotted } from '@/lib/text';

import { monthName } from './calendar';
import { definitionsFor } from './definitions';
import type { Figures, Ranked } from './figures';
import { formatLabClock, labClock } from './statement';
import {
  adviceOf,
  dayBars,
  describeTimes,
  headlinesOf,
  isRunning,
  outOf,
  reportsOf,
  tallest,
  testsOf,
  TIMES,
  TREND_NAMES,
  TRENDS,
  twelveMonths,
  type Stated,
  type TimeName,
} from './words';

const { action, muted, edge } = PALETTES.light;

// Bars are borders, since a phone prints no backgrounds.
const STYLE = `
  body { font-size: 10pt; }
  section { break-inside: avoid; }
  section:last-child { font-size: 8.5pt; }
  section:last-child th { width: 24%; }
  th, td { padding: 3.5pt 8pt 3.5pt 0; }
  p { margin: 4pt 0; }
  small { color: ${muted}; }
  .tiles { display: flex; gap: 8pt; margin-top: 12pt; }
  .tiles div { flex: 1; border: 1px solid ${edge}; border-radius: 8pt; padding: 8pt 10pt; }
  .tiles b { display: block; font-size: 18pt; }
  .bars { display: flex; align-items: flex-end; gap: 2pt; font-size: 6.5pt; text-align: center; }
  .bars div { flex: 1; }
  .bars i { display: block; border-top: solid ${action}; }`;

const BAR_HEIGHT = 64;

const section = (title: string, content: ReturnType<typeof html>) =>
  html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;

const statedTable = (rows: Stated[]) =>
  factTable(rows.map(it => [it.label, html`${it.value} <small>${it.note}</small>`]));

const rankedTable = (rows: Ranked[], noun: string) =>
  rows.length > 0
    ? factTable(rows.map(it => [it.name, outOf(it.count, it.of, noun)]))
    : html`<p>None.</p>`;

function daysChart(figures: Figures) {
  const bars = dayBars(figures);
  const most = tallest(bars)?.value ?? 1;
  const height = (value: number | null) => Math.round((BAR_HEIGHT * Number(value)) / most);
  return html`<div class="bars">
    ${bars.map(
      ({ value, text }, n) =>
        html`<div>
          ${value !== null && text}<i style="border-width: ${height(value)}pt"></i
          ><small>${n + 1}</small>
        </div>`
    )}
  </div>`;
}

function timesSection(name: TimeName, figures: Figures) {
  const { times, note } = describeTimes(name, figures);
  return section(
    TIMES[name].title,
    html`${factTable(times.map(it => [it.label, it.value]))}${note && html`<p>${note}</p>`}`
  );
}

const trendTable = (figures: Figures) =>
  html`<table>
    <tr>
      <th>Month</th>
      ${TREND_NAMES.map(name => html`<th>${name}</th>`)}
    </tr>
    ${twelveMonths(figures).map(
      it =>
        html`<tr>
          <th>${monthName(it.month)}</th>
          ${TREND_NAMES.map(name => html`<td>${TRENDS[name](it).text}</td>`)}
        </tr>`
    )}
  </table>`;

interface Reader {
  lab: Lab;
  /** Whose month it is. */
  whose: string;
  /** Adds the figures that only staff see. */
  forLab: boolean;
}

/** The month's screen as a document, with what each figure means. */
export function monthPage(figures: Figures, { lab, whose, forLab }: Reader): string {
  const { asOf, timeZone, clientAccountId } = figures;
  const advice = adviceOf(figures);
  const asOfWords = `As of ${formatLabClock(labClock(asOf, timeZone))} (${timeZone})`;
  const body = html` <p>
      <b>${whose}</b><br /><small
        >${dotted(asOfWords, isRunning(figures) && 'The month is not over')}</small
      >
    </p>
    <div class="tiles">
      ${headlinesOf(figures).map(it => html`<div><small>${it.label}</small><b>${it.value}</b><small>${it.note}</small></div>`)}
    </div>
    ${section('Samples a day', daysChart(figures))} ${timesSection('toReport', figures)}
    ${section('Why samples were rejected', html`${rankedTable(figures.reasons, 'rejected sample')}${advice && html`<p><b>${advice.reason}:</b> ${advice.advice}</p>`}`)}
    ${section('What was ordered', statedTable(testsOf(figures)))}
    ${
      forLab && [
        clientAccountId === null &&
          section('Clients with the most rejections', rankedTable(figures.mostRejected, 'sample')),
        section('Tests most often late', rankedTable(figures.mostLate, 'report')),
        timesSection('toLab', figures),
        timesSection('toAcknowledge', figures),
        section('Reports put right', statedTable(reportsOf(figures))),
      ]
    }
    ${section('Twelve months', trendTable(figures))}
    ${section('How each figure is defined', factTable(definitionsFor(forLab)))}`;
  return htmlPage({ lab, title: monthName(figures.month), body, style: STYLE });
}
