import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { TextField } from '@/components/form/TextField';
import { TestPicker } from '@/components/menu/TestPicker';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFeedback, type Question } from '@/contexts/FeedbackContext';
import { useMenu } from '@/hooks/menu/useMenu';
import { useOwnAccount } from '@/hooks/people/usePeople';
import { useQuoteForm, type QuoteSource } from '@/hooks/quotes/useQuoteForm';
import { useReadyWords } from '@/hooks/quotes/useReadyWords';
import { UPDATING_PRICES } from '@/lib/menu/describe';
import { describeCap, EMPTY_DRAFT } from '@/lib/quotes/draft';
import { describeTotals } from '@/lib/quotes/totals';
import { countOf, dotted } from '@/lib/text';

import { CollectionPlan } from './CollectionPlan';
import { QuoteItems } from './QuoteItems';
import { QuoteTotals } from './QuoteTotals';

const CLEAR: Question = {
  title: 'Clear this quote?',
  message: 'Its recipient, tests and discount will be removed.',
  verb: 'Clear',
  danger: true,
};

interface Props extends QuoteSource {
  title: string;
  notice?: ReactNode;
}

export function QuoteBuilder({ title, notice, ...source }: Props) {
  const cap = useOwnAccount()?.maxDiscountPct ?? 0;
  const { form, items, discountPct, choosing, remove, save, share } = useQuoteForm(source, cap);
  const { updating } = useMenu();
  const ready = useReadyWords(items);
  const { confirm } = useFeedback();
  const [picking, setPicking] = useState(false);
  const pick = () => setPicking(true);
  const askToClear = async () => (await confirm(CLEAR)) && form.reset(EMPTY_DRAFT);
  const empty = items.length === 0;
  const total = discountPct !== null && describeTotals(items, discountPct).total;
  // In a saved quote, a test keeps the price at which it was picked.
  const holdPicking = updating && source.saved !== undefined;

  return (
    <Screen
      title={title}
      subtitle={
        updating ? UPDATING_PRICES : empty ? null : dotted(countOf(items.length, 'test'), total)
      }
      end={
        !empty && <IconButton icon="add" label="Add tests" disabled={holdPicking} onPress={pick} />
      }
      footer={
        empty ? (
          <Button label="Add tests" icon="add" disabled={holdPicking} onPress={pick} />
        ) : (
          <ButtonRow>
            <Button
              label="Save"
              icon="bookmark-outline"
              variant="secondary"
              className="grow"
              busy={save.busy}
              disabled={updating || share.busy}
              onPress={save.submit}
            />
            <Button
              label="Share"
              icon="share-social"
              className="grow"
              busy={share.busy}
              disabled={updating || save.busy}
              onPress={share.submit}
            />
          </ButtonRow>
        )
      }
    >
      <FormProvider {...form}>
        {notice}
        <Card>
          <TextField
            name="recipientName"
            label="Recipient (optional)"
            placeholder="Patient or doctor"
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
        </Card>
        {empty ? (
          <Card title="No tests in this quote" className="gap-1">
            <Text color="muted">Add them below, or tap + beside a test in the menu.</Text>
          </Card>
        ) : (
          <QuoteItems items={items} onRemove={remove} />
        )}
        <Card>
          <TextField
            name="discountPct"
            label="Discount"
            hint={cap > 0 ? `Up to ${cap}% for this account` : describeCap(cap)}
            placeholder="0"
            inputMode="decimal"
            autoComplete="off"
            returnKeyType="done"
            end={
              <Text color="muted" className="pr-3">
                %
              </Text>
            }
          />
        </Card>
      </FormProvider>
      {!empty && (
        <>
          <QuoteTotals items={items} discountPct={discountPct} />
          <Card title="When it would be ready" className="gap-1">
            <Text>{ready}</Text>
          </Card>
          <CollectionPlan items={items} />
          {source.keep && <Button label="Clear quote" variant="quiet" onPress={askToClear} />}
        </>
      )}
      {picking && <TestPicker purpose="quote" {...choosing} onClose={() => setPicking(false)} />}
    </Screen>
  );
}
