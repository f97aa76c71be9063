import { format } from 'date-fns/format';

import { PALETTES } from '@/constants/colors';

/** Markup that is safe to put in a page. Only `html` makes it. */
class Markup {
  constructor(readonly text: string) {}
}

export type { Markup };
type Content = Markup | string | number | null | undefined | false | Content[];

function render(content: Content): string {
  if (content instanceof Markup) return content.text;
  if (Array.isArray(content)) return content.map(render).join('');
  if (!content && content !== 0) return '';
  return String(content).replace(/[&<>"']/g, sign => `&#${sign.charCodeAt(0)};`);
}

/** A template whose values stay text, unless they are `html` themselves. Absent ones vanish. */
export const html = (parts: TemplateStringsArray, ...values: Content[]): Markup =>
  new Markup(parts.reduce((text, part, index) => text + part + render(values[index]), ''));

/** A table of labels and their values. A row with no value is left out. */
export const factTable = (facts: [label: string, value: Content][]) =>
  html`<table class="facts">
    ${facts.map(
      ([label, value]) =>
        render(value) &&
        html`<tr>
          <th>${label}</th>
          <td>${value}</td>
        </tr>`
    )}
  </table>`;

/** A document is read on another day, so its times are never "Today". */
export const printedTime = (time: number): string => format(time, 'd MMM yyyy, h:mm aaa');

const { ink, muted, action, well, surface } = PALETTES.light;

const STYLE = `
  @page { size: A4; margin: 40pt; }
  @media screen { body { max-width: 720px; margin: auto; padding: 16px; } }
  body { font: 11pt/1.45 system-ui, sans-serif; color: ${ink}; background: ${surface}; }
  header { border-bottom: 2pt solid ${action}; padding-bottom: 8pt; color: ${muted}; }
  header strong { display: block; font-size: 15pt; color: ${action}; }
  h1 { font-size: 18pt; margin: 16pt 0 8pt; }
  h2 { font-size: 13pt; margin: 18pt 0 4pt; break-after: avoid; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 5pt 8pt 5pt 0; border-bottom: 1px solid ${well}; text-align: left; vertical-align: top; }
  th { color: ${muted}; font-weight: 600; }
  td { white-space: pre-wrap; overflow-wrap: anywhere; }
  .facts th { width: 36%; }`;

export interface Lab {
  name: string;
  phone: string;
  email: string;
}

interface Page {
  lab: Lab;
  title: string;
  body: Markup;
  /** More CSS. It is not escaped, so it must hold nothing that a user wrote. */
  style?: string;
}

/** A whole document under the laboratory's name, for A4 or a screen. It loads and runs nothing. */
export const htmlPage = ({ lab, title, body, style = '' }: Page): string =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'; img-src data:"
        />
        <title>${title}</title>
        <style>
          ${new Markup(STYLE + style)}
        </style>
      </head>
      <body>
        <header><strong>${lab.name}</strong>${lab.phone} · ${lab.email}</header>
        <h1>${title}</h1>
        ${body}
      </body>
    </html>`.text;
