import { SampleDetail } from '@/components/samples/SampleDetail';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import type { Sample } from '@/lib/samples/sample';

import { MoveButtons } from './MoveButtons';
import { StaffTools } from './StaffTools';

export function StaffSampleDetail({ sample }: { sample: Sample }) {
  const moves = (
    <SecondTapGuard live className="gap-2" arrangement={sample.status}>
      <MoveButtons sample={sample} />
    </SecondTapGuard>
  );
  return (
    <SampleDetail sample={sample} footer={moves}>
      <StaffTools sample={sample} />
    </SampleDetail>
  );
}
