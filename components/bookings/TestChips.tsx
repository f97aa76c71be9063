import { differenceBy } from 'es-toolkit/array/differenceBy';
import { xorBy } from 'es-toolkit/array/xorBy';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { INPUT_BOX } from '@/components/form/Input';
import { TestPicker } from '@/components/menu/TestPicker';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useLikelyTests } from '@/hooks/bookings/useSuggestions';
import type { BookedTest } from '@/lib/bookings/booking';
import { toBookedTest, type BookingDraft } from '@/lib/bookings/form';
import { codesOf } from '@/lib/samples/ordered-test';

const codeOf = (test: BookedTest) => test.code;

/** The chosen tests and the likely ones. A likely one keeps its place when it is tapped. */
export function TestChips({ lastTime }: { lastTime: string[] }) {
  const { field, fieldState } = useController<BookingDraft, 'tests'>({ name: 'tests' });
  const chosen = field.value;
  const codes = codesOf(chosen);
  const [atFirst] = useState(chosen);
  const likely = useLikelyTests(lastTime);
  // A quote or a redraw has said which tests it is for.
  const offered = atFirst.length > 0 ? atFirst : likely;
  const [picking, setPicking] = useState(false);
  const toggle = (test: BookedTest) => field.onChange(xorBy(chosen, [test], codeOf));
  const error = fieldState.error?.message;

  return (
    <Card className="gap-1.5 pb-3">
      <Pressable
        role="button"
        aria-label="Add a test"
        onPress={() => setPicking(true)}
        className={`${INPUT_BOX} py-2 active:opacity-60 ${error ? 'border-bad' : 'border-field'}`}
      >
        <Icon name="search" color="muted" />
        <Text color="muted">Add a test</Text>
      </Pressable>
      <View className="flex-row flex-wrap gap-x-1.5">
        {[...offered, ...differenceBy(chosen, offered, codeOf)].map(test => (
          <Pill
            key={test.code}
            role="checkbox"
            label={test.name}
            icon={codes.includes(test.code) ? 'checkmark' : 'add'}
            chosen={codes.includes(test.code)}
            onPress={() => toggle(test)}
          />
        ))}
      </View>
      {error ? (
        <Text variant="label" color="bad" role="alert">
          {error}
        </Text>
      ) : null}
      {picking && (
        <TestPicker
          chosen={codes}
          onToggle={test => toggle(toBookedTest(test))}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}
