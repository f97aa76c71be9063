import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { MeaningSheet } from '@/components/feed/questions/MeaningSheet';
import { GroupedList } from '@/components/lists/GroupedList';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useChangeAnswer } from '@/hooks/feed/useAnswer';
import { useRememberedAnswers, useSource } from '@/hooks/feed/useFeed';
import { useOffline } from '@/hooks/useOffline';
import type { Remembered } from '@/lib/feed/question';
import { dotted } from '@/lib/text';

const KINDS = { test: 'Test', client: 'Client' };

function ChangeSheet({ remembered, onClose }: { remembered: Remembered; onClose(): void }) {
  const { kind, sentCode, targetName } = remembered;
  return (
    <MeaningSheet
      kind={kind}
      title={`Which ${kind} is “${sentCode}”?`}
      subtitle={`Now ${targetName ?? 'left out'}`}
      answer={useChangeAnswer(remembered, onClose)}
      onClose={onClose}
    />
  );
}

export default function RememberedAnswers() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [changing, setChanging] = useState<Remembered | null>(null);
  const offline = useOffline();
  return (
    <Screen fill title="Remembered answers" subtitle={useSource(id).row?.name}>
      <GroupedList
        list={useRememberedAnswers(id)}
        empty={{
          icon: 'bookmark-outline',
          title: 'No answers yet',
          message: 'When you say which test or client a code means, it is kept here.',
        }}
        renderRow={it => (
          <ListRow
            title={`“${it.sentCode}” is ${it.targetName ?? 'left out'}`}
            detail={dotted(KINDS[it.kind], it.sentName && `Sent as “${it.sentName}”`)}
            chip={
              <Button
                small
                variant="secondary"
                label="Change"
                spoken={`Change ${it.sentCode}`}
                disabled={offline}
                onPress={() => setChanging(it)}
              />
            }
          />
        )}
      />
      {changing && <ChangeSheet remembered={changing} onClose={() => setChanging(null)} />}
    </Screen>
  );
}
