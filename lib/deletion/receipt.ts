import { format } from 'date-fns/format';

import { factTable, html, htmlPage, printedTime, type Lab } from '@/lib/html';

import type { DeletionRequest } from './deletion-request';
import { REQUESTED_VIA, removedData, retainedData, type DataLine } from './describe';
import { dueAt } from './stage';

const printedDay = (time: number) => format(time, 'd MMM yyyy');

const section = (heading: string, lines: DataLine[]) =>
  html`<h2>${heading}</h2>
    ${factTable(lines.map(it => [it.title, it.detail]))}`;

/** Proof of a finished deletion. It names the admin, and nothing of the user who asked. */
export function receiptPage(lab: Lab, request: DeletionRequest, admin: string): string {
  const { id, via, requestedAt, closedAt, dataCounts } = request;
  const facts = factTable([
    ['Reference', id],
    [REQUESTED_VIA[via], (via === 'app' ? printedTime : printedDay)(requestedAt)],
    ['Due by', printedDay(dueAt(request))],
    ['Finished', closedAt && printedTime(closedAt)],
    ['Processed by', admin],
  ]);
  const body = html`<p>
      A final check of the laboratory’s records found nothing left of what is listed as removed. A
      phone erases its own copies when it next connects.
    </p>
    ${facts}
    ${dataCounts && [section('Removed', removedData(dataCounts)), section('Kept', retainedData(dataCounts))]}`;
  return htmlPage({ lab, title: 'Data deletion receipt', body });
}
