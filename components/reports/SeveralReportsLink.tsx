import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import type { SampleFilter } from '@/lib/samples/filter';

export function SeveralReportsLink({
  list,
  filter,
}: {
  list: 'ready' | 'toSend';
  filter?: SampleFilter;
}) {
  return (
    <Button
      label="Share or save several"
      icon="albums-outline"
      variant="secondary"
      className="mb-3"
      onPress={() =>
        router.push({ pathname: '/client/several-reports', params: { list, ...filter } })
      }
    />
  );
}
