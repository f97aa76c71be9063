import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { SampleDetail } from '@/components/samples/SampleDetail';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { nextStep } from '@/lib/desk/next-step';
import type { Sample } from '@/lib/samples/sample';

import { MoveButtons } from './MoveButtons';
import { OrderRows } from './OrderRows';
import { StaffTools } from './StaffTools';

export function StaffSampleDetail({ sample, children }: PropsWithChildren<{ sample: Sample }>) {
  const step = nextStep(sample);
  const moves = step && (
    <SecondTapGuard live className="gap-2" arrangement={step}>
      <MoveButtons sample={sample} />
    </SecondTapGuard>
  );
  return (
    <SampleDetail
      sample={sample}
      footer={moves}
      underTests={<OrderRows sample={sample} />}
      onRedraw={() => router.push(`/staff/replace/${sample.id}`)}
    >
      {children}
      <StaffTools sample={sample} />
    </SampleDetail>
  );
}
