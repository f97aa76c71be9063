import { useSession } from '@/contexts/AppContext';
import { useLiveRow } from '@/hooks/useLive';
import { DEFAULT_LAB_SETTINGS, type LabSettings } from '@/lib/laboratory/settings';
import { labSettingsOf } from '@/services/laboratory/settings';

/** There is no row until an admin first saves. */
export const useStoredLabSettings = () => useLiveRow(labSettingsOf(useSession()), 'laboratory');

export const useLabSettings = (): LabSettings => useStoredLabSettings().row ?? DEFAULT_LAB_SETTINGS;
