import { useEffect, useEffectEvent } from 'react';

import { Button } from '@/components/ui/Button';
import { PdfPane } from '@/components/ui/PdfPane';
import { EmptyState, ErrorState } from '@/components/ui/States';
import { usePorts } from '@/contexts/AppContext';
import { useAction } from '@/hooks/useAction';
import type { useMediaFile } from '@/hooks/useMediaFile';
import { isImage, MIME } from '@/lib/media/file-types';
import type { Attachment } from '@/lib/schemas/message';

import { fileFacts, fileIcon } from './FileParts';
import { PhotoPane } from './PhotoPane';

/** Hands a document to the system's viewer as soon as it is on the phone. */
function OtherApp({ uri, attachment }: { uri: string | null; attachment: Attachment }) {
  const { sharing } = usePorts().device;
  const open = useAction(async () => uri && sharing.open({ ...attachment, uri }));
  const onArrived = useEffectEvent(open.run);
  useEffect(() => {
    if (uri) onArrived();
  }, [uri]);
  return (
    <EmptyState
      icon={fileIcon(attachment.mime)}
      title={fileFacts(attachment)}
      message="This kind of file opens in another app."
    >
      <Button
        label={uri ? 'Open' : 'Downloading'}
        icon="open-outline"
        busy={!uri}
        onPress={open.run}
      />
    </EmptyState>
  );
}

interface Props {
  attachment: Attachment;
  file: ReturnType<typeof useMediaFile>;
}

export function AttachmentPane({ attachment, file: { uri, error, retry } }: Props) {
  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (attachment.mime === MIME.pdf) return <PdfPane uri={uri} />;
  const Pane = isImage(attachment.mime) ? PhotoPane : OtherApp;
  return <Pane uri={uri} attachment={attachment} />;
}
