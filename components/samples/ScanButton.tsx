import { useState } from 'react';

import { Sheet } from '@/components/modals/Sheet';
import { lightTap } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';

import { Viewfinder } from './Viewfinder';

/** Sits in a search bar, and fills it from a tube's label. */
export function ScanButton({ onCode }: { onCode(code: string): void }) {
  const [open, setOpen] = useState(false);
  const take = (code: string) => {
    lightTap();
    setOpen(false);
    onCode(code);
  };
  return (
    <>
      <IconButton
        icon="scan-outline"
        label="Scan a label"
        variant="bare"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title="Scan a label"
          subtitle="Hold the barcode inside the frame"
          onClose={() => setOpen(false)}
        >
          <Viewfinder onCode={take} />
        </Sheet>
      )}
    </>
  );
}
