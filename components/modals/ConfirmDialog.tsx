import { ScrollView, View } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { Text } from '@/components/ui/Text';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useLargeText } from '@/hooks/useLargeText';
import { useSignal } from '@/hooks/useSignal';

import { Overlay } from './Overlay';

export function ConfirmDialog() {
  const question = useSignal(useFeedback().question);
  const buttonWidth = useLargeText() ? 'w-full' : 'flex-1';
  if (!question) return null;
  const { title, message, verb, cancel = 'Cancel', danger, answer } = question;
  return (
    <Overlay topmost label={title} onClose={() => answer(false)}>
      <View className="flex-1 items-center justify-center bg-scrim/60 px-4 py-12">
        <View className="max-h-full w-full max-w-[360px] gap-5 rounded-3xl border border-hairline bg-surface p-5">
          <ScrollView contentContainerClassName="gap-2">
            <IconTile
              icon={danger ? 'warning-outline' : 'help-circle-outline'}
              tone={danger ? 'bad' : 'info'}
            />
            <Text variant="title" role="heading" className="mt-1">
              {title}
            </Text>
            <Text color="muted">{message}</Text>
          </ScrollView>
          <SecondTapGuard>
            <ButtonRow>
              <Button
                label={cancel}
                variant="secondary"
                className={buttonWidth}
                onPress={() => answer(false)}
              />
              <Button
                label={verb}
                variant={danger ? 'danger' : 'primary'}
                className={buttonWidth}
                onPress={() => answer(true)}
              />
            </ButtonRow>
          </SecondTapGuard>
        </View>
      </View>
    </Overlay>
  );
}
