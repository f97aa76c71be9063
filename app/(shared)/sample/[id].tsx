import { RedrawableSample } from '@/components/bookings/RedrawableSample';
import { SampleMessages } from '@/components/chat/SampleMessages';
import { StaffSampleDetail } from '@/components/desk/StaffSampleDetail';
import { WithSample } from '@/components/samples/WithSample';
import { useIsStaff } from '@/hooks/people/usePeople';
import type { Sample } from '@/lib/samples/sample';

function DetailWithMessages({ sample }: { sample: Sample }) {
  const Detail = useIsStaff() ? StaffSampleDetail : RedrawableSample;
  return (
    <Detail sample={sample}>
      <SampleMessages sample={sample} />
    </Detail>
  );
}

export default function SampleRoute() {
  return <WithSample screen={DetailWithMessages} />;
}
