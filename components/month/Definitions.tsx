import { useState } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsStaff } from '@/hooks/people/usePeople';
import { definitionsFor } from '@/lib/month/definitions';

const TITLE = 'How these are counted';

export function Definitions() {
  const [open, setOpen] = useState(false);
  const definitions = definitionsFor(useIsStaff());
  return (
    <>
      <Button
        variant="quiet"
        icon="help-circle-outline"
        label={TITLE}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={TITLE} onClose={() => setOpen(false)}>
          {definitions.map(([term, meaning]) => (
            <View key={term} className="gap-0.5">
              <Text variant="strong">{term}</Text>
              <Text color="muted">{meaning}</Text>
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}
