import { readPage } from '@/lib/reports/patient-check/read-pages';

import { timeAllowance } from './engine';
import { surveyReport } from './survey-report';

/** A report, the text that its reader sees, and whom each page names. A file that cannot serve is refused. */
export async function readReport(pdf: Uint8Array) {
  const survey = await surveyReport(pdf);
  const readings = timeAllowance(pdf.length).eachPage(survey.pages, ({ lines, ink }) =>
    readPage({ lines, blank: !ink })
  );
  const pages = [];
  for await (const page of readings) pages.push(page);
  return { survey, pages, text: survey.pages.map(page => page.text).join('\n') };
}
