import { ReasonSheet } from '@/components/modals/ReasonSheet';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/people/useUsers';
import { useNow } from '@/hooks/useNow';
import { useOpenLink } from '@/hooks/useOpenLink';
import type { DeletionRequest } from '@/lib/deletion/deletion-request';
import { REFUSAL_REASONS } from '@/lib/deletion/describe';
import { refusalEmail } from '@/lib/deletion/refusals';
import { isLockedOut } from '@/lib/people/profile';
import { formatMoment } from '@/lib/time';

interface SheetProps {
  userId: string;
  onGiven(given: { reason: string }): Promise<unknown>;
  onClose(): void;
}

export function RefuseSheet({ userId, ...sheet }: SheetProps) {
  const user = useUser(userId).data;
  return (
    <ReasonSheet
      danger
      title="Refuse this request"
      subtitle={
        user && isLockedOut(user)
          ? 'This user cannot sign in, so you must pass your reason on.'
          : 'The user is told your reason, and can ask again.'
      }
      verb="Refuse request"
      reasons={REFUSAL_REASONS}
      {...sheet}
    />
  );
}

/** Whether a refusal has reached its user, and what to do if the app cannot bring it to them. */
export function RefusalDelivery({ request }: { request: DeletionRequest }) {
  const user = useUser(request.userId).data;
  const open = useOpenLink();
  const now = useNow();
  if (request.readAt !== null) {
    return (
      <Callout tone="good" title="The user has seen the refusal">
        {formatMoment(request.readAt, now)}
      </Callout>
    );
  }
  if (!user || user.lockedBy === 'deletion') return null;
  if (!isLockedOut(user)) {
    return (
      <Callout tone="info" title="Waiting for the user to open it">
        Their Profile tab is marked until they do.
      </Callout>
    );
  }
  return (
    <Callout tone="warning" title="Pass this refusal on">
      <Text>{`${user.displayName} cannot sign in, and so will not see it in Vialine.`}</Text>
      <Button
        label="Email the reason"
        icon="mail-outline"
        variant="secondary"
        onPress={() => open(refusalEmail(request, user.email))}
      />
    </Callout>
  );
}
