import { TextField } from '@/components/form/TextField';
import { FormSheet } from '@/components/modals/FormSheet';
import { useSourceName } from '@/hooks/feed/useSourceActions';
import type { Source } from '@/lib/feed/source';

interface Props {
  /** The one to rename. Without it, a new one is made. */
  source?: Source;
  onSaved(id: string): unknown;
  onClose(): void;
}

export function NameSheet({ source, onSaved, onClose }: Props) {
  const form = useSourceName(source, onSaved);
  const words = source
    ? { title: 'Rename', verb: 'Save' }
    : {
        title: 'Connect a lab system',
        subtitle: 'It starts as a trial, which changes nothing.',
        verb: 'Make its key',
      };
  return (
    <FormSheet {...form} {...words} onClose={onClose}>
      <TextField
        name="name"
        label="Name"
        placeholder="Main laboratory"
        hint="Only staff see it."
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
