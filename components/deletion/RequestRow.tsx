import { router } from 'expo-router';
import { Pressable } from 'react-native';

import { Text } from '@/components/ui/Text';
import { WithAside } from '@/components/ui/WithAside';
import { useName, useTeamName } from '@/hooks/people/usePeople';
import { useNow } from '@/hooks/useNow';
import type { DeletionRequest } from '@/lib/deletion/deletion-request';
import { deadline, urgencyOf } from '@/lib/deletion/stage';
import { formatMoment } from '@/lib/time';

import { lookOf, RequestChip } from './RequestChip';

export function RequestRow({ request }: { request: DeletionRequest }) {
  const { id, userId, closedAt } = request;
  const now = useNow();
  return (
    <Pressable
      role="button"
      className="gap-0.5 py-1.5 active:opacity-60"
      onPress={() => router.push(`/admin/deletion/${id}`)}
    >
      <WithAside aside={<RequestChip request={request} />}>
        <Text variant="heading">{useName(userId)}</Text>
        <Text variant="caption">{useTeamName(userId)}</Text>
      </WithAside>
      <Text variant="label" color={urgencyOf(request, now) ? lookOf(request, now).tone : 'muted'}>
        {closedAt ? formatMoment(closedAt, now) : deadline(request, now)}
      </Text>
    </Pressable>
  );
}
