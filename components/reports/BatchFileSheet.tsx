import { ScrollView } from 'react-native';

import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/ui/Button';
import { PdfPane } from '@/components/ui/PdfPane';
import { Text } from '@/components/ui/Text';
import { whyUnpublishable } from '@/lib/reports/batch';
import { dotted } from '@/lib/text';
import type { BatchFile, ReportBatch } from '@/services/reports/batch';

interface Props {
  entry: BatchFile;
  batch: ReportBatch;
  onClose(): void;
}

/** Shows one file of a batch, so that the agent can say whose it is or take it out. */
export function BatchFileSheet({ entry, batch, onClose }: Props) {
  const { id, file, match, verdict, error } = entry;
  const problem = error?.message ?? verdict?.held;
  const candidates =
    problem && match ? match.samples.filter(sample => !whyUnpublishable(sample)) : [];
  const closing = (act: () => void) => () => {
    act();
    onClose();
  };
  return (
    <Sheet
      fill
      title={
        verdict?.sample?.patientName ??
        (candidates.length > 0 ? 'Whose report is this?' : 'Not matched')
      }
      subtitle={dotted(file.name, problem ?? verdict?.sample?.code)}
      onClose={onClose}
      footer={
        <>
          {match?.samples.length === 0 && (
            <Text variant="caption">
              To publish it, find its sample at the Desk and choose it there.
            </Text>
          )}
          {candidates.length > 0 && (
            <ScrollView className="max-h-44" contentContainerClassName="gap-2">
              {candidates.map(sample => (
                <Button
                  key={sample.id}
                  label={`It is for ${dotted(sample.patientName, sample.code)}`}
                  variant="secondary"
                  onPress={closing(() => batch.vouch(id, sample))}
                />
              ))}
            </ScrollView>
          )}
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
