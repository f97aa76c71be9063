import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { describeSettingChanges } from '@/lib/laboratory/describe';
import type { LabSettings } from '@/lib/laboratory/settings';
import { settingsFormSchema, toSettingsForm } from '@/lib/laboratory/settings-form';
import { saveLabSettings } from '@/services/laboratory/settings';

/** Edits the laboratory's settings. Until something is changed, the form follows what is stored. */
export function useSettingsForm(stored: LabSettings, onSaved: () => void) {
  const session = useSession();
  const { toast } = useFeedback();
  const [seen, setSeen] = useState(stored);
  const values = useMemo(() => toSettingsForm(seen), [seen]);
  const form = useForm({ resolver: zodResolver(settingsFormSchema), values });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  if (stored !== seen && !isDirty) setSeen(stored);

  const [timeZone, hours, closedDays, minutes] = useWatch({
    control,
    name: ['timeZone', 'hours', 'closedDays', 'ringAfterMinutes'],
  });
  const draft = { timeZone, hours, closedDays, ringAfterMinutes: Number(minutes) };
  const unsaved = isDirty && describeSettingChanges(stored, draft).length > 0;

  const leave = useLeaveGuard(unsaved);
  const saving = useSubmit(form, async settings => {
    await saveLabSettings(session, settings, seen);
    toast({ title: 'Saved', body: 'Promises already made stay as they are.' });
    leave(onSaved);
  });

  return {
    form,
    ...saving,
    draft,
    unsaved,
    /** What someone else has saved since this edit began. */
    missed: unsaved ? describeSettingChanges(seen, stored) : [],
    startAgain: () => setSeen(stored),
  };
}
