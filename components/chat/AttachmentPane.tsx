import { useCallback, useEffect } from 'react';

import { Button } from '@/components/ui/Button';
import { PdfPane } from '@/components/ui/PdfPane';
import { EmptyState, ErrorPane } from '@/components/ui/States';
import { usePorts } from '@/contexts/AppContext';
import type { useMediaFile } from '@/hooks/media/useMediaFile';
import { useInFront } from '@/hooks/useInFront';
import { useShowError } from '@/hooks/useShowError';
import type { Attachment } from '@/lib/chat/message';
import { isImage, MIME } from '@/lib/media/file-types';

import { fileFacts, fileIcon } from './FileParts';
import { PhotoPane } from './PhotoPane';

/** Hands a document to the system's viewer as soon as it is on the phone. */
function OtherApp({ uri, attachment }: { uri: string | null; attachment: Attachment }) {
  const { sharing } = usePorts().device;
  const showError = useShowError();
  const { name, mime } = attachment;
  const inFront = useInFront();
  const open = useCallback(() => {
    if (uri && inFront()) sharing.open({ uri, name, mime }).catch(showError);
  }, [sharing, uri, name, mime, inFront, showError]);
  useEffect(open, [open]);
  return (
    <EmptyState
      icon={fileIcon(mime)}
      title={fileFacts(attachment)}
      message="This kind of file opens in another app."
    >
      <Button label={uri ? 'Open' : 'Downloading'} icon="open-outline" busy={!uri} onPress={open} />
    </EmptyState>
  );
}

interface Props {
  attachment: Attachment;
  file: ReturnType<typeof useMediaFile>;
}

export function AttachmentPane({ attachment, file: { uri, error, retry } }: Props) {
  if (error) return <ErrorPane error={error} onRetry={retry} />;
  if (attachment.mime === MIME.pdf) return <PdfPane uri={uri} />;
  const Pane = isImage(attachment.mime) ? PhotoPane : OtherApp;
  return <Pane uri={uri} attachment={attachment} />;
}
