import { onRequest } from 'firebase-functions/https';

import { serve } from '@/functions/core/serve';
import { region } from '@/functions/core/settings';
import { feedCalls } from '@/lib/feed/contract';

import { answer, changeAnswer } from './answers';
import { catchUp } from './catch-up';
import { issueKey, revokeKey } from './keys';
import { answerSystem } from './routes';
import { runFor } from './run';
import { saveSource } from './sources';

const staffCalls = serve(feedCalls, {
  saveSource,
  issueKey,
  revokeKey,
  answer,
  changeAnswer,
  catchUp: async ({ sourceId }) => catchUp(await runFor(sourceId)),
});

/** Staff call the function's own address, and a lab system the paths below it. Both publish PDFs. */
export const feed = onRequest(
  { region, memory: '2GiB', concurrency: 4, timeoutSeconds: 120 },
  (request, response) => (request.path === '/' ? staffCalls : answerSystem)(request, response)
);
