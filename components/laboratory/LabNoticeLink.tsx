import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { FormSheet } from '@/components/modals/FormSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useLabNotice, useLabNoticeForm } from '@/hooks/laboratory/useLabNotice';
import { useNow } from '@/hooks/useNow';
import { MOST_NOTICE_DAYS, type LabNotice } from '@/lib/laboratory/notice';
import { formatDate, formatDay } from '@/lib/time';

function LastDayField() {
  const { field, fieldState } = useController({ name: 'endsAt' });
  const { value: endsAt, onChange } = field;
  const now = useNow();
  const daysAhead = differenceInCalendarDays(endsAt, now);
  const moveBy = (days: number) => onChange(addDays(endsAt, days).getTime());
  return (
    <Field label="Last day" hint="It goes at midnight." error={fieldState.error?.message}>
      <View className="flex-row items-center gap-3">
        <IconButton
          icon="chevron-back"
          label="A day earlier"
          disabled={daysAhead <= 0}
          onPress={() => moveBy(-1)}
        />
        <Text variant="heading" aria-live="polite" className="flex-1 text-center">
          {`${formatDay(endsAt, now)}, ${format(endsAt, 'EEEE')}`}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="A day later"
          disabled={daysAhead >= MOST_NOTICE_DAYS}
          onPress={() => moveBy(1)}
        />
      </View>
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
