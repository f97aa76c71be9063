import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';

export function SeveralReportsLink() {
  return (
    <Button
      label="Share or save several"
      icon="albums-outline"
      variant="secondary"
      className="mb-3"
      onPress={() => router.push('/client/several-reports')}
    />
  );
}
