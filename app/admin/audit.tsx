import { useState } from 'react';

import { FilterTabs } from '@/components/lists/FilterTabs';
import { GroupedList } from '@/components/lists/GroupedList';
import { AuditRow } from '@/components/people/AuditRow';
import { AuditSheet } from '@/components/people/AuditSheet';
import { Screen } from '@/components/ui/Screen';
import type { Option } from '@/components/ui/Segmented';
import { useAuditLog } from '@/hooks/people/useAuditLog';
import type { AuditEntry } from '@/lib/people/audit-entry';

type Subject = AuditEntry['subject'] | null;

const SUBJECTS: Option<Subject>[] = [
  { value: null, label: 'All' },
  { value: 'account', label: 'Accounts' },
  { value: 'user', label: 'Users' },
  { value: 'deletion', label: 'Deletions' },
  { value: 'notice', label: 'Notices' },
  { value: 'menu', label: 'Menu' },
  { value: 'laboratory', label: 'Hours' },
  { value: 'feed', label: 'Lab system' },
  { value: 'letterhead', label: 'Letterhead' },
];

export default function AuditLog() {
  const [subject, setSubject] = useState<Subject>(null);
  const [opened, setOpened] = useState<AuditEntry | null>(null);
  const list = useAuditLog(subject);
  return (
    <Screen
      fill
      title="Audit log"
      subtitle="Who changed what, newest first"
      tools={<FilterTabs options={SUBJECTS} value={subject} onChange={setSubject} />}
    >
      <GroupedList
        key={subject}
        list={list}
        renderRow={entry => <AuditRow entry={entry} onPress={() => setOpened(entry)} />}
        tabIndex={0}
        empty={{
          icon: 'time-outline',
          title: 'Nothing recorded yet',
          message: 'Each change appears here, with who made it and when.',
        }}
      />
      {opened && <AuditSheet entry={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
