import { usePorts } from '@/contexts/AppContext';

import { useOpenLink } from './useOpenLink';

/** The laboratory's details, with the phone's own dialler and mail app. */
export function useLabContact() {
  const { lab } = usePorts();
  const open = useOpenLink();
  return {
    ...lab,
    dial: () => open(`tel:${lab.phone.replace(/[^+\d]/g, '')}`),
    write: () => open(`mailto:${lab.email}`),
  };
}
