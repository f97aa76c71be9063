import { surveyReport } from './survey-report';

/** A report and the text that its reader sees. A file that cannot serve is refused. */
export async function readReport(pdf: Uint8Array) {
  const survey = await surveyReport(pdf);
  return { survey, text: survey.pages.map(page => page.text).join('\n') };
}
