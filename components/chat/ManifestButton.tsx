import { router } from 'expo-router';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useIsStaff } from '@/hooks/people/usePeople';
import type { Message } from '@/lib/chat/message';
import { MIME } from '@/lib/media/file-types';

const TABLES: string[] = [MIME.csv, MIME.xlsx];

/** Whether this is a spreadsheet from the client, which the user could register samples from. */
export const useMayBeManifest = ({ side, attachment }: Message): boolean =>
  useIsStaff() && side === 'client' && TABLES.includes(attachment?.mime ?? '');

interface Props extends Pick<ButtonProps, 'variant'> {
  message: Message;
  onOpen?(): void;
}

export function ManifestButton({ message, variant, onOpen }: Props) {
  const { clientAccountId, attachmentPath, attachment } = message;
  if (!useMayBeManifest(message) || !attachment) return null;
  const { name, size, mime } = attachment;
  function open() {
    onOpen?.();
    router.push({
      pathname: '/staff/manifest',
      params: { account: clientAccountId, path: attachmentPath, name, size, mime },
    });
  }
  return <Button label="Add as a manifest" icon="list-outline" variant={variant} onPress={open} />;
}
