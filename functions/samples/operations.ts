import { defineOperations, type CheckedActor } from '@/functions/core/operation';
import { withdrawReport } from '@/lib/reports/changes';
import type { Change } from '@/lib/samples/change';
import { sampleCalls } from '@/lib/samples/contract';
import { remindOfProblem, reopenRejection, resolveRejection } from '@/lib/samples/follow-ups';
import { cancelSample, cancelTests } from '@/lib/samples/order-changes';
import { decline, findRequest, takeBack } from '@/lib/samples/requests';
import type { Sample } from '@/lib/samples/sample';

import { addTests } from './add-tests';
import { changeSample, firstPaths } from './change-samples';
import { edit } from './edit';
import { handOver } from './handover';
import { move } from './move';
import { markRecall } from './moved-samples';
import { receiveByCode } from './receive';
import { checkCodes, register } from './register';
import { acceptRequest, ask } from './requests';
import { transfer } from './transfer';

/** The work of an operation that is one rule of the field, applied to one sample. */
const applying =
  <Input extends { requestId: string; sampleId: string }>(
    rule: (sample: Sample, input: Input, now: number) => Change | null
  ) =>
  async (input: Input, actor: CheckedActor) => {
    const { requestId, sampleId } = input;
    await changeSample(sampleId, { requestId, actor, decide: (it, now) => rule(it, input, now) });
  };

export const sampleOperations = defineOperations(
  sampleCalls,
  {
    register,
    checkCodes,
    move,
    receiveByCode,
    edit,
    transfer,
    markRecall,
    recordHandover: handOver,

    addTests,
    cancelTests: applying((sample, input, now) => cancelTests(sample, input.testCodes, input, now)),
    cancelSample: applying((sample, input, now) => cancelSample(sample, input, now)),

    ask,
    acceptRequest,
    declineRequest: applying((sample, it) => decline(sample, findRequest(sample, it.askId), it)),
    takeBackRequest: applying((sample, it) => takeBack(sample, findRequest(sample, it.askId))),

    async withdrawReport({ requestId, sampleId, version, reason }, actor) {
      await changeSample(sampleId, {
        requestId,
        actor,
        decide: sample => withdrawReport(sample, version, reason),
      });
    },

    async remind({ requestId, sampleId, kind, userId }, actor) {
      const { told } = await changeSample(sampleId, {
        requestId,
        actor,
        decide: (sample, now) => remindOfProblem(sample, kind, now),
        tells: user => userId === null || user.id === userId,
      });
      return told;
    },

    resolve: applying(resolveRejection),
    reopen: applying(reopenRejection),
  },
  {
    move: ({ samples, requestId }) =>
      firstPaths(
        samples.map(it => it.id),
        requestId
      ),
  }
);
