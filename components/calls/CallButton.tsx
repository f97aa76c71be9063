import { IconButton } from '@/components/ui/IconButton';
import { usePlaceCall } from '@/hooks/calls/usePlaceCall';

export function CallButton({ accountId }: { accountId: string }) {
  return <IconButton icon="call" label="Call" {...usePlaceCall(accountId)} />;
}
