import type { ReactNode } from 'react';

import { Button, ButtonRow } from '@/components/ui/Button';
import { lightTap } from '@/components/ui/haptics';
import { SecondTapGuard } from '@/components/ui/SecondTapGuard';
import { Text } from '@/components/ui/Text';
import { useIsStaff } from '@/hooks/people/usePeople';
import { useChatApps, useHandover, type Way } from '@/hooks/reports/useHandover';
import { useInView } from '@/hooks/useInView';
import { useNarrow } from '@/hooks/useNarrow';
import { useOffline } from '@/hooks/useOffline';
import { whatIsChecked } from '@/lib/reports/handed-report';
import type { ReportPart } from '@/lib/samples/report-part';
import type { Sample } from '@/lib/samples/sample';

interface Props {
  sample: Sample;
  /** The parts that go, and the one of them that is open. */
  parts: ReportPart[];
  onScreen: ReportPart;
  /** The report is on screen, so the user can see what would go. */
  shown: boolean;
  /** A button to set beside Send to patient. */
  children?: ReactNode;
}

/** The ways in which one report reaches its patient. */
export function HandoverButtons({ sample, parts, onScreen, shown, children }: Props) {
  const handover = useHandover(sample, parts, onScreen);
  const chatApps = useChatApps();
  const isStaff = useIsStaff();
  const blocked = useOffline() || !shown;
  const roomy = !useNarrow();
  const oneAtATime =
    sample.patientMobile && chatApps.length > 0 ? 'WhatsApp and Print take' : 'Print takes';

  const buttonFor = (way: Way) => ({
    variant: 'secondary' as const,
    className: 'grow',
    capped: true,
    disabled: blocked && way !== 'by_hand',
    busy: handover.busy && handover.input === way,
    onPress() {
      lightTap();
      handover.run(way);
    },
  });

  return (
    // A tap that was meant for the other app, or for the number before it changed, must not send.
    <SecondTapGuard
      key={String(useInView())}
      live
      arrangement={`${whatIsChecked(sample)} ${parts.length}`}
      className="gap-2"
    >
      {parts.length > 1 && (
        <Text capped variant="caption">
          {`${parts.length} PDFs go together. ${oneAtATime} only the one on screen.`}
        </Text>
      )}
      <ButtonRow>
        {sample.patientMobile &&
          chatApps.map(app => (
            <Button
              key={app}
              label={chatApps.length > 1 ? app : 'WhatsApp'}
              icon={roomy ? 'logo-whatsapp' : undefined}
              {...buttonFor(app)}
            />
          ))}
        <Button label="Print" {...buttonFor('print')} />
        {!isStaff && (
          <Button
            label={roomy ? 'Given by hand' : 'By hand'}
            spoken="Given by hand"
            {...buttonFor('by_hand')}
          />
        )}
      </ButtonRow>
      <ButtonRow>
        {children}
        <Button
          {...buttonFor('share')}
          label="Send to patient"
          icon="paper-plane"
          variant="primary"
          className="grow-[3]"
        />
      </ButtonRow>
    </SecondTapGuard>
  );
}
