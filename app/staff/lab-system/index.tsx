import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { KeySheet } from '@/components/feed/setup/KeySheet';
import { NameSheet } from '@/components/feed/setup/NameSheet';
import { SourcePage } from '@/components/feed/SourcePage';
import { DetailSkeleton } from '@/components/lists/DetailSkeleton';
import { FilterTabs } from '@/components/lists/FilterTabs';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Missing } from '@/components/ui/States';
import { useSession } from '@/contexts/AppContext';
import { useSources } from '@/hooks/feed/useFeed';
import { useSourceKey } from '@/hooks/feed/useSourceActions';
import { can } from '@/lib/roles';

export default function LabSystem() {
  const [chosenId, choose] = useState(useLocalSearchParams<{ source?: string }>().source);
  const [connecting, setConnecting] = useState(false);
  const isAdmin = can(useSession().user, 'connectSystems');
  const sources = useSources();
  const keys = useSourceKey();
  const source = sources.rows.find(it => it.id === chosenId) ?? sources.rows[0];
  const options = sources.rows.map(({ id, name }) => ({ value: id, label: name }));
  const connectAnother = () => setConnecting(true);

  async function giveKey(id: string) {
    choose(id);
    // An iPhone cannot open one sheet while another closes, so this one goes before the key comes.
    setConnecting(false);
    await keys.issue.run({ id, keyEnd: null });
  }

  return (
    <>
      {source ? (
        <SourcePage
          key={source.id}
          source={source}
          tabs={
            options.length > 1 && (
              <FilterTabs options={options} value={source.id} onChange={choose} />
            )
          }
          admin={isAdmin ? { keys, connectAnother } : null}
        />
      ) : (
        <Screen title="Lab system">
          <Missing
            state={sources}
            skeleton={<DetailSkeleton />}
            icon="pulse-outline"
            title="No system is connected"
            message="Your own system can register samples and publish reports here, with nobody retyping. A folder of PDFs is enough."
          >
            {isAdmin && <Button label="Connect a lab system" onPress={connectAnother} />}
          </Missing>
        </Screen>
      )}
      {connecting && <NameSheet onSaved={giveKey} onClose={() => setConnecting(false)} />}
      {keys.shown ? <KeySheet secret={keys.shown} onClose={keys.forget} /> : null}
    </>
  );
}
