import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Input } from '@/components/form/Input';
import { lightTap } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { DraftControl } from '@/hooks/chat/useDraft';
import { useAction } from '@/hooks/useAction';

import { AttachedSample } from './SampleTag';

interface Props {
  draft: DraftControl;
  label: string;
  sendLabel: string;
  /** Null while there is nothing to send. */
  onSend: (() => Promise<void>) | null;
  start?: ReactNode;
}

/** The draft's sample, its text and a Send button. */
export function DraftField({ draft, label, sendLabel, onSend, start }: Props) {
  const { text, sampleCode, change } = draft;
  const [height, setHeight] = useState<number>();
  const send = useAction(async () => {
    await onSend?.();
    lightTap();
  });
  return (
    <>
      {sampleCode ? (
        <AttachedSample code={sampleCode} onRemove={() => change({ sampleCode: null })} />
      ) : null}
      <View className="-mx-1 flex-row items-end gap-1.5">
        {start ? <View className="flex-row gap-1.5 pb-0.5">{start}</View> : null}
        <View className="flex-1">
          {/* An unseen copy of the text gives the field its height, on every platform alike. */}
          <Text
            aria-hidden
            className="pointer-events-none absolute inset-x-4 bottom-0 max-h-36 overflow-hidden py-3 opacity-0"
            onLayout={event => setHeight(event.nativeEvent.layout.height)}
          >
            {text}&#8203;
          </Text>
          <Input
            multiline
            label={label}
            placeholder={label}
            value={text}
            onChangeText={typed => change({ text: typed })}
            style={{ height }}
          />
        </View>
        <View className="pb-0.5">
          <IconButton
            icon="send"
            label={sendLabel}
            variant="filled"
            disabled={!onSend || send.busy}
            onPress={send.run}
          />
        </View>
      </View>
    </>
  );
}
