import { router } from 'expo-router';

import { Card } from '@/components/ui/Card';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { useLinkedSamples } from '@/hooks/samples/useLinkedSamples';
import { useOpenLink } from '@/hooks/useOpenLink';
import { dialLink, formatPhone } from '@/lib/phone';
import type { Sample } from '@/lib/samples/sample';

export function SampleFacts({ sample }: { sample: Sample }) {
  const { patientMobile } = sample;
  const open = useOpenLink();
  const facts = [
    { icon: 'medkit-outline', title: sample.referringDoctor, detail: 'Referring doctor' },
    { icon: 'id-card-outline', title: sample.hospitalNumber, detail: 'Hospital number' },
    { icon: 'bed-outline', title: sample.ward, detail: 'Ward' },
  ] as const;
  const links = useLinkedSamples(sample);
  return (
    <Card title="Details">
      <Rows>
        <ListRow
          icon="call-outline"
          title={patientMobile ? formatPhone(patientMobile) : 'Not recorded'}
          detail="Patient’s mobile"
          onPress={patientMobile ? () => open(dialLink(patientMobile)) : undefined}
        />
        {facts.map(
          ({ title, ...row }) =>
            title !== null && <ListRow key={row.detail} title={title} {...row} />
        )}
        {links.map(
          ({ other, detail }) =>
            other && (
              <ListRow
                key={other.id}
                icon="repeat"
                title={other.code}
                detail={detail}
                onPress={() => router.push(`/sample/${other.id}`)}
              />
            )
        )}
      </Rows>
    </Card>
  );
}
