import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { CodeField } from '@/components/desk/CodeField';
import { TubeIcon } from '@/components/menu/TubeIcon';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { WithAside } from '@/components/ui/WithAside';
import { useLabelCheck } from '@/hooks/bookings/useLabelCheck';
import { useMenu } from '@/hooks/menu/useMenu';
import { useDebounced } from '@/hooks/useDebounced';
import { useLargeText } from '@/hooks/useLargeText';
import type { BookingDraft } from '@/lib/bookings/form';
import { formatPrice } from '@/lib/money';
import { collectionPlan } from '@/lib/quotes/collection';
import { quoteTotals } from '@/lib/quotes/totals';
import { sampleCodeSchema } from '@/lib/samples/sample';
import { dotted, withUnitsJoined } from '@/lib/text';

/** What the laboratory says of a tube besides its colour: "gel, 3 mL" of "Yellow top (gel), 3 mL". */
const tubeNotes = (cap: string, tube: string) =>
  tube.replace(new RegExp(`^${cap} top[, ]*(?:\\(([^()]*)\\))?`, 'i'), '$1');

function Tubes() {
  const { menu } = useMenu();
  const stacked = useLargeText();
  const tests = useWatch<BookingDraft, 'tests'>({ name: 'tests' });
  if (tests.length === 0) return null;
  const items = tests.map(({ code, name }) => ({
    testCode: code,
    name,
    mrp: menu.get(code)?.mrp ?? 0,
  }));
  const total = tests.every(({ code }) => menu.get(code)?.active) && (
    <Text variant="heading">
      <Text variant="caption">MRP </Text>
      {formatPrice(quoteTotals(items, 0).total)}
    </Text>
  );
  return (
    <>
      <WithAside aside={total} leastWidth={120}>
        <Text variant="heading" role="heading">
          What to collect
        </Text>
      </WithAside>
      <View className="flex-row flex-wrap gap-3">
        {collectionPlan(items, menu).map(({ sampleType, tube, cap, ...needs }) => (
          <View
            key={needs.tests}
            className={`grow flex-row items-start gap-3 ${stacked || needs.instructions ? 'w-full' : 'w-2/5'}`}
          >
            <TubeIcon cap={cap} />
            <View className="flex-1">
              <Text variant="strong">{cap ? `${cap} top` : (tube ?? sampleType)}</Text>
              <Text variant="caption">
                {dotted(
                  needs.instructions ?? (cap || tube ? sampleType : needs.tests),
                  cap && tube && withUnitsJoined(tubeNotes(cap, tube))
                )}
              </Text>
              {needs.preparations.map(line => (
                <Text key={line} variant="label" color="warning">
                  {line}
                </Text>
              ))}
            </View>
          </View>
        ))}
      </View>
    </>
  );
}

/** Says at once that a label is taken, while the tube is still in hand. */
function LabelWarning({ bookingId }: { bookingId?: string }) {
  const typed = useWatch<BookingDraft, 'code'>({ name: 'code' });
  const { errors, isSubmitting } = useFormState<BookingDraft>();
  const settled = useDebounced(typed);
  const code = settled === typed ? sampleCodeSchema.safeParse(typed).data : undefined;
  const { clashOf } = useLabelCheck(code ? [code] : []);
  // While it is being saved, the booking would clash with itself.
  const clash = code && !errors.code && !isSubmitting && clashOf(code, bookingId);
  if (!clash) return null;
  return (
    <Text variant="label" color="bad" role="alert" className="-mt-1.5">
      {clash}
    </Text>
  );
}

export function CollectCard({ bookingId }: { bookingId?: string }) {
  return (
    <Card>
      <Tubes />
      <CodeField label="Tube label" placeholder="Scan or type it" next={undefined} />
      <LabelWarning bookingId={bookingId} />
    </Card>
  );
}
