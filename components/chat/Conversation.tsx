import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Missing } from '@/components/ui/States';
import { useTranscript } from '@/hooks/chat/useTranscript';
import { useIsStaff } from '@/hooks/people/usePeople';
import { useAnnounce } from '@/hooks/useAnnounce';
import { previewOf } from '@/lib/chat/preview';

import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';
import { ShowMessage } from './Quote';

const BONES = ['h-16 w-3/5', 'h-12 w-1/2 self-end', 'h-24 w-2/3 self-end', 'h-16 w-3/5'];

function BlankBubbles() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className="flex-1 justify-end gap-3 p-4"
    >
      {BONES.map((shape, index) => (
        <View key={index} className={`rounded-2xl bg-well ${shape}`} />
      ))}
    </View>
  );
}

export function Conversation({ accountId }: { accountId: string }) {
  const transcript = useTranscript(accountId);
  const { lines, latest, earlier, opening, place, toMessage } = transcript;
  const [menuId, setMenuId] = useState<string | null>(null);
  const chosen = lines.find(line => line.message.id === menuId);
  const [newest] = latest.rows;
  useAnnounce(newest ? previewOf(newest) : '');
  const hint = useIsStaff()
    ? 'Everyone at this account will see what you write.'
    : 'Ask about a sample, a test or a report. You can send photos and documents too.';

  if (opening || (earlier.loading && lines.length === 0)) return <BlankBubbles />;
  if (lines.length === 0) {
    return (
      <ScrollView>
        <Missing
          state={earlier}
          icon="chatbubbles-outline"
          title="No messages yet"
          message={hint}
        />
      </ScrollView>
    );
  }
  return (
    <ShowMessage value={toMessage}>
      <MessageList key={place.moves} {...transcript} onMenu={setMenuId} />
      {chosen && <MessageMenu line={chosen} onClose={() => setMenuId(null)} />}
    </ShowMessage>
  );
}
