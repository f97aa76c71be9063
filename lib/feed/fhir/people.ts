import { parseMobile, parseSex } from '@/lib/samples/patient';

import { fieldValues, type Person, spaced } from '../reading/statement';

import type { Bundle, Resource } from './bundle';
import { codesOf, type HumanName, type Reference } from './resources';

function nameIn(names: HumanName[] = [], withTitle = false): string {
  const name = names.find(it => it.use === 'official') ?? names.find(it => it.use !== 'old');
  if (!name) return '';
  const parts = spaced(...(withTitle ? name.prefix : []), ...name.given, name.family);
  return name.family && name.given.length > 0 ? parts : name.text || parts;
}

/** Without the Patient itself, a reference may still carry the name. */
export function personOf(patient?: Resource<'Patient'>, subject?: Reference | null): Person {
  const phones = patient?.telecom.filter(it => it.system === 'phone' || it.system === 'sms') ?? [];
  return {
    name: nameIn(patient?.name) || subject?.display || null,
    birthDate: patient?.birthDate,
    details: {
      patientSex: parseSex(patient?.gender ?? ''),
      patientMobile: [...phones.filter(it => it.use === 'mobile'), ...phones]
        .filter(it => it.use !== 'old' && it.use !== 'work')
        .map(it => parseMobile(it.value?.slice(0, 40) ?? ''))
        .find(Boolean),
      hospitalNumber: patient?.identifier.find(it => codesOf(it.type).includes('MR'))?.value,
    },
  };
}

export function organisationFields(
  bundle: Bundle,
  field: string,
  from: Resource<'Patient' | 'ServiceRequest' | 'PractitionerRole'>,
  to?: Reference | null
) {
  const organisation = bundle.find('Organization', from, to);
  return [
    ...fieldValues(field, organisation?.name || to?.display),
    ...fieldValues(`${field}.identifier`, (organisation?.identifier[0] ?? to?.identifier)?.value),
    ...fieldValues(`${field}.reference`, /Organization\/[^/]+/.exec(to?.reference ?? '')?.[0]),
  ];
}

/** An order comes from a doctor, an organisation, or a doctor at an organisation. */
export function requesterOf(bundle: Bundle, request: Resource<'ServiceRequest'>) {
  const { requester } = request;
  const role = bundle.find('PractitionerRole', request, requester);
  const person = role ? role.practitioner : requester;
  const doctor = bundle.find('Practitioner', role ?? request, person);
  const isDoctor = role || doctor || requester?.reference?.includes('Practitioner');
  return {
    doctor: isDoctor ? nameIn(doctor?.name, true) || person?.display : null,
    clientFields: organisationFields(
      bundle,
      'ServiceRequest.requester',
      role ?? request,
      role ? role.organization : requester
    ),
  };
}
