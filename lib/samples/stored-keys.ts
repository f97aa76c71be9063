import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

import { looseCode } from '@/lib/codes';

import { referrerKey, REFERRERS } from './referrers';
import { patientKeys } from './same-patient';
import type { Sample } from './sample';
import { searchKeys } from './search';
import type { Findable } from './search-probe';

export type Keyed = Findable & Pick<Sample, 'referringDoctor' | 'ward'>;

/** The fields that are stored with a sample only so that queries can find it. */
export function storedKeys(sample: Keyed) {
  const { referringDoctor: doctor, ward } = sample;
  return {
    looseCode: looseCode(sample.code),
    searchKeys: [...searchKeys(sample), ...patientKeys(sample)],
    referrerKeys: uniq(
      compact([referrerKey(doctor, null), referrerKey(null, ward), referrerKey(doctor, ward)])
    ),
    doctorKey: REFERRERS.doctor.keyOf(doctor),
    wardKey: REFERRERS.ward.keyOf(ward),
  };
}
