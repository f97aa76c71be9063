import { SampleDetail } from '@/components/samples/SampleDetail';
import { WithSample } from '@/components/samples/WithSample';

export default function SampleRoute() {
  return <WithSample screen={SampleDetail} />;
}
