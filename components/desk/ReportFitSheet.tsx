import { Sheet } from '@/components/modals/Sheet';
import { DoubtCallout } from '@/components/reports/DoubtCallout';
import { PdfNote } from '@/components/reports/PdfNote';
import { Button } from '@/components/ui/Button';
import { PdfPane } from '@/components/ui/PdfPane';
import type { useCorrection } from '@/hooks/desk/useCorrection';
import { useMediaFile } from '@/hooks/media/useMediaFile';

type Props = NonNullable<ReturnType<typeof useCorrection>['question']>;

/** Asks what becomes of a published report that the corrected details do not fit. */
export function ReportFitSheet({ report, answer, onClose }: Props) {
  const file = useMediaFile(report.path);
  const choice = (fate: 'keep' | 'withdraw') => ({
    busy: answer.busy && answer.input === fate,
    onPress: () => answer.run(fate),
  });
  return (
    <Sheet
      fill
      title="Check its report"
      subtitle="Nothing is saved yet"
      onClose={onClose}
      footer={
        <>
          <Button
            {...choice('keep')}
            label="It is theirs: save and keep it"
            variant="caution"
            disabled={!file.uri}
          />
          <Button {...choice('withdraw')} label="Save and withdraw it" />
        </>
      }
    >
      <PdfPane {...file} />
      <PdfNote>
        <DoubtCallout doubt={report.doubt} registeredAs="Corrected" />
      </PdfNote>
    </Sheet>
  );
}
