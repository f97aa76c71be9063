import { UploadProgress } from '@/components/reports/UploadProgress';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { PdfPane } from '@/components/ui/PdfPane';
import { Screen } from '@/components/ui/Screen';
import { Missing } from '@/components/ui/States';
import { useMediaFile } from '@/hooks/media/useMediaFile';
import { queryState } from '@/hooks/query-state';
import { useActiveLetterhead, useLetterheadDraft } from '@/hooks/reports/useLetterhead';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useOffline } from '@/hooks/useOffline';

export default function Letterhead() {
  const active = useActiveLetterhead();
  const { draft, choose, activate, progress } = useLetterheadDraft();
  const shown = draft ?? active.data;
  const preview = useMediaFile(shown?.previewPath ?? null);
  const showsPage = Boolean(shown) || active.isPending;
  const offline = useOffline();
  useLeaveGuard(draft !== null);

  return (
    <Screen
      wide
      fill={showsPage}
      title="Letterhead"
      subtitle={shown ? 'On a specimen' : 'Stamped on each report'}
      chip={
        shown &&
        (draft ? (
          <Chip label="Not saved" tone="warning" icon="alert-circle" />
        ) : (
          <Chip label="In use" tone="good" icon="checkmark-circle" />
        ))
      }
      footer={
        <>
          {progress !== null && (
            <UploadProgress fraction={progress} afterwards="Making a preview" />
          )}
          <ButtonRow>
            <Button
              label={shown ? 'Change image' : 'Choose image'}
              icon="image-outline"
              variant={shown ? 'secondary' : 'primary'}
              className="grow"
              disabled={offline || activate.busy}
              busy={choose.busy}
              onPress={choose.run}
            />
            {draft && (
              <Button
                label="Use this"
                icon="checkmark"
                className="grow"
                disabled={offline || choose.busy}
                busy={activate.busy}
                onPress={activate.run}
              />
            )}
          </ButtonRow>
        </>
      }
    >
      {showsPage ? (
        <PdfPane {...preview} />
      ) : (
        <Missing
          state={queryState(active)}
          icon="image-outline"
          title="No letterhead yet"
          message="Choose a PNG or JPEG: a wide banner for the top of each page, or your whole sheet of stationery."
        />
      )}
    </Screen>
  );
}
