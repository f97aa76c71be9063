import { Text } from '@/components/ui/Text';
import { describeTiming, shownCode } from '@/lib/menu/describe';
import type { LabTest } from '@/lib/menu/lab-test';
import { describeSpecimen } from '@/lib/menu/tube';

import { Highlighted } from './Highlighted';

/** The two lines under a test's name, in the menu and in a quote. */
export function TestFacts({ test, codeMatched }: { test: LabTest; codeMatched?: boolean }) {
  const code = shownCode(test);
  const timing = describeTiming(test) ?? 'Turnaround unknown';
  return (
    <>
      <Text variant="caption">{describeSpecimen(test)}</Text>
      <Text variant="caption">
        {code ? (
          <Text variant="label" color="action">
            <Highlighted text={code} ranges={codeMatched ? [[0, code.length]] : []} />
          </Text>
        ) : null}
        {code ? ` · ${timing}` : timing}
      </Text>
    </>
  );
}
