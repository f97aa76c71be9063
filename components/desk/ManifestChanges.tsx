import { SwitchRow } from '@/components/form/SwitchRow';
import { Outcome } from '@/components/tables/Outcome';
import { Choices, Question } from '@/components/tables/Question';
import { Rows } from '@/components/ui/ListRow';
import type { KnownSample } from '@/lib/desk/manifest';
import { countOf, dotted } from '@/lib/text';

import { KnownSampleRow } from './ManifestRows';

interface Props {
  changed: KnownSample[];
  decisionOn(known: KnownSample): boolean | undefined;
  accept(accepted: KnownSample[]): void;
}

const SHOWN = 3;
const OPTIONS = [
  { value: true, label: 'Apply the changes' },
  { value: false, label: 'Keep as registered' },
];

/** Where the file differs from samples that are still open, with the offer to apply it. */
export function ManifestChanges({ changed, decisionOn, accept }: Props) {
  const decisions = changed.map(decisionOn);
  const title = `The file changes ${countOf(changed.length, 'registered sample')}`;
  return (
    <Question title={title} answered={!decisions.includes(undefined)}>
      <Rows>
        {changed.slice(0, SHOWN).map(known => (
          <KnownSampleRow key={known.row} {...known} />
        ))}
        {changed.length > 1 && (
          <Outcome
            icon="list-outline"
            tone="info"
            title="Choose one by one"
            detail={`${decisions.filter(Boolean).length} of ${changed.length} to apply`}
            items={changed}
            renderItem={known => (
              <SwitchRow
                label={dotted(known.sample.patientName, known.sample.code)}
                detail={[...known.changes, ...known.kept].join('\n')}
                on={decisionOn(known) === true}
                onChange={on => accept(changed.filter(it => (it === known ? on : decisionOn(it))))}
              />
            )}
          />
        )}
      </Rows>
      <Choices
        label={title}
        options={OPTIONS}
        isChosen={value => decisions.every(it => it === value)}
        onChoose={value => accept(value ? changed : [])}
      />
    </Question>
  );
}
