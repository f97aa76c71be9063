import { randomUUID } from 'node:crypto';

import pLimit from 'p-limit';

import { boxOperations } from '@/functions/bookings/boxes/operations';
import { reportOperations } from '@/functions/reports/operations';
import { SAMPLES_PER_COMMIT } from '@/functions/samples/commits';
import { criticalOperations } from '@/functions/samples/criticals';
import { sampleOperations } from '@/functions/samples/operations';
import { fromRefusal, type Refusal } from '@/lib/contract';
import { AppError } from '@/lib/errors';
import type { Act, Facts } from '@/lib/feed/plan/facts';
import { codesOf } from '@/lib/samples/ordered-test';
import { versionOf } from '@/lib/samples/report-part';
import type { Registration, Sample } from '@/lib/samples/sample';

import { batched } from './batched';
import { feedOperations } from './operations';
import { withholdOrder } from './orders';
import { FEED_ACTOR as actor } from './records';

// A sample can be registered and received only once whoever asks, so many can share a request.
const register = batched(
  (samples: Registration[]) =>
    sampleOperations.register.run(actor, { requestId: randomUUID(), samples }),
  SAMPLES_PER_COMMIT
);
const receive = batched(
  (samples: { id: string; receivedAt?: number }[]) =>
    sampleOperations.move.run(actor, {
      requestId: randomUUID(),
      move: 'receive',
      samples: samples.map(sample => ({ ...sample, seen: 'collected' })),
    }),
  SAMPLES_PER_COMMIT
);
const fewAtOnce = pLimit(16);

function check(refusal: Refusal | null | undefined) {
  if (refusal) throw fromRefusal(refusal);
}

async function changeOne(
  act: Extract<Act, { sample: Sample }>,
  requestId: string,
  receivedAt?: number
) {
  const { sample } = act;
  const about = { requestId, sampleId: sample.id };
  switch (act.do) {
    case 'receive':
      return sampleOperations.receiveByCode.run(actor, {
        requestId,
        codes: [sample.code],
        times: receivedAt ? [receivedAt] : [],
      });
    case 'hold':
    case 'release':
    case 'reject': {
      const tests = 'testCodes' in act && { testCodes: act.testCodes };
      const samples = [{ id: sample.id, seen: sample.status, ...tests }];
      const input = { ...act, requestId, move: act.do, samples };
      return check((await sampleOperations.move.run(actor, input))[0]);
    }
    case 'add':
      return sampleOperations.addTests.run(actor, { ...about, testCodes: codesOf(act.tests) });
    case 'cancel':
      return sampleOperations.cancelTests.run(actor, { ...act, ...about });
    case 'note_results':
      return feedOperations.noteResults.run(actor, { ...act, ...about });
    case 'raise':
      return criticalOperations.raiseCritical.run(actor, { ...act, ...about });
    case 'retract':
      return criticalOperations.retractCritical.run(actor, { ...act, ...about });
    case 'withdraw':
      return sampleOperations.withdrawReport.run(actor, { ...act, ...about });
    case 'publish': {
      const input = { ...act, ...act.choice, ...about, seenVersion: versionOf(sample) };
      const { doubt } = await reportOperations.publish.run(actor, input);
      if (doubt) throw new AppError('conflict', doubt.message);
    }
  }
}

/** Does an act through the Desk's own operation. It throws an AppError if that refuses. */
export async function perform(act: Act, { update }: Facts, requestId: string): Promise<void> {
  // A message can come hours after the tube did, and the promise and the month go by the tube.
  const receivedAt = update.receivedAt ?? undefined;
  if (act.do === 'register') {
    const answer = await register(act.entry);
    if (answer.outcome === 'refused') check(answer.refusal);
    if (answer.outcome === 'already') throw new AppError('conflict');
  } else if (act.do === 'accept') {
    const { id } = act.booking;
    // A lab system that lists the tube's tests has the order already.
    if (update.tests.length > 0) await withholdOrder(id);
    const [answer] = await boxOperations.acceptBookings.run(actor, {
      requestId,
      bookings: [{ id, at: receivedAt }],
    });
    if (answer?.outcome === 'refused') throw new AppError('conflict', answer.message);
  } else if (act.do === 'receive' && act.sample.status === 'collected') {
    check(await receive({ id: act.sample.id, receivedAt }));
  } else await fewAtOnce(changeOne, act, requestId, receivedAt);
}
