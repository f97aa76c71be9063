// The words of a list of the samples behind one figure.

import { criticalResult } from '@/lib/samples/critical';
import { isOpen, namesOf, testsLeft } from '@/lib/samples/ordered-test';
import type { Sample } from '@/lib/samples/sample';
import { formatSpan } from '@/lib/time';

import { shortDate } from './calendar';
import {
  isLate,
  lateBy,
  rejectionReasons,
  standingCriticals,
  timeInTransit,
  timeToAcknowledge,
  timeToReport,
} from './measures';
import type { Listed } from './tally';
import type { FigureLink } from './views';

export const listTitle = ({ figure, detail = '', name = detail }: FigureLink): string =>
  ({
    samples: 'Samples',
    day: `Collected on ${shortDate(detail)}`,
    cancelled: 'Cancelled samples',
    rejected: 'Rejected samples',
    reason: `Rejected: ${detail}`,
    rejectedLater: 'Added tests rejected',
    received: 'Received samples',
    tests: 'Samples with tests',
    unpriced: 'Price not kept',
    open: 'Not reported yet',
    reported: 'Reported samples',
    late: name ? `Reported late: ${name}` : 'Reported late',
    corrected: 'Corrected reports',
    withdrawn: 'Withdrawn reports',
    criticals: 'Critical results',
  })[figure];

const spanOr = (span: number | null, otherwise: string) =>
  span === null ? otherwise : formatSpan(span);

const WHY_LISTED: Partial<Record<Listed, (sample: Sample) => string[]>> = {
  rejected: rejectionReasons,
  rejectedLater: rejectionReasons,
  received: sample => [`${spanOr(timeInTransit(sample), 'Still')} in transit`],
  open: sample => [`Waiting for ${namesOf(sample.tests.filter(isOpen))}`],
  reported: sample =>
    testsLeft(sample).map(it => `${it.name}: ${spanOr(timeToReport(sample, it), 'no time')}`),
  late: ({ tests }) => tests.filter(isLate).map(it => `${it.name}: ${spanOr(lateBy(it), '')} late`),
  criticals: sample =>
    standingCriticals(sample).map(it => {
      const took = timeToAcknowledge(it);
      return `${criticalResult(it)}, ${took === null ? 'not acknowledged' : `acknowledged in ${formatSpan(took)}`}`;
    }),
};

/** What this sample added to the figure, a line for each, where its usual row does not show that. */
export const whyListed = (sample: Sample, figure: Listed) =>
  WHY_LISTED[figure]?.(sample).join('\n');
