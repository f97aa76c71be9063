import { ReportViewer } from '@/components/reports/ReportViewer';
import { WithSample } from '@/components/samples/WithSample';

export default function ReportRoute() {
  return <WithSample screen={ReportViewer} />;
}
