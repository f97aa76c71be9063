import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { TextField } from '@/components/form/TextField';
import { GroupedList } from '@/components/lists/GroupedList';
import { SearchField } from '@/components/lists/SearchField';
import { FormSheet } from '@/components/modals/FormSheet';
import { PickerBody } from '@/components/modals/PickerBody';
import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { EmptyProps } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useInsertReply, useSavedReplies, useSavedReplyForm } from '@/hooks/chat/useSavedReplies';
import { useIsStaff } from '@/hooks/people/usePeople';
import type { SavedReply } from '@/lib/chat/saved-reply';

const NONE: EmptyProps = {
  icon: 'flash-outline',
  title: 'No saved replies yet',
  message: 'Tap + to keep an answer that you give often. All staff can use it.',
};

const NO_MATCH: EmptyProps = {
  icon: 'search-outline',
  title: 'No reply found',
  message: 'Try one word of its name or its text.',
};

function ReplySheet({ reply, onClose }: { reply: SavedReply | null; onClose(): void }) {
  const { remove, ...saving } = useSavedReplyForm(reply, onClose);
  return (
    <FormSheet
      {...saving}
      title={reply ? 'Edit saved reply' : 'New saved reply'}
      subtitle="All staff share it"
      verb="Save"
      onClose={onClose}
    >
      <TextField name="title" label="Name" next="text" autoFocus={!reply} />
      <TextField name="text" label="Reply" hint="Name no patient." multiline />
      {reply && (
        <Button label="Delete reply" variant="caution" busy={remove.busy} onPress={remove.run} />
      )}
    </FormSheet>
  );
}

/** The laboratory's saved replies, to put one in a thread's draft or to change them. */
export function SavedReplies({ accountId, onInserted }: { accountId: string; onInserted(): void }) {
  const [typed, setTyped] = useState('');
  const [editing, setEditing] = useState<{ reply: SavedReply | null } | null>(null);
  const query = typed.trim();
  const list = useSavedReplies(query);
  const insert = useInsertReply(accountId);

  const renderRow = (reply: SavedReply) => (
    <View className="-mr-2 flex-row items-center gap-1">
      <Pressable
        role="button"
        className="min-h-11 flex-1 py-1.5 active:opacity-60"
        onPress={() => {
          onInserted();
          insert(reply);
        }}
      >
        <Text variant="strong">{reply.title}</Text>
        <Text variant="caption" numberOfLines={2}>
          {reply.text}
        </Text>
      </Pressable>
      <IconButton
        icon="create-outline"
        label={`Edit ${reply.title}`}
        variant="bare"
        onPress={() => setEditing({ reply })}
      />
    </View>
  );

  return (
    <PickerBody
      tools={
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <SearchField label="Find a reply" value={typed} onChangeText={setTyped} />
          </View>
          <IconButton
            icon="add"
            label="New saved reply"
            onPress={() => setEditing({ reply: null })}
          />
        </View>
      }
    >
      <GroupedList list={list} renderRow={renderRow} empty={query ? NO_MATCH : NONE} />
      {editing && <ReplySheet {...editing} onClose={() => setEditing(null)} />}
    </PickerBody>
  );
}

/** In the composer, for staff. */
export function SavedRepliesButton({ accountId }: { accountId: string }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  if (!useIsStaff()) return null;
  return (
    <>
      <IconButton
        icon="flash-outline"
        label="Saved replies"
        variant="bare"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet fill title="Saved replies" onClose={close}>
          <SavedReplies accountId={accountId} onInserted={close} />
        </Sheet>
      )}
    </>
  );
}
