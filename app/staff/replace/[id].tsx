import { RegisterSample } from '@/components/desk/RegisterSample';
import { WithSample } from '@/components/samples/WithSample';

export default function ReplaceRoute() {
  return <WithSample screen={RegisterSample} />;
}
