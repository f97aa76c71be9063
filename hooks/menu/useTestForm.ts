import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useSubmit } from '@/hooks/useSubmit';
import { menuCalls } from '@/lib/contract/menu';
import { testFormSchema, toTestForm } from '@/lib/menu/test-form';
import type { LabTest } from '@/lib/schemas/lab-test';

/** Edits a test or, with none, adds one. */
export function useTestForm(seen: LabTest | null, onSaved: () => void) {
  const { call } = useSession();
  const { toast } = useFeedback();
  const form = useForm({ resolver: zodResolver(testFormSchema), defaultValues: toTestForm(seen) });
  const saving = useSubmit(form, async test => {
    await call(menuCalls.saveTest, { test, seen });
    toast({ title: 'Test saved', body: test.name });
    onSaved();
  });
  return { form, ...saving };
}
