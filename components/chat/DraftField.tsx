import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Input } from '@/components/form/Input';
import { lightTap } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { DraftControl } from '@/hooks/chat/useDraft';
import { useAction } from '@/hooks/useAction';
import { NO_SAMPLE } from '@/lib/chat/message';

import { ReplyingTo } from './Quote';
import { AttachedSample } from './SampleTag';

interface Props {
  draft: DraftControl;
  label: string;
  sendLabel: string;
  /** Null while there is nothing to send. */
  onSend: (() => Promise<void>) | null;
  /** Inside the field, at its right. While there is text, there must be at most one. */
  buttons?: ReactNode;
}

/** The draft's sample, its text and a Send button. */
export function DraftField({ draft, label, sendLabel, onSend, buttons }: Props) {
  const { text, sampleCode, replyToId, change, cancelReply } = draft;
  const [height, setHeight] = useState<number>();
  const send = useAction(async () => {
    await onSend?.();
    lightTap();
  });
  return (
    <>
      {replyToId ? <ReplyingTo id={replyToId} onCancel={cancelReply} /> : null}
      {sampleCode ? <AttachedSample about={draft} onRemove={() => change(NO_SAMPLE)} /> : null}
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          {/* An unseen copy of the text gives the field its height, on every platform alike. */}
          <Text
            aria-hidden
            className={`pointer-events-none absolute bottom-0 left-4 max-h-36 overflow-hidden py-3 opacity-0 ${buttons ? 'right-12' : 'right-4'}`}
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
            end={buttons}
            className="leading-[20px]"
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
