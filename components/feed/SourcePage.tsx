import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Headline } from '@/components/ui/Headline';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useCatchUp, useMessages, useQuestions, useStanding } from '@/hooks/feed/useFeed';
import type { SourceKey } from '@/hooks/feed/useSourceActions';
import { useLabSettings } from '@/hooks/laboratory/useLabSettings';
import { useAnnounce } from '@/hooks/useAnnounce';
import { useNow } from '@/hooks/useNow';
import { sourceHeadline } from '@/lib/feed/describe';
import type { Source } from '@/lib/feed/source';

import { STANDING_LOOK } from './looks';
import { RecentMessages } from './Messages';
import { Questions } from './questions/Questions';
import { NextStep, SetupSteps } from './setup/SetupSteps';

interface Props {
  source: Source;
  /** The choice between sources, where there are several. */
  tabs: ReactNode;
  /** What only an admin can do. */
  admin: { keys: SourceKey; connectAnother(): void } | null;
}

/** How one source is doing, what it asks, and what became of its messages. */
export function SourcePage({ source, tabs, admin }: Props) {
  const { id, trial, keyEnd } = source;
  const { standing, trouble } = useStanding(source);
  const [questions, messages] = [useQuestions(id), useMessages(id)];
  const headline = sourceHeadline(source, questions, useNow(), useLabSettings().timeZone);
  const look = STANDING_LOOK[standing];
  useCatchUp(id);
  useAnnounce(`${source.name}: ${look.label}`);

  return (
    <Screen
      title="Lab system"
      subtitle={source.name}
      chip={<Chip {...look} />}
      tools={tabs}
      footer={
        admin &&
        (trial || !keyEnd) && (
          <NextStep source={source} messages={messages.rows} keys={admin.keys} />
        )
      }
    >
      {trouble && (
        <Callout tone={look.tone} icon={look.icon} title={trouble}>
          Reports and critical results may not be reaching clients. Have the computer that runs the
          connector looked at.
        </Callout>
      )}
      <Headline silent {...headline} />
      <Questions source={source} list={questions} />
      {admin && trial && <SetupSteps source={source} messages={messages.rows} />}
      <RecentMessages sourceId={id} list={messages} />
      <Card>
        <Rows>
          <ListRow
            title="Remembered answers"
            detail="What its codes for tests and clients mean"
            onPress={() => router.push(`/staff/lab-system/${id}/answers`)}
          />
          {admin && (
            <ListRow
              title="Settings"
              detail="Its key, its fields and trial mode"
              onPress={() => router.push(`/admin/lab-system/${id}`)}
            />
          )}
          {admin && <ListRow title="Connect another system" onPress={admin.connectAnother} />}
        </Rows>
      </Card>
    </Screen>
  );
}
