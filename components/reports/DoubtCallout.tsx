import { View } from 'react-native';

import { Callout } from '@/components/ui/Callout';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLargeText } from '@/hooks/useLargeText';
import {
  pagesInWords,
  type Compared,
  type Comparison,
  type Doubt,
} from '@/lib/reports/patient-check/doubt';

const ROW = 'flex-row flex-wrap items-center gap-x-2 px-3 py-1';
/** A long word breaks inside its column, where it would otherwise push the other one down. */
const CELL = 'min-w-0 flex-1';

function Mark({ registered, printed, differs }: Compared) {
  if (differs) return <Icon name="close-circle" color="bad" size={16} />;
  const agrees = registered !== null && printed !== null;
  return (
    <Icon name={agrees ? 'checkmark' : 'remove'} color={agrees ? 'good' : 'muted'} size={16} />
  );
}

interface Headings {
  registeredAs: string;
  /** For a comparison that has no pages. */
  printedIn?: string;
}

export function SideBySide({
  pages,
  details,
  registeredAs,
  printedIn = 'PDF',
}: Comparison & Headings) {
  const labelWidth = useLargeText() ? 'w-full' : 'w-10';
  const source = pages.length > 0 ? `PDF, ${pagesInWords(pages)}` : printedIn;
  return (
    <View className="overflow-hidden rounded-xl border border-hairline bg-surface">
      <View className={ROW}>
        <View className={labelWidth} />
        {[registeredAs, source].map(heading => (
          <Text key={heading} variant="label" color="muted" className={CELL} capped>
            {heading}
          </Text>
        ))}
        <View className="w-4" />
      </View>
      {details
        .filter(it => it.registered ?? it.printed)
        .map(detail => {
          const { label, differs } = detail;
          const [registered, printed] = [
            detail.registered ?? 'Not given',
            detail.printed ?? 'Not found',
          ];
          const variant = differs ? 'strong' : 'body';
          return (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}${differs ? ' differs' : ''}. ${registeredAs}: ${registered}. ${source}: ${printed}`}
              className={`${ROW} border-t border-hairline`}
            >
              <Text variant="caption" className={labelWidth} capped>
                {label}
              </Text>
              <Text
                variant={variant}
                color={detail.registered ? 'ink' : 'muted'}
                className={CELL}
                capped
              >
                {registered}
              </Text>
              <Text
                variant={variant}
                color={differs ? 'bad' : detail.printed ? 'ink' : 'muted'}
                className={CELL}
                capped
              >
                {printed}
              </Text>
              <Mark {...detail} />
            </View>
          );
        })}
    </View>
  );
}

/** What is registered beside what the PDF says, for each page that is in doubt. */
export function DoubtCallout({
  doubt,
  registeredAs = 'Registered',
}: {
  doubt: Doubt;
  registeredAs?: string;
}) {
  return (
    <Callout tone="bad" icon="help-circle" title="Is this the right patient?">
      <Text>{doubt.message}</Text>
      {doubt.comparisons.map(comparison => (
        <SideBySide key={comparison.pages.join()} {...comparison} registeredAs={registeredAs} />
      ))}
    </Callout>
  );
}
