import { groupBy } from 'es-toolkit/array/groupBy';
import { union } from 'es-toolkit/array/union';
import { z } from 'zod';

import { handedReportSchema, type HandedReport } from '@/lib/reports/handed-report';
import { sampleCalls } from '@/lib/samples/contract';
import { createEmitter, createSignal } from '@/lib/signal';
import { lossesOf } from '@/services/outbox/losses';
import { outboxOf, type OutboxKind } from '@/services/outbox/outbox';
import type { Session } from '@/services/session/session';

const handoverSchema = sampleCalls.recordHandover.input
  .omit({ requestId: true })
  .extend({ id: z.string() });

type Handover = z.infer<typeof handoverSchema>;

const tellServer = ({ call }: Session, { id, ...handover }: Handover) =>
  call(sampleCalls.recordHandover, { ...handover, requestId: id });

/** Through the outbox, because a recall depends on knowing which version left the app. */
export const HANDOVERS: OutboxKind<Handover> = {
  name: 'handovers',
  schema: handoverSchema,
  whenLost: {
    one: 'record of a shared or saved report',
    many: 'records of shared or saved reports',
    advice: 'A report that you sent may not be marked as sent.',
  },
  laneOf: ({ id }) => id,
  keepsTrying: true,
  send: tellServer,
};

export const handoverOutbox = (session: Session) => outboxOf(session, HANDOVERS);

async function record(session: Session, reports: HandedReport[]) {
  for (const together of Object.values(groupBy(reports, ({ kind, at }) => `${kind} ${at}`))) {
    const { id, kind, at } = together[0] as HandedReport;
    const samples = together.flatMap(({ sampleId, mobile, versions, paths }) =>
      versions.map((version, n) => ({
        id: sampleId,
        mobile,
        version,
        ...(paths && { path: paths[n] }),
      }))
    );
    const handover = { id, kind, at, samples };
    // A phone that is too full for the outbox can still reach the server.
    await handoverOutbox(session)
      .add(handover)
      .catch(() => tellServer(session, handover));
  }
}

const NOTES = 'unsent/unconfirmed/';
const noteOf = ({ id }: HandedReport) => `${NOTES}${id}` as const;

/**
 * The reports that may have left the app, for the user to confirm. Each is noted on the phone before
 * another app gets it, so one whose answer is lost to a kill is asked about at the next start.
 */
export const handoverRecords = (session: Session) =>
  session.own('handover records', () => {
    const { mirror } = session;
    const unconfirmed = createSignal<HandedReport[]>([]);
    const outcomes = createEmitter<[HandedReport, 'done' | 'not_done' | 'unknown']>();

    function ask(reports: HandedReport[]) {
      unconfirmed.set(union(unconfirmed.get(), reports));
      reports.forEach(report => outcomes.emit(report, 'unknown'));
    }

    // A note that cannot be removed is only asked about once more.
    const forget = (reports: HandedReport[]) =>
      mirror.writeMany(reports.map(it => [noteOf(it), null])).catch(() => {});

    async function load() {
      const { entries, damaged } = await mirror.readAll(NOTES, handedReportSchema);
      ask([...entries.values()].sort((a, b) => a.at - b.at));
      if (damaged.length === 0) return;
      const clear = () => mirror.writeMany(damaged.map(name => [name, null]));
      lossesOf(session).add({ wording: HANDOVERS.whenLost, count: damaged.length, clear });
    }
    // If storage fails now, the notes stay for the next start.
    load().catch(() => {});

    return {
      unconfirmed,
      onOutcome: outcomes.subscribe,
      note: (reports: HandedReport[]) => mirror.writeMany(reports.map(it => [noteOf(it), it])),
      ask,
      forget,

      /** Records those that were `done`, and drops the rest. If it rejects, all stay noted. */
      async settle(reports: HandedReport[], done = reports) {
        await record(session, done);
        reports.forEach(it => outcomes.emit(it, done.includes(it) ? 'done' : 'not_done'));
        unconfirmed.set(unconfirmed.get().filter(it => !reports.includes(it)));
        await forget(reports);
      },

      unsentCount: () => unconfirmed.get().length,
    };
  });
