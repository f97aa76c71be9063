import { fieldValues, type Statement } from '../reading/statement';
import { readTime } from '../reading/times';
import type { UpdatedTest } from '../update';

import type { Bundle, Resource } from './bundle';
import { requesterOf } from './people';
import { codesOf, type Concept, type Identifier, wordsOf } from './resources';

/** A resource's identifiers are told apart by their type, such as ACSN, or else by their system. */
export const identifierFields = (field: string, identifiers: Identifier[]) =>
  identifiers.flatMap(({ type, system, value }) => {
    const kind = codesOf(type)[0] ?? system;
    return fieldValues(kind ? `${field} (${kind})` : field, value);
  });

/** The test that a concept names, or none. */
export function testsNamed(
  concept: Concept | null | undefined,
  facts: Pick<UpdatedTest, 'state' | 'reason' | 'at'>
): UpdatedTest[] {
  const [code = wordsOf(concept), ...otherCodes] = codesOf(concept);
  return code ? [{ code, name: wordsOf(concept), otherCodes, ...facts }] : [];
}

/** Why these specimens cannot be tested, if none of them can. */
export function rejectionOf(specimens: Resource<'Specimen'>[]): string | null {
  const [first] = specimens;
  if (!first || specimens.some(it => it.status !== 'unsatisfactory')) return null;
  return wordsOf(first.condition[0]) || first.note[0]?.text || 'Unsatisfactory sample';
}

export function readSpecimen(specimen: Resource<'Specimen'>, timeZone: string): Statement {
  const { accessionIdentifier, identifier, container, collection, receivedTime } = specimen;
  const reason = rejectionOf([specimen]);
  const collected = collection?.collectedDateTime ?? collection?.collectedPeriod?.start;
  return {
    idFields: [
      ...fieldValues('Specimen.accessionIdentifier', accessionIdentifier?.value),
      ...identifierFields('Specimen.identifier', identifier),
      ...container.flatMap(it => identifierFields('Specimen.container.identifier', it.identifier)),
    ],
    tubes: [specimen.key],
    collectedAt: readTime(collected, timeZone),
    receivedAt: readTime(receivedTime, timeZone),
    sample: reason ? 'rejected' : specimen.status === 'entered-in-error' ? 'cancelled' : null,
    reason,
  };
}

/** A draft, a proposal or a plan has not been ordered. */
export const isOrder = ({ status, intent, doNotPerform }: Resource<'ServiceRequest'>) =>
  status !== 'draft' && !doNotPerform && (intent ?? 'order').endsWith('order');

export function readRequest(
  bundle: Bundle,
  request: Resource<'ServiceRequest'>,
  specimens: Resource<'Specimen'>[],
  timeZone: string
): Statement {
  const { status, identifier, requisition, priority, note } = request;
  const { doctor, clientFields } = requesterOf(bundle, request);
  const rejection = rejectionOf(specimens);
  const isCancelled = status === 'revoked' || status === 'entered-in-error';
  const reason =
    rejection ?? ((isCancelled || status === 'on-hold' ? note[0]?.text : null) || null);
  // Only a report says that a result is final.
  const open = status === 'completed' ? 'in_progress' : 'ordered';
  const state = rejection ? 'rejected' : isCancelled ? 'cancelled' : open;
  return {
    idFields: [
      ...identifierFields('ServiceRequest.identifier', identifier),
      ...fieldValues('ServiceRequest.requisition', requisition?.value),
      ...identifierFields(
        'Specimen.identifier',
        request.specimen.flatMap(it => it.identifier ?? [])
      ),
    ],
    tubes: specimens.map(it => it.key),
    links: [request.key],
    clientFields,
    patient: { referringDoctor: doctor, urgent: /^(urgent|asap|stat)$/.test(priority ?? '') },
    sample: status === 'on-hold' ? 'held' : null,
    reason,
    tests: testsNamed(request.code, {
      state,
      reason,
      at: state === 'ordered' ? readTime(request.authoredOn, timeZone) : null,
    }),
  };
}
