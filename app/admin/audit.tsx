import { useState } from 'react';

import { AuditCard } from '@/components/admin/AuditCard';
import { FilterTabs } from '@/components/lists/FilterTabs';
import { PagedList } from '@/components/lists/PagedList';
import { Screen } from '@/components/ui/Screen';
import type { Option } from '@/components/ui/Segmented';
import { useAuditLog } from '@/hooks/people/useAuditLog';
import type { AuditEntry } from '@/lib/schemas/audit-entry';

type Subject = AuditEntry['subject'] | null;

const SUBJECTS: Option<Subject>[] = [
  { value: null, label: 'All' },
  { value: 'account', label: 'Accounts' },
  { value: 'user', label: 'Users' },
  { value: 'deletion', label: 'Deletions' },
  { value: 'menu', label: 'Menu' },
  { value: 'letterhead', label: 'Letterhead' },
];

export default function AuditLog() {
  const [subject, setSubject] = useState<Subject>(null);
  const list = useAuditLog(subject);
  return (
    <Screen
      fill
      title="Audit log"
      subtitle="Who changed what, newest first"
      tools={<FilterTabs options={SUBJECTS} value={subject} onChange={setSubject} />}
    >
      <PagedList
        key={subject}
        list={list}
        data={list.rows}
        tabIndex={0}
        renderItem={({ item }) => <AuditCard entry={item} />}
        empty={{
          icon: 'time-outline',
          title: 'Nothing recorded yet',
          message: 'Each change appears here, with who made it and when.',
        }}
      />
    </Screen>
  );
}
