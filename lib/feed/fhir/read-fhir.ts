import { append } from '@/lib/multimap';

import { buildUpdates, setAside } from '../reading/build-updates';
import { checkOrderCount } from '../reading/by-sample';
import type { Envelope, ReadingOptions, Statement } from '../reading/statement';
import { readTime } from '../reading/times';
import type { LabUpdate } from '../update';

import { type Bundle, openBundle, parseFhir, type Resource } from './bundle';
import { isOrder, readRequest, readSpecimen } from './orders';
import { organisationFields, personOf } from './people';
import { readDocument, readReport } from './reports';
import { anyResource, bundleSchema } from './resources';

const READ = ['DiagnosticReport', 'ServiceRequest', 'Specimen', 'DocumentReference'] as const;
type Read = (typeof READ)[number];

/** All that a message says of one patient. */
function statementsOf(bundle: Bundle, resources: Resource<Read>[], timeZone: string): Statement[] {
  checkOrderCount(resources.length);
  const all = <Type extends Read>(type: Type) =>
    resources.filter(it => it.type === type) as unknown as Resource<Type>[];
  const specimens = all('Specimen').map(specimen => ({
    specimen,
    requests: bundle.findAll('ServiceRequest', specimen, specimen.request),
  }));
  const reports = all('DiagnosticReport').map(report => ({
    report,
    requests: bundle.findAll('ServiceRequest', report, report.basedOn),
  }));
  const reportsOn = (request: Resource<'ServiceRequest'>) =>
    reports.filter(it => it.requests.includes(request)).length;
  const orders = all('ServiceRequest').filter(it => isOrder(it) || reportsOn(it) > 0);
  // Beside an order or a tube alone, a document is the requisition.
  const documents = all('DocumentReference');
  const hasReport = reports.length > 0 || documents.length === resources.length;

  return [
    ...reports.map(({ report, requests }) => {
      const answered = requests.filter(request => reportsOn(request) === 1);
      return readReport(bundle, report, answered, timeZone);
    }),
    ...orders.map(request => {
      const tubes = [
        ...bundle.findAll('Specimen', request, request.specimen),
        ...specimens.filter(it => it.requests.includes(request)).map(it => it.specimen),
      ];
      const statement = readRequest(bundle, request, tubes, timeZone);
      return reportsOn(request) > 0 ? { ...statement, tests: [] } : statement;
    }),
    ...specimens.map(({ specimen }) => readSpecimen(specimen, timeZone)),
    ...(hasReport ? documents.map(document => readDocument(bundle, document)) : []),
  ];
}

/** Reads a FHIR R4 resource, or a bundle of any type. */
export function readFhir(json: unknown, options: ReadingOptions): LabUpdate[] {
  const { timeZone } = options;
  const { resourceType, id, meta } = parseFhir(anyResource, json, 'Resource');
  const head = resourceType === 'Bundle' ? parseFhir(bundleSchema, json, 'Bundle') : null;
  const bundle = openBundle(json);
  const resources = READ.flatMap(type => bundle.all(type));
  const envelope: Envelope = {
    kind: `FHIR ${resources[0]?.type ?? resourceType}`,
    controlId: head?.identifier?.value || String(id ?? '') || null,
    sentAt: readTime(head?.timestamp ?? meta?.lastUpdated, timeZone),
    training: bundle.training,
  };

  const patientOf = (it: Resource<Read>) => bundle.find('Patient', it, it.subject);
  const keyOf = (it: Resource<Read>) =>
    patientOf(it)?.key ??
    it.subject?.reference ??
    it.subject?.identifier?.value ??
    it.subject?.display;
  // What names no patient is about the message's only one, if it has only one.
  const [only, another] = new Set(resources.map(keyOf).filter(Boolean));
  const byPatient = new Map<string, Resource<Read>[]>();
  for (const it of resources) append(byPatient, keyOf(it) || (!another && only) || '', it);

  const updates = [...byPatient.values()].flatMap(own => {
    const patient = own.map(patientOf).find(Boolean);
    const person = personOf(patient, own.find(it => it.subject?.display)?.subject);
    const field = 'Patient.managingOrganization';
    const managedBy = patient
      ? organisationFields(bundle, field, patient, patient.managingOrganization)
      : [];
    const statements = statementsOf(bundle, own, timeZone).map(it => ({
      ...it,
      clientFields: [...(it.clientFields ?? []), ...managedBy],
    }));
    return statements.length > 0 ? buildUpdates(envelope, person, statements, options) : [];
  });
  return updates.length > 0 ? updates : [setAside('It holds no order, tube or report.', envelope)];
}
