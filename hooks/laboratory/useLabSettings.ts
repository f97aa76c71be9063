import { useSession } from '@/contexts/AppContext';
import { useLiveRow } from '@/hooks/useLive';
import { DEFAULT_LAB_SETTINGS, type LabSettings } from '@/lib/laboratory/settings';
import { labSettingsOf } from '@/services/laboratory/settings';

/** There is no row until an admin first saves. */
export const useStoredLabSettings = () => useLiveRow(labSettingsOf(useSession()), 'laboratory');

/** Undefined until the phone has heard, since the default hours would promise reports at night. */
export function useKnownLabSettings(): LabSettings | undefined {
  const { row, loading, error } = useStoredLabSettings();
  return row ?? (loading || error ? undefined : DEFAULT_LAB_SETTINGS);
}

export const useLabSettings = (): LabSettings => useStoredLabSettings().row ?? DEFAULT_LAB_SETTINGS;
