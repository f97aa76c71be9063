import { surveyReport } from './survey-report';

/** A report's length and the text that its reader sees. A file that cannot serve is refused. */
export async function readReport(pdf: Uint8Array): Promise<{ pageCount: number; text: string }> {
  const { pages } = await surveyReport(pdf);
  return { pageCount: pages.length, text: pages.map(page => page.text).join('\n') };
}
