import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/ui/Button';
import { PdfPane } from '@/components/ui/PdfPane';
import { whyUnpublishable } from '@/lib/samples/report-batch';
import { dotted } from '@/lib/text';
import type { BatchFile, ReportBatch } from '@/services/report-batch';

interface Props {
  entry: BatchFile;
  batch: ReportBatch;
  onClose(): void;
}

/** Shows one file of a batch, so that the agent can say whose it is or take it out. */
export function BatchFileSheet({ entry, batch, onClose }: Props) {
  const { id, file, match, verdict, error } = entry;
  const problem = error?.message ?? verdict?.held;
  const candidates = problem ? match?.samples.filter(sample => !whyUnpublishable(sample)) : [];
  const closing = (act: () => void) => () => {
    act();
    onClose();
  };
  return (
    <Sheet
      fill
      title={file.name}
      subtitle={problem ?? dotted(verdict?.sample?.patientName, verdict?.sample?.code)}
      onClose={onClose}
      footer={
        <>
          {candidates?.map(sample => (
            <Button
              key={sample.id}
              label={`This is ${sample.patientName}'s, ${sample.code}`}
              onPress={closing(() => batch.vouch(id, sample))}
            />
          ))}

          <Button
            label="Remove from this batch"
            variant="caution"
            onPress={closing(() => batch.remove(id))}
          />
        </>
      }
    >
      <PdfPane uri={file.uri} />
    </Sheet>
  );
}
