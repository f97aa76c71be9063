import { z } from 'zod';

import { buildUpdates, setAside } from '../reading/build-updates';
import { fieldValues, isReportState, type Statement } from '../reading/statement';
import { shortened } from '../reading/text';
import { readTime } from '../reading/times';
import type { LabUpdate } from '../update';

import { isTestState, plainSchema, TWICE } from './schema';

const KIND = 'JSON';
const MOST_PROBLEMS = 8;

function describe({ issues }: z.ZodError): string {
  const field = (...path: PropertyKey[]) => `“${shortened(z.core.toDotPath(path), 60)}”`;
  const problems = issues.flatMap(issue => {
    if (issue.code !== 'unrecognized_keys') {
      return `${issue.path.length > 0 ? field(...issue.path) : 'An update'} ${issue.message}.`;
    }
    const within = issue.path.length > 0 ? ` of ${field(...issue.path)}` : '';
    return issue.keys.map(key =>
      key.endsWith(TWICE)
        ? `“${shortened(key.replace(TWICE, ''), 60)}” is given twice.`
        : `“${shortened(key, 60)}” is not a field${within}.`
    );
  });
  const more = problems.length - MOST_PROBLEMS;
  return [...problems.slice(0, MOST_PROBLEMS), ...(more > 0 ? [`And ${more} more.`] : [])].join(
    ' '
  );
}

/** Reads one update in Vialine's own JSON. None of it is used unless all of it is understood. */
export function readJson(json: unknown, timeZone: string): LabUpdate[] {
  const parsed = plainSchema.safeParse(json);
  if (!parsed.success) return [setAside(describe(parsed.error), { kind: KIND })];
  const { status, patient, tests = [], pdf, reason = null, ...sent } = parsed.data;

  const sentAt = readTime(sent.sentAt, timeZone);
  // A status that a test can have is about the tests that are listed. With none, it is about them all.
  const usual = isTestState(status) ? status : pdf && !status ? 'final' : 'ordered';
  const isAboutAll = tests.length === 0;
  const isDropped = isAboutAll && (usual === 'rejected' || usual === 'cancelled');
  const ofSample = isTestState(status) ? (status === 'in_progress' ? 'received' : null) : status;

  const statement: Statement = {
    idFields: fieldValues('code', sent.code),
    clientFields: fieldValues('client', sent.client),
    patient: { referringDoctor: sent.doctor, urgent: sent.urgent },
    collectedAt: readTime(sent.collectedAt, timeZone),
    receivedAt: readTime(sent.receivedAt, timeZone),
    sample: isDropped ? usual : ofSample,
    reason,
    tests: tests.map(test => ({
      code: test.code,
      name: test.name ?? null,
      otherCodes: [],
      state: test.status ?? (usual === 'ordered' && test.critical?.length ? 'in_progress' : usual),
      content: JSON.stringify([test.reason ?? reason, test.critical ?? []]),
      reason: test.reason ?? reason,
      at: readTime(test.at, timeZone) ?? sentAt,
    })),
    critical: tests
      .filter(test => (test.status ?? usual) !== 'retracted')
      .flatMap(({ code, critical = [] }) => critical.map(value => ({ testCode: code, value }))),
    documents: pdf ? [pdf] : [],
    ...(isAboutAll && isReportState(usual) && { report: usual }),
  };
  const person = {
    name: patient?.name ?? null,
    birthDate: patient?.birthDate,
    details: {
      patientAge: patient?.age,
      patientSex: patient?.sex,
      patientMobile: patient?.mobile,
      hospitalNumber: patient?.hospitalNumber,
      ward: patient?.ward,
    },
  };
  const envelope = { kind: KIND, controlId: sent.id ?? null, sentAt, training: !!sent.training };
  return buildUpdates(envelope, person, [statement], { timeZone });
}
