import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { serverNow } from '@/lib/clock';
import type { KnownSample, ManifestSample } from '@/lib/desk/manifest';
import { formatPhone } from '@/lib/phone';
import { ageAndSex } from '@/lib/samples/patient';
import type { Registration } from '@/lib/samples/sample';
import { statusLabel } from '@/lib/samples/sample-event';
import { dotted } from '@/lib/text';
import { formatMoment } from '@/lib/time';

interface Props {
  patient: Registration;
  /** After the code. */
  detail: string;
  children: ReactNode;
}

function PatientRow({ patient, detail, children }: Props) {
  return (
    <View accessible className="gap-0.5 py-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="strong" className="shrink">
          {patient.patientName} <Text variant="caption">{ageAndSex(patient)}</Text>
        </Text>
        {patient.urgent && <Chip label="Urgent" tone="bad" icon="flash" />}
      </View>
      <Text variant="caption">
        <Text variant="label" color="action">
          {patient.code}
        </Text>{' '}
        · {detail}
      </Text>
      {children}
    </View>
  );
}

/** All that a row of a manifest would register. */
export function NewSampleRow({ registration, tests }: ManifestSample) {
  const { collectedAt, patientMobile, hospitalNumber, ward, referringDoctor } = registration;
  const mobile = patientMobile && formatPhone(patientMobile);
  return (
    <PatientRow patient={registration} detail={dotted(...tests.map(test => test.name))}>
      <Text variant="caption">
        {dotted(
          formatMoment(collectedAt, serverNow()),
          mobile,
          hospitalNumber,
          ward,
          referringDoctor
        )}
      </Text>
    </PatientRow>
  );
}

/** A registered sample, and how its row differs from it. */
export function KnownSampleRow({ sample, changes, kept }: KnownSample) {
  const detail = dotted(formatMoment(sample.collectedAt, serverNow()), statusLabel(sample));
  return (
    <PatientRow patient={sample} detail={detail}>
      {[...changes, ...kept].map(line => (
        <Text key={line} variant={changes.includes(line) ? 'label' : 'caption'}>
          {line}
        </Text>
      ))}
    </PatientRow>
  );
}
