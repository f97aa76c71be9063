import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Rows } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

interface Props {
  title: string;
  /** The same figures in words. `close` must be called before a row leads anywhere. */
  rows(close: () => void): ReactNode;
  children: ReactNode;
}

/** A chart, with its figures as a list one tap away. */
export function ChartCard({ title, rows, children }: Props) {
  const [listed, setListed] = useState(false);
  const close = () => setListed(false);
  return (
    <Card>
      <View className="-my-3 -mr-3.5 flex-row items-center gap-2">
        <Text variant="heading" role="heading" className="flex-1">
          {title}
        </Text>
        <Button
          small
          variant="quiet"
          label="List"
          spoken={`${title}, as a list`}
          onPress={() => setListed(true)}
        />
      </View>
      {children}
      {listed && (
        <Sheet title={title} onClose={close}>
          <Rows>{rows(close)}</Rows>
        </Sheet>
      )}
    </Card>
  );
}
