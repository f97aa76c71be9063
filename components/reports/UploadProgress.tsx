import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';

/** `afterwards` says what the server is doing once the whole file is there. */
export function UploadProgress({ fraction, afterwards }: { fraction: number; afterwards: string }) {
  const label = fraction < 1 ? `Uploading, ${Math.round(fraction * 100)}%` : afterwards;
  return (
    <>
      <Text variant="caption">{label}</Text>
      <ProgressBar label={label} fraction={0.05 + fraction * 0.85} />
    </>
  );
}
