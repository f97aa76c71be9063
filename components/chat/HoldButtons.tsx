import { View } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/Button';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { Text } from '@/components/ui/Text';
import { useAskAgain, useThreadSample } from '@/hooks/chat/useThreadSamples';
import { useMoveSamples } from '@/hooks/desk/useSampleActions';
import { useIsStaff } from '@/hooks/people/usePeople';
import { useAction } from '@/hooks/useAction';
import { useOffline } from '@/hooks/useOffline';
import { answersHold } from '@/lib/chat/hold-answer';
import type { Message } from '@/lib/chat/message';
import { MOVES } from '@/lib/samples/moves';
import type { Sample } from '@/lib/samples/sample';

function Choices({ sample }: { sample: Sample }) {
  const release = useAction(useMoveSamples([sample]));
  const askAgain = useAskAgain(sample);
  const shared = { small: true, variant: 'secondary', disabled: useOffline() } as const;
  return (
    <View className="gap-1.5 border-t border-hairline pt-1.5">
      <Text variant="caption" className="px-1.5">
        Still on hold: {sample.statusReason}
      </Text>
      <SecondTapGuard>
        <ButtonRow>
          <Button
            {...shared}
            label="Ask again"
            className="grow"
            busy={askAgain.busy}
            onPress={askAgain.run}
          />
          <Button
            {...shared}
            label={MOVES.release.verb}
            icon="play"
            className="grow"
            busy={release.busy}
            onPress={() => release.run({ move: 'release' })}
          />
        </ButtonRow>
      </SecondTapGuard>
    </View>
  );
}

/** For staff, under the client's answer to a hold. */
export function HoldButtons({ message }: { message: Message }) {
  const { sample } = useThreadSample(message);
  if (!useIsStaff() || !sample?.holdAnswered || !answersHold(message, sample)) return null;
  return <Choices key={sample.id} sample={sample} />;
}
