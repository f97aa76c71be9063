import { ManifestFileStep } from '@/components/desk/ManifestFileStep';
import { ManifestPreview } from '@/components/desk/ManifestPreview';
import { ManifestResult } from '@/components/desk/ManifestResult';
import { AccountField } from '@/components/people/AccountField';
import { Text } from '@/components/ui/Text';
import { useManifest } from '@/hooks/desk/useManifest';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

export default function AddManifest() {
  const adding = useManifest();
  const { file, namesClients, box, result } = adding;
  useLeaveGuard(file.opened !== null && !result);

  if (result) return <ManifestResult {...result} />;
  if (box && file.opened) return <ManifestPreview {...adding} box={box} opened={file.opened} />;
  return (
    <ManifestFileStep
      {...adding}
      title="Add a manifest"
      subtitle="Register a box from a CSV or XLSX file"
      cardTitle="The box"
      aboutTemplate="An empty manifest for a client to fill in"
    >
      <AccountField />
      {namesClients && (
        <Text variant="caption">The file names its clients, so you need not choose one.</Text>
      )}
    </ManifestFileStep>
  );
}
