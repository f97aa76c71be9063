import { PublishReport } from '@/components/reports/PublishReport';
import { WithSample } from '@/components/samples/WithSample';

export default function PublishRoute() {
  return <WithSample screen={PublishReport} />;
}
