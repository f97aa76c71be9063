import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useTeamDraft } from '@/hooks/chat/useTeamDraft';

import { AttachSheet, type AttachMenu } from './AttachSheet';
import { DraftField } from './DraftField';
import { SavedRepliesButton } from './SavedReplies';

export function Composer({ accountId }: { accountId: string }) {
  const draft = useTeamDraft(accountId);
  const [menu, setMenu] = useState<AttachMenu | null>(null);
  return (
    <View className="gap-2" onFocus={draft.onOpen}>
      <DraftField
        draft={draft}
        label="Message"
        sendLabel="Send"
        onSend={draft.text.trim() || draft.sampleCode ? draft.sendText : null}
        buttons={
          <>
            {!draft.text && <SavedRepliesButton accountId={accountId} />}
            <IconButton
              icon="attach"
              label="Attach a file or sample"
              variant="bare"
              onPress={() => setMenu('all')}
            />
            {/* It gives its room to the text. Attach offers photos too. */}
            {!draft.text && (
              <IconButton
                icon="camera-outline"
                label="Add a photo"
                variant="bare"
                onPress={() => setMenu('photo')}
              />
            )}
          </>
        }
      />
      {menu && <AttachSheet menu={menu} draft={draft} onClose={() => setMenu(null)} />}
    </View>
  );
}
