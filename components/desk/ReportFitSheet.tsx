import { Sheet } from '@/components/modals/Sheet';
import { DoubtCallout } from '@/components/reports/DoubtCallout';
import { PdfNote } from '@/components/reports/PdfNote';
import { Button } from '@/components/ui/Button';
import { PdfPane } from '@/components/ui/PdfPane';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import type { useCorrection } from '@/hooks/desk/useCorrection';
import { useMediaFile } from '@/hooks/media/useMediaFile';
import { dotted } from '@/lib/text';

type Props = NonNullable<ReturnType<typeof useCorrection>['question']>;

/** Asks what becomes of each published part that the corrected details do not fit. */
export function ReportFitSheet({ report, tests, answer, onClose }: Props) {
  const file = useMediaFile(report.path);
  const choice = (fate: 'keep' | 'withdraw') => ({
    busy: answer.busy && answer.input === fate,
    onPress: () => answer.run(fate),
  });
  return (
    <Sheet
      fill
      title="Check its report"
      subtitle={dotted(tests, 'Nothing is saved yet')}
      onClose={onClose}
      footer={
        // The next part's question takes this one's place.
        <SecondTapGuard arrangement={report.path} className="gap-2">
          <Button
            {...choice('keep')}
            label="It is theirs: save and keep it"
            variant="caution"
            disabled={!file.uri}
          />
          <Button {...choice('withdraw')} label="Save and withdraw it" />
        </SecondTapGuard>
      }
    >
      <PdfPane {...file} />
      <PdfNote>
        <DoubtCallout doubt={report.doubt} registeredAs="Corrected" />
      </PdfNote>
    </Sheet>
  );
}
