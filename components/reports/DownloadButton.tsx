import { Button } from '@/components/ui/Button';
import { useSaveReports } from '@/hooks/reports/useHandover';
import { useOffline } from '@/hooks/useOffline';
import type { Sample } from '@/lib/samples/sample';

export function DownloadButton({ samples, disabled }: { samples: Sample[]; disabled: boolean }) {
  const save = useSaveReports();
  return (
    <Button
      label="Download"
      icon="download-outline"
      variant="secondary"
      className="grow"
      disabled={useOffline() || disabled}
      busy={save.busy}
      onPress={() => save.run(samples)}
    />
  );
}
