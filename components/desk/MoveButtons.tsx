import { router, type Href } from 'expo-router';

import { Button, type ButtonProps } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { useMoveSamples } from '@/hooks/desk/useSampleActions';
import { useAction } from '@/hooks/useAction';
import { useOffline } from '@/hooks/useOffline';
import { nextStep, partToCorrect, type NextStep } from '@/lib/desk/next-step';
import { MOVES } from '@/lib/samples/moves';
import type { Sample } from '@/lib/samples/sample';

import { ProblemButtons } from './ProblemButtons';

const STEPS: Record<NextStep, { label: string; short: string; icon: IconName }> = {
  receive: { label: MOVES.receive.verb, short: 'Receive', icon: 'flask' },
  release: { label: MOVES.release.verb, short: 'Release', icon: 'play' },
  publish: { label: MOVES.publish.verb, short: 'Publish', icon: 'cloud-upload' },
  correct: { label: 'Publish corrected report', short: 'Correct', icon: 'cloud-upload' },
  view: { label: 'View report', short: 'View', icon: 'document-text-outline' },
  redraw: { label: 'Register replacement', short: 'Redraw', icon: 'repeat' },
};

function screenFor(sample: Sample, step: NextStep): Href {
  const { id } = sample;
  if (step === 'view') return `/report/${id}`;
  if (step === 'redraw') return `/staff/replace/${id}`;
  if (step === 'correct') return `/staff/publish/${id}?correct=${partToCorrect(sample)?.version}`;
  return `/staff/publish/${id}`;
}

interface QuickProps extends Omit<ButtonProps, 'onPress'> {
  sample: Sample;
  move: 'receive' | 'release';
}

function QuickMove({ sample, move, ...look }: QuickProps) {
  const { run, busy } = useAction(useMoveSamples([sample]));
  return <Button {...look} disabled={useOffline()} busy={busy} onPress={() => run({ move })} />;
}

/** What usually happens to a sample next: a screen's filled button, or a row's small one. */
export function NextStepButton({ sample, inRow }: { sample: Sample; inRow?: boolean }) {
  const step = nextStep(sample);
  if (!step) return null;
  const { short, ...full } = STEPS[step];
  const look = inRow
    ? ({
        small: true,
        variant: 'secondary',
        label: short,
        spoken: `${short} ${sample.code}`,
      } as const)
    : full;
  return step === 'receive' || step === 'release' ? (
    <QuickMove key={sample.id + step} sample={sample} move={step} {...look} />
  ) : (
    <Button {...look} onPress={() => router.push(screenFor(sample, step))} />
  );
}

/** The moves that are legal for a sample now, the usual one first. */
export function MoveButtons({ sample }: { sample: Sample }) {
  return (
    <>
      <NextStepButton sample={sample} />
      <ProblemButtons samples={[sample]} />
    </>
  );
}
