import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TONE_BOX } from '@/components/ui/tones';
import { WithAside } from '@/components/ui/WithAside';
import { useName } from '@/hooks/people/usePeople';
import { useSameTube } from '@/hooks/samples/useLinkedSamples';
import { useNow } from '@/hooks/useNow';
import { describeRequest, type ClientRequest } from '@/lib/samples/client-request';
import { doneBy } from '@/lib/samples/describe';
import type { Sample } from '@/lib/samples/sample';
import { tubeWarning } from '@/lib/samples/tubes';
import { dotted } from '@/lib/text';
import { formatAgo } from '@/lib/time';

interface Props {
  sample: Sample;
  request: ClientRequest;
  /** One action, beside the words. */
  aside?: ReactNode;
  children?: ReactNode;
}

const UNMET = { declined: 'Declined', lapsed: 'No longer possible' };

/** A request that is open or was not met, as both sides read it. */
export function RequestNote({ sample, request, aside, children }: Props) {
  const { kind, tests, state, reason, note, askedBy, askedAt } = request;
  const asked = dotted(doneBy('Asked', useName(askedBy)), formatAgo(askedAt, useNow()));
  const ordered = [sample, ...useSameTube(sample)].flatMap(it => it.tests);
  const open = state === 'open';
  const warnings =
    open && kind === 'add' ? tests.flatMap(it => tubeWarning(it, ordered) ?? []) : [];
  return (
    <View
      testID="request"
      className={`mb-2 gap-2 rounded-xl border px-3 py-2 ${TONE_BOX[open ? 'info' : 'neutral']}`}
    >
      <WithAside aside={aside}>
        <Text variant="strong">{describeRequest(request)}</Text>
        <Text variant="label" color={open ? 'info' : 'warning'}>
          {open ? 'Waiting for an answer' : `${UNMET[state]}: ${reason}`}
        </Text>
        <Text variant="caption" color="neutral">
          {asked}
        </Text>
        {open && note ? <Text className="my-1">“{note}”</Text> : null}
        {[...new Set(warnings)].map(warning => (
          <Text key={warning} variant="label" color="warning">
            {warning}
          </Text>
        ))}
      </WithAside>
      {children}
    </View>
  );
}
