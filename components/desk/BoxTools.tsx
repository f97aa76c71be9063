import { router, type Href } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';

const TOOLS: { label: string; icon: IconName; href: Href }[] = [
  { label: 'Receive a box', icon: 'scan-outline', href: '/staff/receive' },
  { label: 'Add manifest', icon: 'grid-outline', href: '/staff/manifest' },
  { label: 'Publish many', icon: 'documents-outline', href: '/staff/publish-many' },
];

/** The ways to work on many samples at once. */
export function BoxTools() {
  return (
    <View className="mb-4 flex-row gap-2">
      {TOOLS.map(({ label, icon, href }) => (
        <Card
          key={label}
          onPress={() => router.push(href)}
          className="flex-1 items-center gap-2 px-1 py-3"
        >
          <IconTile icon={icon} />
          <Text variant="label" className="text-center" capped>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}
