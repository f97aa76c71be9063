import { Acknowledge } from '@/components/samples/critical/Acknowledge';
import { RecordCall } from '@/components/samples/critical/RecordCall';
import { WithSample } from '@/components/samples/WithSample';
import { useIsStaff } from '@/hooks/people/usePeople';

export default function CriticalRoute() {
  return <WithSample screen={useIsStaff() ? RecordCall : Acknowledge} />;
}
