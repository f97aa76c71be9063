import { router } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useName, useTeamName } from '@/hooks/people/usePeople';
import { useNow } from '@/hooks/useNow';
import type { DeletionRequest } from '@/lib/deletion/deletion-request';
import { deadline, isOverdue } from '@/lib/deletion/stage';
import { formatMoment } from '@/lib/time';

import { RequestChip } from './RequestChip';

export function RequestCard({ request }: { request: DeletionRequest }) {
  const { id, userId, closedAt } = request;
  const now = useNow();
  return (
    <Card className="gap-1" onPress={() => router.push(`/admin/deletion/${id}`)}>
      <View className="flex-row flex-wrap-reverse items-center gap-x-3 gap-y-1">
        <Text variant="heading" className="max-w-full grow">
          {useName(userId)}
        </Text>
        <RequestChip request={request} />
      </View>
      <Text color="muted">{useTeamName(userId)}</Text>
      <Text variant="label" color={isOverdue(request, now) ? 'bad' : 'muted'}>
        {closedAt ? formatMoment(closedAt, now) : deadline(request, now)}
      </Text>
    </Card>
  );
}
