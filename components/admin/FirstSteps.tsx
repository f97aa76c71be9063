import { router, type Href } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useMenu } from '@/hooks/menu/useMenu';
import { useAccountSearch } from '@/hooks/people/usePeople';
import { useActiveLetterhead } from '@/hooks/reports/useLetterhead';

interface FirstStep {
  icon: IconName;
  title: string;
  detail: string;
  link: Href;
  done: boolean;
}

/** Leads a new laboratory's admin through what must exist before the first sample. */
export function FirstSteps() {
  const letterhead = useActiveLetterhead();
  const { menu, loading } = useMenu();
  const accounts = useAccountSearch('');
  const steps: FirstStep[] = [
    {
      icon: 'document-text-outline',
      title: 'Upload your letterhead',
      detail: 'It is stamped on each report from then on',
      link: '/admin/letterhead',
      done: Boolean(letterhead.data),
    },
    {
      icon: 'list-outline',
      title: 'Import your test menu',
      detail: 'From the price list that you already have',
      link: menu.size > 0 ? '/admin/menu' : '/admin/menu/import',
      done: menu.size > 0,
    },
    {
      icon: 'business-outline',
      title: 'Issue your first account',
      detail: 'Its users set their own passwords',
      link: '/staff/accounts',
      done: accounts.rows.length > 0,
    },
  ];
  const known = letterhead.isSuccess && !loading && (accounts.complete || accounts.rows.length > 0);
  const finished = steps.filter(step => step.done).length;
  if (!known || finished === steps.length) return null;

  return (
    <Card title="Set up your laboratory">
      <View className="gap-1.5 pb-1">
        <Text variant="caption">{`${finished} of ${steps.length} done`}</Text>
        <ProgressBar fraction={finished / steps.length} label="Setting up" />
      </View>
      <Rows>
        {steps.map(({ icon, title, detail, link, done }) => (
          <ListRow
            key={title}
            icon={done ? 'checkmark' : icon}
            tone={done ? 'good' : 'info'}
            title={title}
            detail={done ? 'Done' : detail}
            onPress={() => router.navigate(link)}
          />
        ))}
      </Rows>
    </Card>
  );
}
