import { useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useDraft } from '@/hooks/chat/useDraft';

import { AttachSheet, type AttachMenu } from './AttachSheet';
import { DraftField } from './DraftField';

export function Composer({ accountId }: { accountId: string }) {
  const draft = useDraft(accountId);
  const [menu, setMenu] = useState<AttachMenu | null>(null);
  return (
    <>
      <DraftField
        draft={draft}
        label="Message"
        sendLabel="Send"
        onSend={draft.text.trim() || draft.sampleCode ? draft.send : null}
        buttons={
          <>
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
    </>
  );
}
