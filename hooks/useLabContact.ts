import { usePorts } from '@/contexts/AppContext';
import { dialLink } from '@/lib/phone';

import { useOpenLink } from './useOpenLink';

/** The laboratory's details, with the phone's own dialler and mail app. */
export function useLabContact() {
  const { lab } = usePorts();
  const open = useOpenLink();
  return {
    ...lab,
    dial: () => open(dialLink(lab.phone)),
    write: () => open(`mailto:${lab.email}`),
  };
}
