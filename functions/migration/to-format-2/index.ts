import type { Pass } from '@/functions/migration/pass';

import { correctedPatients } from './corrected-patients';
import { deletionCounts } from './deletion-counts';
import { hospitalDetails } from './hospital-details';
import { messageFields } from './message-fields';
import { messageSamples } from './message-samples';
import { messageSearch } from './message-search';
import { movedSamples } from './moved-samples';
import { accountNames, userNames } from './people';
import { quoteTimes } from './quote-times';
import { reportParts } from './report-parts';
import { routineNews } from './routine-news';
import { sampleKeys } from './sample-keys';
import { reportTests, sampleSummaries, testStates } from './test-states';
import { callEntries, threadStates } from './thread-states';

/** A collection's passes run in this order, and collections in the order of their first pass. */
export const TO_FORMAT_2: Pass[] = [
  reportParts,
  testStates,
  movedSamples,
  correctedPatients,
  hospitalDetails,
  sampleKeys,
  sampleSummaries,
  reportTests,
  routineNews,
  messageFields,
  messageSamples,
  messageSearch,
  callEntries,
  threadStates,
  quoteTimes,
  accountNames,
  userNames,
  deletionCounts,
];
