// The parts of FHIR R4 that are read. Everything may be absent, and whatever else is sent is let be.

import { z } from 'zod';

const text = z.string().nullish();
const some = <Shape extends z.ZodRawShape>(shape: Shape) => z.object(shape).nullish();
const list = <Item extends z.ZodType>(item: Item) =>
  z
    .array(item)
    .max(1000)
    .nullish()
    .transform(items => items ?? []);

const coding = z.object({ code: text, display: text });
const concept = z.object({ text, coding: list(coding) });
const identifier = z.object({ system: text, value: text, type: concept.nullish() });
const reference = z.object({ reference: text, display: text, identifier: identifier.nullish() });
const name = z.object({ use: text, text, family: text, given: list(text), prefix: list(text) });
const attachment = z.object({ contentType: text, data: text, url: text });
const notes = list(z.object({ text }));

const finding = z.object({
  code: concept.nullish(),
  interpretation: list(concept),
  valueQuantity: some({
    value: z.union([z.number(), z.string()]).nullish(),
    comparator: text,
    unit: text,
    code: text,
  }),
  valueString: text,
  valueInteger: z.number().nullish(),
  valueCodeableConcept: concept.nullish(),
});

const aboutPatient = { status: text, identifier: list(identifier), subject: reference.nullish() };

export const SCHEMAS = {
  Patient: z.object({
    identifier: list(identifier),
    name: list(name),
    gender: text,
    birthDate: text,
    telecom: list(z.object({ system: text, use: text, value: text })),
    managingOrganization: reference.nullish(),
  }),
  Practitioner: z.object({ name: list(name) }),
  PractitionerRole: z.object({
    practitioner: reference.nullish(),
    organization: reference.nullish(),
  }),
  Organization: z.object({ name: text, identifier: list(identifier) }),
  ServiceRequest: z.object({
    ...aboutPatient,
    intent: text,
    priority: text,
    doNotPerform: z.boolean().nullish(),
    requisition: identifier.nullish(),
    code: concept.nullish(),
    authoredOn: text,
    requester: reference.nullish(),
    specimen: list(reference),
    note: notes,
  }),
  Specimen: z.object({
    ...aboutPatient,
    accessionIdentifier: identifier.nullish(),
    receivedTime: text,
    collection: some({ collectedDateTime: text, collectedPeriod: some({ start: text }) }),
    container: list(z.object({ identifier: list(identifier) })),
    condition: list(concept),
    request: list(reference),
    note: notes,
  }),
  DiagnosticReport: z.object({
    ...aboutPatient,
    code: concept.nullish(),
    basedOn: list(reference),
    specimen: list(reference),
    result: list(reference),
    effectiveDateTime: text,
    issued: text,
    presentedForm: list(attachment),
  }),
  Observation: finding.extend({
    status: text,
    basedOn: list(reference),
    hasMember: list(reference),
    component: list(finding),
  }),
  Binary: attachment,
  DocumentReference: z.object({
    ...aboutPatient,
    docStatus: text,
    content: list(z.object({ attachment })),
  }),
};

/** What any resource may have, a bundle too. */
export const anyResource = z.looseObject({
  resourceType: z.string().max(60),
  id: z.union([z.string(), z.number()]).nullish(),
  meta: some({ lastUpdated: text, security: list(coding), tag: list(coding) }),
  contained: list(z.unknown()),
  entry: z
    .array(z.object({ fullUrl: text, resource: z.unknown().optional() }))
    .nullish()
    .catch(null),
});

export const bundleSchema = z.object({ identifier: identifier.nullish(), timestamp: text });

export type ResourceType = keyof typeof SCHEMAS;
export type Concept = z.infer<typeof concept>;
export type Identifier = z.infer<typeof identifier>;
export type Reference = z.infer<typeof reference>;
export type HumanName = z.infer<typeof name>;
export type Attachment = z.infer<typeof attachment>;
export type Finding = z.infer<typeof finding>;

export const codesOf = (it?: Concept | null) => it?.coding.flatMap(({ code }) => code || []) ?? [];
export const wordsOf = (it?: Concept | null) =>
  it?.text || it?.coding.find(({ display }) => display)?.display || null;
