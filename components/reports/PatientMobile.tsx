import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCopiedMobile } from '@/hooks/reports/useCopiedMobile';
import { useAction } from '@/hooks/useAction';
import { formatPhone } from '@/lib/phone';

/** The number that a report is meant for, with Copy for the other app's search. */
export function PatientMobile({ mobile, note }: { mobile: string | null; note?: string }) {
  const [copied, setCopied] = useState<string>();
  const clipboard = useCopiedMobile();
  const copy = useAction(async (number: string) => {
    await clipboard.copy(number);
    setCopied(number);
  });
  if (!mobile) {
    return (
      <View className="min-h-12 justify-center">
        <Text capped variant="strong" color="warning">
          No mobile number recorded
        </Text>
        <Text capped variant="caption">
          {note ?? 'Pick the contact in the app that you choose.'}
        </Text>
      </View>
    );
  }
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text capped variant="heading">
          {formatPhone(mobile)}
        </Text>
        {note ? (
          <Text capped variant="caption">
            {note}
          </Text>
        ) : null}
      </View>
      <Button
        capped
        label={copied === mobile ? 'Copied' : 'Copy'}
        variant="secondary"
        className="min-w-20"
        onPress={() => copy.run(mobile)}
      />
    </View>
  );
}
