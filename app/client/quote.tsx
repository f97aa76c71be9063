import { router } from 'expo-router';
import { View } from 'react-native';

import { QuoteItems } from '@/components/quotes/QuoteItems';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useFeedback, type Question } from '@/contexts/FeedbackContext';
import { useQuoteInProgress } from '@/hooks/menu/useQuoteInProgress';
import { formatMoney } from '@/lib/money';
import { countOf } from '@/lib/text';

const CLEAR: Question = {
  title: 'Clear this quote?',
  message: 'All its tests will be removed.',
  verb: 'Clear',
  danger: true,
};

export default function Quote() {
  const { loaded, items, subtotal, withdrawn, remove, clear } = useQuoteInProgress();
  const { confirm } = useFeedback();
  const hasItems = items.length > 0;
  const askToClear = async () => (await confirm(CLEAR)) && clear();

  return (
    <Screen
      title="Quote"
      subtitle={countOf(items.length, 'test')}
      end={hasItems && <IconButton icon="trash-outline" label="Clear quote" onPress={askToClear} />}
      footer={
        <>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="heading">Subtotal</Text>
            <Text variant="title">{formatMoney(subtotal)}</Text>
          </View>
          <Button
            label="Add tests"
            icon="add"
            variant="secondary"
            onPress={() => router.dismissTo('/client/tests')}
          />
        </>
      }
    >
      {withdrawn.length > 0 && (
        <Callout tone="warning" title="No longer offered">
          {withdrawn.map(item => item.name).join('\n')}
        </Callout>
      )}
      {hasItems && <QuoteItems items={items} onRemove={remove} />}
      {loaded && !hasItems && (
        <EmptyState
          icon="receipt-outline"
          title="No tests in this quote"
          message="Tap + beside a test in the menu to add it."
        />
      )}
    </Screen>
  );
}
