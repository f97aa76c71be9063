import { useState } from 'react';

import { ReasonSheet } from '@/components/modals/ReasonSheet';
import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/ui/Button';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import type { GivenReason } from '@/lib/reason-form';

interface Props {
  subtitle: string;
  reasons: string[];
  onGiven(given: GivenReason, requestId: string): Promise<unknown>;
  onClose(): void;
}

const TITLE = 'Decline the request';

/** A listed reason declines at once. Only one that must be typed needs the form. */
export function DeclineSheet(props: Props) {
  const { subtitle, reasons, onGiven, onClose } = props;
  const [typing, setTyping] = useState(false);
  const decline = useAction((reason: string, requestId) =>
    onGiven({ reason, note: null }, requestId).then(onClose)
  );
  return (
    <Sheet title={TITLE} subtitle={subtitle} onClose={onClose}>
      <Text color="muted">Tap a reason, and the client is told at once.</Text>
      <SecondTapGuard className="gap-2">
        {reasons.map(reason => (
          <Button
            key={reason}
            label={reason}
            variant="secondary"
            busy={decline.busy && decline.input === reason}
            onPress={() => decline.run(reason)}
          />
        ))}
        <Button
          label="Write a reason or a note"
          variant="quiet"
          disabled={decline.busy}
          onPress={() => setTyping(true)}
        />
      </SecondTapGuard>
      {typing && <ReasonSheet {...props} takesNote title={TITLE} verb="Decline" />}
    </Sheet>
  );
}
