import { isSubset } from 'es-toolkit/array/isSubset';

import { sampleIdOfBooking, type Booking } from '@/lib/bookings/booking';
import type { Ask } from '@/lib/feed/question';
import type { LabUpdate } from '@/lib/feed/update';
import { agesAgree, ageSpan } from '@/lib/reports/patient-check/ages';
import type { Compared } from '@/lib/reports/patient-check/doubt';
import { sameName } from '@/lib/reports/patient-check/names';
import { ageAndSex, SEX_LABELS } from '@/lib/samples/patient';
import type { Sample } from '@/lib/samples/sample';
import { searchWords } from '@/lib/text';
import { DAY } from '@/lib/time';

import { clip, whichSample } from './asks';
import { replyTo, type Client, type Facts } from './facts';

type Owner = Sample | Booking;
type Patient = Pick<Sample, 'patientAge' | 'patientSex' | 'hospitalNumber'> &
  Pick<LabUpdate, 'patientName'> & {
    /** When the patient had this age, if that may be later than the collection. */
    agedAt?: number | null;
  };

const patientIn = ({ patientName, patient, ...update }: LabUpdate): Patient => ({
  agedAt: update.collectedAt === null ? (update.receivedAt ?? update.sentAt) : null,
  patientName: patientName && clip(patientName),
  patientAge: patient.patientAge ? clip(patient.patientAge) : null,
  patientSex: patient.patientSex ?? null,
  hospitalNumber: patient.hospitalNumber ?? null,
});

function namesAgree(ours: Owner, { patientName, hospitalNumber }: Patient): boolean {
  if (patientName === null || sameName(ours.patientName, patientName)) return true;
  // Some messages give only the family name. The hospital number then makes up for the rest.
  const [a, b] = [searchWords(ours.patientName), searchWords(patientName)];
  const isPart = (a.length === 1 && isSubset(b, a)) || (b.length === 1 && isSubset(a, b));
  return isPart && /[1-9]/.test(hospitalNumber ?? '') && hospitalNumber === ours.hospitalNumber;
}

function compare(ours: Owner, theirs: Patient): Compared[] {
  const [ourAge, theirAge] = [ours, theirs].map(it => ageSpan(it.patientAge ?? ''));
  // A newborn is twice as old by the time that a culture has grown.
  const days = Math.abs((theirs.agedAt ?? ours.collectedAt) - ours.collectedAt) / DAY;
  const sexOf = ({ patientSex }: Patient) => patientSex && SEX_LABELS[patientSex];
  return [
    {
      label: 'Name',
      registered: ours.patientName,
      printed: theirs.patientName,
      differs: !namesAgree(ours, theirs),
    },
    {
      label: 'Age',
      registered: ours.patientAge,
      printed: theirs.patientAge,
      differs: Boolean(ourAge && theirAge && !agesAgree([ourAge[0], ourAge[1] + days], theirAge)),
    },
    {
      label: 'Sex',
      registered: sexOf(ours),
      printed: sexOf(theirs),
      differs: Boolean(sexOf(ours) && sexOf(theirs) && sexOf(ours) !== sexOf(theirs)),
    },
  ];
}

const isSame = (ours: Owner, theirs: Patient) => !compare(ours, theirs).some(it => it.differs);

/** Where staff have moved a sample, they have already overruled the lab system. */
const isAnotherClients = (owner: Owner, client: Client) =>
  typeof client === 'object' &&
  client.id !== owner.clientAccountId &&
  !('transferred' in owner && owner.transferred);

const inWords = (it: Patient) => [it.patientName, ageAndSex(it)].filter(Boolean).join(', ');

/** What staff must settle before an update counts as this sample's or booking's, if anything. */
export function doubtAbout(owner: Owner, { update, client, label, message }: Facts): Ask | null {
  const theirs = patientIn(update);
  const sampleId = 'status' in owner ? owner.id : null;
  const about = { kind: 'patient', sampleId } as const;
  const comparisons = [{ pages: [], details: compare(owner, theirs) }];
  const doubts: (Ask | false)[] = [
    !isSame(owner, theirs) && {
      ...about,
      comparisons,
      key: `patient ${label} ${inWords(owner)} / ${inWords(theirs)}`,
      title: 'The patient does not match',
      detail: `${label} is ${inWords(owner)} here. The message is for ${inWords(theirs)}. Nothing was changed or published.`,
    },
    isAnotherClients(owner, client) && {
      ...about,
      comparisons,
      key: `account ${label} ${owner.clientAccountId} ${JSON.stringify(client)}`,
      title: 'The client does not match',
      detail: `The message gives ${label} to another client than the one that has it here. Nothing was changed or published.`,
    },
  ];
  return doubts.find(it => it && !replyTo(message, it.key, 'same_patient')) || null;
}

/** Two clients can use one label. The update is then for the one whose patient and client it gives. */
export function chooseOwner(
  { update, client, label }: Pick<Facts, 'update' | 'client' | 'label'>,
  samples: Sample[],
  bookings: Booking[]
): { owner: Owner | undefined } | Ask {
  const hasSample = (booking: Booking) =>
    samples.some(
      it =>
        it.id === sampleIdOfBooking(booking.id) ||
        (it.clientAccountId === booking.clientAccountId && isSame(it, booking))
    );
  const owners = [...samples, ...bookings.filter(it => it.state === 'booked' && !hasSample(it))];
  if (owners.length < 2) return { owner: owners[0] };
  const [owner, rival] = owners.filter(
    it => isSame(it, patientIn(update)) && !isAnotherClients(it, client)
  );
  if (owner && !rival) return { owner };
  const whose = owners.map(it => it.patientName).join(' and ');
  const codes = samples.map(it => it.code);
  return whichSample(label, `The tubes of ${whose} have this label.`, codes);
}
