import { Button } from '@/components/ui/Button';
import { useSaveReports } from '@/hooks/reports/useHandover';
import { useOffline } from '@/hooks/useOffline';
import type { ReportPart } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

interface Props {
  samples: Sample[];
  /** Of one sample. Every current part, if left out. */
  parts?: ReportPart[];
  disabled: boolean;
  capped?: boolean;
}

export function DownloadButton({ samples, parts, disabled, capped }: Props) {
  const save = useSaveReports(samples, parts);
  return (
    <Button
      capped={capped}
      label="Download"
      icon="download-outline"
      variant="secondary"
      className="grow"
      disabled={useOffline() || disabled}
      busy={save.busy}
      onPress={save.run}
    />
  );
}
