import { surveyReport } from './survey-report';

/** A report with its length and the text that its reader sees. A file that cannot serve is refused. */
export async function readReport(pdf: Uint8Array) {
  const survey = await surveyReport(pdf);
  const text = survey.pages.map(page => page.text).join('\n');
  return { survey, pageCount: survey.pages.length, text };
}
