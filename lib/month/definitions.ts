import { FEWEST } from './words';

const DEFINITIONS: [term: string, meaning: string][] = [
  [
    'The month',
    'A sample belongs to the day on which it was collected, by the laboratory’s clock, and to the client that has it now. All that happens to it later counts in that same month.',
  ],
  [
    'Samples',
    'Every sample that was registered, including those rejected. A cancelled sample is left out. Tests that were added to a reported sample count as tests, and not as another sample.',
  ],
  [
    'Tests and MRP',
    'Every test that was not rejected or cancelled, at its MRP when it was ordered. A test from before prices were kept is counted, and adds nothing to the total.',
  ],
  [
    'On time',
    'Of the reported tests that had a promised time, those whose first final report came by then. A hold moves the promise. A test that is unreported, or whose report is withdrawn, is not counted until it has a report.',
  ],
  [
    'Receipt to report',
    'From receiving the sample, or from adding the test if that was later, to the test’s first final report. Nights and holds are included. A test whose receipt was only recorded with its report, within a minute, is left out of this and of On time.',
  ],
  [
    'Rejected',
    'Samples with at least one rejected test, as a share of all samples. A sample that was rejected for two reasons counts under each. The rejection of a test that was added after the report is shown apart.',
  ],
  [
    'Half, and nine in ten',
    `The median and the 90th percentile. Each is within 2.5% of the exact time before it is rounded. Nine in ten, like any percentage, needs at least ${FEWEST} to count from.`,
  ],
];

const LAB_DEFINITIONS: typeof DEFINITIONS = [
  [
    'Time in transit',
    'From collection to receipt at the laboratory. A sample is left out if the two are within a minute, as when no time of collection was given.',
  ],
  [
    'Corrected and withdrawn',
    'Samples that have ever had a report corrected, or withdrawn. One that was withdrawn and then corrected counts as both.',
  ],
  [
    'Time to acknowledge',
    'From raising a critical result until the client acknowledged it in the app or read it back by phone. If the patient or the client had to be corrected, it runs until the right people had it. Retracted results are left out.',
  ],
];

export const definitionsFor = (forLab: boolean) => [
  ...DEFINITIONS,
  ...(forLab ? LAB_DEFINITIONS : []),
];
