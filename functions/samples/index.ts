import { serve } from '@/functions/core/serve';
import { recordHandover, withdrawReport } from '@/lib/reports/changes';
import { sampleCalls } from '@/lib/samples/contract';
import { remindOfProblem, resolveRejection } from '@/lib/samples/follow-ups';

import { changeSample, changeSamples } from './change-samples';
import { edit, transfer } from './correct';
import { move, receiveByCode } from './move';
import { register } from './register';
import { updateReportAccess } from './report-access';

export const samples = serve(
  sampleCalls,
  {
    register,
    move: { eager: move },
    receiveByCode: { eager: receiveByCode },
    edit,
    transfer,

    async withdrawReport({ requestId, sampleId, version, reason }, caller) {
      await changeSample(sampleId, {
        requestId,
        caller,
        decide: sample => withdrawReport(sample, version, reason),
        alsoWrite: updateReportAccess,
      });
    },

    async remind({ requestId, sampleId, kind, userId }, caller) {
      const { told } = await changeSample(sampleId, {
        requestId,
        caller,
        decide: (sample, now) => remindOfProblem(sample, kind, now),
        tells: user => userId === null || user.id === userId,
      });
      return told;
    },

    async resolve({ requestId, sampleId }, caller) {
      await changeSample(sampleId, { requestId, caller, decide: resolveRejection });
    },

    async recordHandover({ requestId, kind, samples: shared }, caller) {
      const versions = new Map(shared.map(({ id, version }) => [id, version]));
      await changeSamples([...versions.keys()], {
        requestId,
        caller,
        decide: sample =>
          recordHandover(sample, {
            kind,
            actorId: caller.id,
            version: versions.get(sample.id) ?? 0,
          }),
      });
    },
  },
  { memory: '512MiB', timeoutSeconds: 120 }
);
