import { useCallback, useEffect } from 'react';

import { Button } from '@/components/ui/Button';
import { PdfPane } from '@/components/ui/PdfPane';
import { EmptyState, ErrorPane } from '@/components/ui/States';
import { usePorts } from '@/contexts/AppContext';
import type { useMediaFile } from '@/hooks/media/useMediaFile';
import { useInFront } from '@/hooks/useInFront';
import { useShowError } from '@/hooks/useShowError';
import type { Attachment, Message } from '@/lib/chat/message';
import { isImage, MIME } from '@/lib/media/file-types';

import { fileFacts, fileIcon } from './FileParts';
import { ManifestButton, useMayBeManifest } from './ManifestButton';
import { PhotoPane } from './PhotoPane';

interface Attached {
  message: Message;
  attachment: Attachment;
}

/** Hands a document to the system's viewer as soon as it is on the phone, unless there is a choice. */
function OtherApp({ uri, message, attachment }: Attached & { uri: string | null }) {
  const mayBeManifest = useMayBeManifest(message);
  const { sharing } = usePorts().device;
  const showError = useShowError();
  const { name, mime } = attachment;
  const inFront = useInFront();
  const open = useCallback(() => {
    if (uri && inFront()) sharing.open({ uri, name, mime }).catch(showError);
  }, [sharing, uri, name, mime, inFront, showError]);
  useEffect(() => {
    if (!mayBeManifest) open();
  }, [mayBeManifest, open]);
  return (
    <EmptyState
      icon={fileIcon(mime)}
      title={fileFacts(attachment)}
      message={
        mayBeManifest
          ? 'Register its samples for this client, or open it in another app.'
          : 'This kind of file opens in another app.'
      }
    >
      <ManifestButton message={message} />
      <Button
        variant={mayBeManifest ? 'secondary' : 'primary'}
        label={uri ? 'Open' : 'Downloading'}
        icon="open-outline"
        busy={!uri}
        onPress={open}
      />
    </EmptyState>
  );
}

interface Props extends Attached {
  file: ReturnType<typeof useMediaFile>;
}

export function AttachmentPane({ message, attachment, file: { uri, error, retry } }: Props) {
  if (error) return <ErrorPane error={error} onRetry={retry} />;
  if (attachment.mime === MIME.pdf) return <PdfPane uri={uri} />;
  if (isImage(attachment.mime)) return <PhotoPane uri={uri} attachment={attachment} />;
  return <OtherApp uri={uri} message={message} attachment={attachment} />;
}
