import { defineOperations, type CheckedActor } from '@/functions/core/operation';
import type { Act, Change } from '@/lib/samples/change';
import {
  closeCriticals,
  raiseCritical,
  recordNoAnswer,
  retractCritical,
} from '@/lib/samples/critical-changes';
import { criticalCalls } from '@/lib/samples/critical-contract';
import type { Sample } from '@/lib/samples/sample';

import { changeSample } from './change-samples';

const change = (
  { requestId, sampleId }: { requestId: string; sampleId: string },
  actor: CheckedActor,
  rule: (sample: Sample, act: Act) => Change | null
) =>
  changeSample(sampleId, {
    requestId,
    actor,
    decide: (sample, at) => rule(sample, { id: requestId, actorId: actor.id, at }),
  });

export const criticalOperations = defineOperations(criticalCalls, {
  raiseCritical: async (input, actor) =>
    (await change(input, actor, (sample, act) => raiseCritical(sample, input, act))).changed,

  async retractCritical({ criticalId, reason, ...about }, actor) {
    await change(about, actor, (sample, act) => retractCritical(sample, criticalId, reason, act));
  },

  async acknowledgeCritical({ criticalIds, name: words, passedTo, ...about }, actor) {
    await change(about, actor, (sample, { actorId, at }) =>
      closeCriticals(sample, criticalIds, { how: 'acknowledged', words, passedTo, actorId, at })
    );
  },

  async recordReadBack({ criticalIds, name: words, ...about }, actor) {
    await change(about, actor, (sample, { actorId, at }) =>
      closeCriticals(sample, criticalIds, { how: 'read_back', words, passedTo: null, actorId, at })
    );
  },

  async recordNoAnswer({ criticalIds, ...about }, actor) {
    await change(about, actor, (sample, { at }) => recordNoAnswer(sample, criticalIds, at));
  },
});
