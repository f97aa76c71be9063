import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { RedBanner } from '@/components/samples/critical/CriticalBanner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONE_BOX } from '@/components/ui/tones';
import {
  useNudge,
  useQuestions,
  useSources,
  useStanding,
  useStuckCriticals,
} from '@/hooks/feed/useFeed';
import { useNow } from '@/hooks/useNow';
import { lastHeard } from '@/lib/feed/describe';
import type { Source } from '@/lib/feed/source';
import { countOf, dotted } from '@/lib/text';

import { STANDING_LOOK } from './looks';

const MOST_PINNED = 3;

const openSource = (id: string) => router.push(`/staff/lab-system?source=${id}`);

/** Critical results that no client has heard of, since a question holds up their message. */
export function StuckCriticals() {
  const { rows } = useStuckCriticals();
  const further = rows[MOST_PINNED];
  if (rows.length === 0) return null;
  return (
    <View role="group" aria-label="Critical results that wait" className="mb-3 gap-2">
      {rows.slice(0, MOST_PINNED).map(({ id, sourceId, criticals }) => (
        <RedBanner
          key={id}
          title="A critical result waits for your answer"
          detail={criticals[0]}
          onPress={() => openSource(sourceId)}
        />
      ))}
      {further && (
        <Button
          small
          variant="caution"
          label="More critical results wait"
          onPress={() => openSource(further.sourceId)}
        />
      )}
    </View>
  );
}

function SourceNews({ source, name }: { source: Source; name: string }) {
  const { standing, trouble } = useStanding(source);
  const { rows, complete } = useQuestions(source.id);
  const now = useNow();
  useNudge(source, rows.length > 0);
  const asks =
    rows.length > 0 && `has ${complete ? '' : 'at least '}${countOf(rows.length, 'question')}`;
  if (standing === 'no_key' && !asks) return null;

  const { label, icon, tone } = STANDING_LOOK[standing];
  const news = trouble ? tone : asks ? 'warning' : null;
  return (
    <Pressable
      role="button"
      onPress={() => openSource(source.id)}
      className={`min-h-11 flex-row items-center gap-2.5 active:opacity-60 ${news ? `mb-3 rounded-2xl border px-4 py-2 ${TONE_BOX[news]}` : '-mt-3 mb-2 px-1'}`}
    >
      <Icon name={asks && !trouble ? 'help-circle' : icon} color={news ?? tone} size={20} />
      <View className="flex-1">
        {news ? (
          <Text variant="strong" color={news}>
            {`${name} ${asks || `is ${label.toLowerCase()}`}`}
          </Text>
        ) : (
          <Text variant="caption">
            {dotted(name, source.trial && 'Trial', lastHeard(source, now))}
          </Text>
        )}
        {trouble && (
          <Text variant="caption" color="ink">
            {trouble}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" color={news ?? 'muted'} size={18} />
    </Pressable>
  );
}

/** A quiet line for each source, which takes a colour when it has a question or falls silent. */
export function LabSystemNews() {
  const { rows } = useSources();
  return rows.map(source => (
    <SourceNews
      key={source.id}
      source={source}
      name={rows.length > 1 ? source.name : 'Lab system'}
    />
  ));
}
