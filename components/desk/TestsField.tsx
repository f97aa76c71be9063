import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '@/components/form/Field';
import { TestPicker } from '@/components/menu/TestPicker';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, Rows } from '@/components/ui/ListRow';
import type { MenuFacts } from '@/lib/samples/ordered-test';
import { dotted } from '@/lib/text';

/** `ordered` are the tests that the form starts with, which the menu may have dropped since. */
export function TestsField({ ordered = [] }: { ordered?: MenuFacts[] }) {
  const { field, fieldState } = useController<{ testCodes: string[] }, 'testCodes'>({
    name: 'testCodes',
  });
  const codes = field.value;
  const [known, setKnown] = useState(ordered);
  const tests = codes.flatMap(code => known.find(test => test.code === code) ?? []);
  const [picking, setPicking] = useState(false);

  function toggle(test: MenuFacts) {
    setKnown([...known, test]);
    field.onChange(
      codes.includes(test.code) ? codes.filter(code => code !== test.code) : [...codes, test.code]
    );
  }

  return (
    <Card>
      <Field label="Tests" error={fieldState.error?.message}>
        {tests.length > 0 && (
          <View className="py-2">
            <Rows>
              {tests.map(test => (
                <ListRow
                  key={test.code}
                  title={test.name}
                  detail={dotted(test.code, test.sampleType)}
                  end={
                    <IconButton
                      icon="trash-outline"
                      label={`Remove ${test.name}`}
                      variant="bare"
                      onPress={() => toggle(test)}
                    />
                  }
                />
              ))}
            </Rows>
          </View>
        )}
        <Button label="Add tests" icon="add" variant="secondary" onPress={() => setPicking(true)} />
      </Field>
      {picking && <TestPicker chosen={codes} onToggle={toggle} onClose={() => setPicking(false)} />}
    </Card>
  );
}
