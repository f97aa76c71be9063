import { partition } from 'es-toolkit/array/partition';

import { clip, stuck, whichTest } from './asks';
import { barePdfSteps } from './bare-pdf';
import { describedPdfSteps } from './described-pdf';
import type { Facts, Step, Steps } from './facts';
import { firstStep } from './first-step';
import { newsOfTests, type TestNews } from './mapping';
import { holdStamps, testSteps, tubeSteps } from './order-steps';
import { doubtAbout } from './patient';
import { notPublished } from './publishing';
import { criticalSteps, noteSteps, strayResults, withdrawalSteps } from './result-steps';
import { isResult, unheard, voids } from './stamps';

function* pdfSteps(facts: Facts, news: TestNews[]): Steps {
  const { update, pdfs, label, samples } = facts;
  const results = news.filter(it => isResult(it.stamp));
  if (update.tests.length > 0 && results.length === 0) {
    if (pdfs.length > 0) yield { do: 'pass', why: notPublished('no result came with it') };
    return;
  }
  for (const pdf of pdfs) {
    const isDescribed = pdfs.length === 1 && update.tests.length > 0;
    yield* isDescribed ? describedPdfSteps(facts, pdf, results) : barePdfSteps(facts, pdf);
  }
  for (const problem of update.pdfProblems) {
    const title = `The report of ${label} cannot be used`;
    yield { do: 'ask', ask: stuck(title, clip(problem), samples[0]) };
  }
}

/** All that stands between the tube as it is and what the update says, most pressing first. */
function* stepsFor(facts: Facts): Steps {
  const { update, samples, booking, menu, heard, pdfs } = facts;
  const critical = update.critical.length > 0;
  const owner = samples[0] ?? booking;
  if (!owner && facts.client === 'ignored') {
    return yield { do: 'set_aside', cause: 'Its client is one that is left out.' };
  }
  const doubt = owner && doubtAbout(owner, facts);
  if (doubt)
    return yield { do: 'ask', ask: { ...doubt, pdfPath: pdfs[0]?.path ?? null }, critical };

  const news = newsOfTests(facts);
  const stamps = unheard(heard, [...holdStamps(facts), ...news.map(it => it.stamp)]);
  const unknown = update.tests.find(test => !menu.has(test.code));
  if (unknown) {
    // A report that is known to be wrong comes down without waiting for the answer.
    if (samples.length > 0 && stamps.some(voids))
      yield { do: 'remember', stamps: stamps.filter(voids) };
    yield* withdrawalSteps(facts, news, heard);
    return yield { do: 'ask', ask: whichTest(unknown), critical };
  }

  const [orders, events] = partition(stamps, it => it.state === 'ordered');
  // These are kept before anything is done. Of two messages that are worked on at the same moment,
  // one is then sure to see the other.
  const isChecked = samples.length > 0 || update.patientName === null;
  if (events.length > 0 && isChecked) yield { do: 'remember', stamps: events };
  if (samples.length === 0) {
    const step = firstStep(facts, news);
    return yield step.do === 'ask' ? { ...step, critical } : step;
  }

  const withNoNewReport = heard.filter(it => !it.hasPdf || it.state === 'retracted');
  yield* withdrawalSteps(facts, news, withNoNewReport);
  yield* tubeSteps(facts);
  yield* testSteps(facts, news);
  yield* criticalSteps(facts, news);
  yield* strayResults(facts, news);
  yield* pdfSteps(facts, news);
  // A correction's PDF has by now taken the wrong one's place, unless it could not be published.
  yield* withdrawalSteps(facts, news, heard);
  yield* noteSteps(facts, news);
  const leftOut = update.tests.filter(it => !menu.get(it.code)).map(it => it.code);
  if (leftOut.length > 0)
    yield { do: 'pass', why: `Left out ${clip(leftOut.join(', '))}, as staff chose` };
  if (orders.length > 0) yield { do: 'remember', stamps: orders };
}

/** The same for a step however often it is planned, so a request's id can be made from it. */
export const keyOfStep = (step: Step): string =>
  JSON.stringify('sample' in step ? { ...step, sample: step.sample.id } : step);

/**
 * What to do next about an update, or null if nothing is left. It looks only at how things stand, so
 * work that was cut short carries on from there. A question comes once all else has been done.
 */
export function nextStep(facts: Facts, taken: ReadonlySet<string>): Step | null {
  let question: Extract<Step, { do: 'ask' }> | null = null;
  for (const step of stepsFor(facts)) {
    if (step.do !== 'ask') {
      if (!taken.has(keyOfStep(step))) return step;
    } else if (!question || (step.critical && !question.critical)) question = step;
  }
  return question;
}
