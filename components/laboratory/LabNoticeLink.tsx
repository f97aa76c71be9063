import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { Calendar } from '@/components/form/Calendar';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { FormSheet } from '@/components/modals/FormSheet';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useLabNotice, useLabNoticeForm } from '@/hooks/laboratory/useLabNotice';
import { useNow } from '@/hooks/useNow';
import type { LabNotice } from '@/lib/laboratory/notice';
import { formatDate } from '@/lib/time';

function LastDayField() {
  const { field, fieldState } = useController({ name: 'endsAt' });
  const { value: endsAt, onChange } = field;
  return (
    <Field label="Show it until the end of" error={fieldState.error?.message}>
      <Calendar
        ahead
        first={startOfDay(endsAt).getTime()}
        onPick={day => onChange(endOfDay(day).getTime())}
      />
    </Field>
  );
}

function NoticeSheet({ notice, onClose }: { notice: LabNotice | null; onClose(): void }) {
  const { takeDown, ...saving } = useLabNoticeForm(notice, onClose);
  return (
    <FormSheet
      {...saving}
      title="Notice to clients"
      subtitle="Every client sees it above their samples"
      verb={notice ? 'Replace the notice' : 'Post to all clients'}
      onClose={onClose}
    >
      <TextField name="text" label="Notice" hint="Name no patient." multiline />
      <LastDayField />
      {notice && (
        <Button
          label="Take it down now"
          variant="caution"
          busy={takeDown.busy}
          onPress={takeDown.run}
        />
      )}
    </FormSheet>
  );
}

/** The admin's row for the notice, which opens its form. */
export function LabNoticeLink() {
  const { notice, loading } = useLabNotice();
  const [open, setOpen] = useState(false);
  const now = useNow();
  return (
    <>
      <ListRow
        icon="megaphone-outline"
        title="Notice to clients"
        detail={
          notice ? `Showing until ${formatDate(notice.endsAt, now)}` : 'A holiday, an analyser down'
        }
        disabled={loading}
        onPress={() => setOpen(true)}
      />
      {open && <NoticeSheet notice={notice} onClose={() => setOpen(false)} />}
    </>
  );
}
