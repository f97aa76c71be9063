import { defineOperations } from '@/functions/core/operation';
import { withdrawReport } from '@/lib/reports/changes';
import { sampleCalls } from '@/lib/samples/contract';
import { remindOfProblem, reopenRejection, resolveRejection } from '@/lib/samples/follow-ups';

import { changeSample, firstPaths } from './change-samples';
import { edit } from './edit';
import { handOver } from './handover';
import { move } from './move';
import { markRecall } from './moved-samples';
import { receiveByCode } from './receive';
import { checkCodes, register } from './register';
import { transfer } from './transfer';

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

    async resolve({ requestId, sampleId }, actor) {
      await changeSample(sampleId, { requestId, actor, decide: resolveRejection });
    },

    async reopen({ requestId, sampleId }, actor) {
      await changeSample(sampleId, { requestId, actor, decide: reopenRejection });
    },
  },
  {
    move: ({ samples, requestId }) =>
      firstPaths(
        samples.map(it => it.id),
        requestId
      ),
  }
);
