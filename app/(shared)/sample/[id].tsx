import { StaffSampleDetail } from '@/components/desk/StaffSampleDetail';
import { ClientSampleDetail } from '@/components/samples/SampleDetail';
import { WithSample } from '@/components/samples/WithSample';
import { useIsStaff } from '@/hooks/people/usePeople';

export default function SampleRoute() {
  return <WithSample screen={useIsStaff() ? StaffSampleDetail : ClientSampleDetail} />;
}
