import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '@/components/form/Field';
import { TestPicker } from '@/components/menu/TestPicker';
import { TubeIcon } from '@/components/menu/TubeIcon';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { shownCode } from '@/lib/menu/describe';
import { describeSpecimen, tubeOfTest } from '@/lib/menu/tube';
import { whyItStays } from '@/lib/samples/edit-details';
import { isFinished } from '@/lib/samples/moves';
import type { MenuFacts } from '@/lib/samples/ordered-test';
import type { Sample } from '@/lib/samples/sample';
import { dotted } from '@/lib/text';

interface Props {
  /** The tests that the form starts with, which the menu may have dropped since. */
  ordered?: MenuFacts[];
  correcting?: Sample;
}

function hintFor({ status }: Sample) {
  if (status === 'rejected') return 'The tests of a finished sample cannot be changed.';
  return status === 'report_ready'
    ? 'The report is out, so these stay. For a further one, use Add a test on the sample.'
    : 'This is for a test that was mistyped. If the order has changed, add or cancel tests on the sample, and the client is told.';
}

export function TestsField({ ordered = [], correcting }: Props) {
  const { field, fieldState } = useController<{ testCodes: string[] }, 'testCodes'>({
    name: 'testCodes',
  });
  const codes = field.value;
  const [picked, setPicked] = useState<MenuFacts[]>([]);
  const known = [...ordered, ...picked];
  const tests = codes.flatMap(code => known.find(test => test.code === code) ?? []);
  const [picking, setPicking] = useState(false);

  const closed = correcting && isFinished(correcting);

  function stays(code: string) {
    const test = correcting?.tests.find(it => it.code === code);
    return correcting && test && whyItStays(correcting, test);
  }

  function toggle(test: MenuFacts) {
    setPicked([...picked, test]);
    field.onChange(
      codes.includes(test.code) ? codes.filter(code => code !== test.code) : [...codes, test.code]
    );
  }

  return (
    <Card>
      <Field
        label="Tests"
        hint={correcting && hintFor(correcting)}
        error={fieldState.error?.message}
      >
        {tests.length > 0 && (
          <View className="py-2">
            <Rows>
              {tests.map(test => (
                <View key={test.code} className="flex-row items-center gap-3">
                  <TubeIcon cap={tubeOfTest(test).cap} />
                  <View className="flex-1">
                    <ListRow
                      title={test.name}
                      detail={dotted(shownCode(test), describeSpecimen(test), stays(test.code))}
                      end={
                        !closed &&
                        !stays(test.code) && (
                          <IconButton
                            icon="trash-outline"
                            label={`Remove ${test.name}`}
                            variant="bare"
                            onPress={() => toggle(test)}
                          />
                        )
                      }
                    />
                  </View>
                </View>
              ))}
            </Rows>
          </View>
        )}
        {!closed && (
          <Button
            label="Add tests"
            icon="add"
            variant="secondary"
            onPress={() => setPicking(true)}
          />
        )}
      </Field>
      {picking && <TestPicker chosen={codes} onToggle={toggle} onClose={() => setPicking(false)} />}
    </Card>
  );
}
