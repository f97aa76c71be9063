import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { TextField } from '@/components/form/TextField';
import { MAX_REASON, optionalText } from '@/lib/fields';
import { WHY_CORRECTED } from '@/lib/reports/publish';

export const useReasonForm = (needed: boolean, reason = '') =>
  useForm({
    defaultValues: { reason },
    resolver: zodResolver(
      z.object({ reason: optionalText(MAX_REASON).refine(it => it || !needed, WHY_CORRECTED) })
    ),
  });

export function ReasonField() {
  return (
    <TextField
      name="reason"
      label="What was corrected?"
      placeholder="The client reads this"
      returnKeyType="done"
    />
  );
}
