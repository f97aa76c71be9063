import { Sheet } from '@/components/modals/Sheet';
import { sampleHeading } from '@/components/samples/WithSample';
import { Button } from '@/components/ui/Button';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { useHandover, usePlainReports } from '@/hooks/reports/useReports';
import { useOffline } from '@/hooks/useOffline';
import { reportFileName, testSummary } from '@/lib/samples/describe';
import { formatMobile } from '@/lib/samples/patient';
import type { Sample } from '@/lib/samples/sample';

/** The last look at whose report this is, and whose number, before it leaves the app. */
export function SendSheet({
  sample,
  version,
  onClose,
}: {
  sample: Sample;
  version: number;
  onClose(): void;
}) {
  const { share } = useHandover([sample], onClose);
  const [plain] = usePlainReports();
  const { title, subtitle } = sampleHeading(sample);
  const mobile = sample.patientMobile;
  return (
    <Sheet
      title="Send to patient"
      subtitle="Check that this is the right person"
      onClose={onClose}
      footer={
        <Button
          label="Choose an app"
          icon="paper-plane"
          disabled={useOffline()}
          busy={share.busy}
          onPress={share.run}
        />
      }
    >
      <Rows>
        <ListRow icon="person-outline" title={title} detail={subtitle} />
        <ListRow
          icon="call-outline"
          tone={mobile ? 'info' : 'warning'}
          title={mobile ? formatMobile(mobile) : 'No mobile number recorded'}
          detail={
            mobile
              ? 'Send it to this number in the app that you choose'
              : 'Pick the contact in the app that you choose'
          }
        />
        <ListRow
          icon="document-text-outline"
          title={reportFileName(sample, version, plain)}
          detail={testSummary(sample)}
        />
      </Rows>
    </Sheet>
  );
}
