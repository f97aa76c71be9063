import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { WithAside } from '@/components/ui/WithAside';
import { usePorts } from '@/contexts/AppContext';
import { type Question, useFeedback } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import { AppError } from '@/lib/errors';

const NOT_COPIED: Question = {
  title: 'Close without copying the key?',
  message: 'It cannot be shown again, only replaced.',
  verb: 'Close',
  cancel: 'Stay',
};

interface CopyProps {
  label: string;
  value: string;
  onCopied?(): void;
}

function ToCopy({ label, value, onCopied }: CopyProps) {
  const { toast } = useFeedback();
  const copy = useAction(async () => {
    if (!(await setStringAsync(value))) throw new AppError('unexpected');
    toast({ id: 'copied', title: `${label} copied` });
    onCopied?.();
  });
  const button = (
    <Button
      small
      variant="secondary"
      icon="copy-outline"
      label="Copy"
      spoken={`Copy the ${label.toLowerCase()}`}
      onPress={copy.run}
    />
  );
  return (
    <View className="rounded-xl bg-page p-3">
      <WithAside aside={button}>
        <Text variant="label" color="muted">
          {label}
        </Text>
        <Text selectable>{value}</Text>
      </WithAside>
    </View>
  );
}

export const FeedAddress = () => <ToCopy label="Address" value={usePorts().feedUrl} />;

/** The only time that a key is shown. */
export function KeySheet({ secret, onClose }: { secret: string; onClose(): void }) {
  const [copied, setCopied] = useState(false);
  const { confirm } = useFeedback();
  const close = async () => (copied || (await confirm(NOT_COPIED))) && onClose();
  return (
    <Sheet
      title="Its address and key"
      subtitle="Give both to whoever looks after the lab system."
      onClose={close}
      footer={<Button label="Done" onPress={close} />}
    >
      <Callout tone="warning" icon="key" title="The key is shown only now">
        Whoever has it can publish reports, so pass it on as you would a password.
      </Callout>
      <FeedAddress />
      <ToCopy label="Key" value={secret} onCopied={() => setCopied(true)} />
    </Sheet>
  );
}
