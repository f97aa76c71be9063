import { A_LINK, opensPdf } from '../reading/pdf';
import { isCriticalFlag, isReportState, spaced, type Statement } from '../reading/statement';
import { readTime } from '../reading/times';
import type { UpdatedTest } from '../update';

import type { Bundle, Resource } from './bundle';
import { identifierFields, rejectionOf, testsNamed } from './orders';
import { type Attachment, codesOf, type Finding, type Reference, wordsOf } from './resources';

const STATES = new Map<unknown, UpdatedTest['state']>([
  ['registered', 'ordered'],
  ['partial', 'preliminary'],
  ['preliminary', 'preliminary'],
  ['final', 'final'],
  ['amended', 'corrected'],
  ['corrected', 'corrected'],
  ['appended', 'corrected'],
  ['cancelled', 'cancelled'],
  ['entered-in-error', 'retracted'],
]);

/** "Laboratory report" in LOINC and in SNOMED CT, which names no test. */
const ANY_REPORT = ['11502-2', '4241000179101'];

const documentsIn = (
  bundle: Bundle,
  from: Resource<'DiagnosticReport' | 'DocumentReference'>,
  attachments: Attachment[]
) =>
  attachments.flatMap(attachment => {
    const { url } = attachment;
    const { contentType, data } = bundle.find('Binary', from, { reference: url }) ?? attachment;
    const isPdf = /pdf/i.test(contentType ?? 'pdf') || opensPdf(data ?? '');
    return isPdf ? [data || (url ? A_LINK : '')] : [];
  });

function valueOf({ valueQuantity: amount, valueString, valueInteger, ...finding }: Finding) {
  if (!amount) return valueString ?? valueInteger ?? wordsOf(finding.valueCodeableConcept);
  return spaced(`${amount.comparator ?? ''}${amount.value ?? ''}`, amount.unit ?? amount.code);
}

const isStruckOut = ({ status }: Resource<'Observation'>) =>
  status === 'cancelled' || status === 'entered-in-error';

function criticalsIn(bundle: Bundle, report: Resource<'DiagnosticReport'>, tests: UpdatedTest[]) {
  const testCoded = (codes: string[]) =>
    tests.find(test => [test.code, ...test.otherCodes].some(code => codes.includes(code)));
  // A map visits what is added to it, once, so this walks panels within panels.
  const found = new Map(
    bundle.findAll('Observation', report, report.result).map(it => [it, tests[0]])
  );
  const critical = [];
  for (const [observation, ofPanel] of found) {
    if (isStruckOut(observation)) continue;
    const orders = bundle.findAll('ServiceRequest', observation, observation.basedOn);
    const test = testCoded([observation, ...orders].flatMap(it => codesOf(it.code))) ?? ofPanel;
    for (const member of bundle.findAll('Observation', observation, observation.hasMember)) {
      found.set(member, test);
    }
    for (const finding of [observation, ...observation.component]) {
      const flags = finding.interpretation.flatMap(it => [...codesOf(it), it.text]);
      if (!test || !flags.some(isCriticalFlag)) continue;
      const codes = codesOf(finding.code);
      const analyte = testCoded(codes) !== test && (wordsOf(finding.code) ?? codes[0]);
      critical.push({ testCode: test.code, value: spaced(analyte, valueOf(finding)) });
    }
  }
  return critical;
}

function contentOf(bundle: Bundle, report: Resource<'DiagnosticReport'>): string {
  const found = new Set(bundle.findAll('Observation', report, report.result));
  for (const panel of found) {
    for (const member of bundle.findAll('Observation', panel, panel.hasMember)) found.add(member);
  }
  return [...found]
    .flatMap(it => (isStruckOut(it) ? [] : [it, ...it.component]))
    .map(it => [codesOf(it.code), valueOf(it), it.interpretation.map(codesOf)])
    .join('\n');
}

const identifiersIn = (references: Reference[]) => references.flatMap(it => it.identifier ?? []);

/** `requests` are the orders that this report alone answers. */
export function readReport(
  bundle: Bundle,
  report: Resource<'DiagnosticReport'>,
  requests: Resource<'ServiceRequest'>[],
  timeZone: string
): Statement {
  const specimens = bundle.findAll('Specimen', report, report.specimen);
  const stated = STATES.get(report.status) ?? 'in_progress';
  const reason = isReportState(stated) ? null : rejectionOf(specimens);
  const state = reason ? 'rejected' : stated;
  const facts = {
    state,
    reason,
    content: contentOf(bundle, report),
    at: readTime(report.issued, timeZone),
  };

  const ordered = requests.flatMap(request => testsNamed(request.code, facts));
  const own = testsNamed(report.code, facts).map(test => ({
    ...test,
    otherCodes: [...test.otherCodes, ...requests.flatMap(request => codesOf(request.code))],
  }));
  const isGeneral = own.length === 0 || codesOf(report.code).some(it => ANY_REPORT.includes(it));
  const named = ordered.length > (isGeneral ? 0 : 1) ? ordered : own;
  const critical = state === 'retracted' ? [] : criticalsIn(bundle, report, named);
  // A critical result needs a test, so that staff are asked which.
  const tests = isGeneral && named === own && critical.length === 0 ? [] : named;

  return {
    idFields: [
      ...identifierFields('DiagnosticReport.identifier', report.identifier),
      ...identifierFields('ServiceRequest.identifier', identifiersIn(report.basedOn)),
      ...identifierFields('Specimen.identifier', identifiersIn(report.specimen)),
    ],
    tubes: specimens.map(it => it.key),
    links: bundle.findAll('ServiceRequest', report, report.basedOn).map(it => it.key),
    accessioned: report.identifier.length > 0,
    collectedAt: specimens.some(it => it.collection)
      ? null
      : readTime(report.effectiveDateTime, timeZone),
    reason,
    tests,
    critical,
    documents: documentsIn(bundle, report, report.presentedForm),
    ...(tests.length === 0 && isReportState(state) && { report: state }),
  };
}

/** ABDM's record may carry its PDF in one of these, beside the DiagnosticReport or in its place. */
export function readDocument(bundle: Bundle, document: Resource<'DocumentReference'>): Statement {
  const { status, docStatus, identifier, content } = document;
  const state = STATES.get(status === 'entered-in-error' ? status : docStatus);
  const isCurrent = state !== 'retracted' && status !== 'superseded';
  const attachments = isCurrent ? content.map(it => it.attachment) : [];
  return {
    idFields: identifierFields('DocumentReference.identifier', identifier),
    documents: documentsIn(bundle, document, attachments),
    ...(status !== 'superseded' && isReportState(state) && { report: state }),
  };
}
