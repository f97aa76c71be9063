import type { FieldError, FieldErrors, FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { useFeedback } from '@/contexts/FeedbackContext';
import { AppError } from '@/lib/errors';

import { useAction } from './useAction';
import { useShowError } from './useShowError';

/** Submits a valid form. A refusal that names one of its fields is shown beside that field. */
export function useSubmit<Fields extends FieldValues, Parsed>(
  form: UseFormReturn<Fields, unknown, Parsed>,
  save: (values: Parsed, requestId: string) => Promise<unknown>
) {
  const showError = useShowError();
  const { toast, dismiss, layers } = useFeedback();
  const { run, busy } = useAction(save, error => {
    if (!error.field || !(error.field in form.getValues())) return showError(error);
    form.setError(error.field as Path<Fields>, { message: error.message }, { shouldFocus: true });
  });
  // A control that takes no focus, such as a picker, can be scrolled out of sight with its error.
  const pointOut = (errors: FieldErrors<Fields>) => {
    const wrong = Object.values(errors) as FieldError[];
    if (wrong.some(({ ref }) => ref?.focus)) return;
    const { message } = new AppError('invalid', wrong.length === 1 ? wrong[0]?.message : undefined);
    // On a screen it takes the strip above the button, since a toast would cover the first field.
    toast({ title: message, tone: 'bad', news: layers.get().length === 1 });
    const { unsubscribe } = form.watch(() => {
      unsubscribe();
      dismiss(message);
    });
  };
  return { submit: () => form.handleSubmit(values => run(values), pointOut)(), busy };
}
