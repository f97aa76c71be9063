import type { Work } from '@/functions/core/operation';
import type { sampleCalls } from '@/lib/samples/contract';
import { codesOf, isDropped, testsWithCodes } from '@/lib/samples/ordered-test';
import { asAnswer, askFor, closeAsMet, findRequest, grant } from '@/lib/samples/requests';

import { changeOrder } from './add-tests';
import { changeSample } from './change-samples';
import { readMenu } from './order';
import { readSameTube } from './records';

export const ask: Work<typeof sampleCalls.ask> = async (input, actor) => {
  const { requestId, sampleId, kind, testCodes = [], note } = input;
  const orderTests = kind === 'add' && (await readMenu(testCodes));
  await changeSample(sampleId, {
    requestId,
    actor,
    async decide(sample, askedAt, tx) {
      const tests = orderTests ? orderTests(testCodes) : testsWithCodes(sample, testCodes);
      const asked = { id: requestId, kind, tests, note, askedBy: actor.id, askedAt };
      return askFor(sample, asked, await readSameTube(tx, sample));
    },
  });
};

export const acceptRequest: Work<typeof sampleCalls.acceptRequest> = (input, actor) =>
  changeOrder(input, actor, async (sample, { now, tx, add }) => {
    const request = findRequest(sample, input.askId);
    if (request.kind !== 'add') return asAnswer(grant(sample, request, now));
    // Since it was asked for, a test may have gone on another sample from the same tube.
    const elsewhere = (await readSameTube(tx, sample)).flatMap(it => it.tests);
    const running = codesOf(elsewhere.filter(test => !isDropped(test)));
    const wanted = codesOf(request.tests).filter(code => !running.includes(code));
    return wanted.length > 0 ? asAnswer(await add(wanted)) : closeAsMet(sample, request);
  });
