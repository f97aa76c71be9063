import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useSubmit } from '@/hooks/useSubmit';
import type { LabTest } from '@/lib/menu/lab-test';
import { testFormSchema, toTestForm } from '@/lib/menu/test-form';
import { saveTest } from '@/services/menu/save-test';

/** Edits a test or, with none, adds one. */
export function useTestForm(seen: LabTest | null, onSaved: () => void) {
  const session = useSession();
  const { toast } = useFeedback();
  const form = useForm({ resolver: zodResolver(testFormSchema), defaultValues: toTestForm(seen) });
  const saving = useSubmit(form, async test => {
    await saveTest(session, test, seen);
    toast({ title: 'Test saved', body: test.name });
    onSaved();
  });
  return { form, ...saving };
}
