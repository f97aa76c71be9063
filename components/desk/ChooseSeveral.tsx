import { useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useSampleSelection } from '@/hooks/samples/useChosenSamples';
import { useOffline } from '@/hooks/useOffline';
import { isFinished } from '@/lib/samples/moves';

import { ProblemButtons } from './ProblemButtons';

/** The Desk's way to hold or reject many samples: its button, and what the screen becomes. */
export function useChooseSeveral() {
  const [active, setActive] = useState(false);
  const selection = useSampleSelection(sample => !isFinished(sample));
  const offline = useOffline();
  const { chosen } = selection;
  const stop = () => {
    selection.clear();
    setActive(false);
  };
  return {
    active,
    selection,
    button: (
      <IconButton
        icon="checkbox-outline"
        label="Choose several"
        disabled={offline}
        onPress={() => setActive(true)}
      />
    ),
    screen: {
      title: 'Hold or reject',
      subtitle: chosen.length > 0 ? `${chosen.length} chosen` : 'Choose the samples',
      end: <IconButton icon="close" label="Stop choosing" onPress={stop} />,
      footer: <ProblemButtons samples={chosen} onMoved={stop} />,
    },
  };
}
