import { router } from 'expo-router';
import { useState } from 'react';

import { MenuList } from '@/components/menu/MenuList';
import { MenuTools } from '@/components/menu/MenuTools';
import { TestForm } from '@/components/menu/TestForm';
import { TestRow } from '@/components/menu/TestRow';
import { Button, ButtonRow } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useMenuExport } from '@/hooks/menu/useMenuExport';
import { useMenuList } from '@/hooks/menu/useMenuList';
import type { LabTest } from '@/lib/menu/lab-test';

export default function AdminMenu() {
  const list = useMenuList('all');
  const exporting = useMenuExport();
  const [form, setForm] = useState<{ seen: LabTest | null }>();
  return (
    <Screen
      fill
      title="Test menu"
      subtitle={list.summary}
      end={<IconButton icon="add" label="New test" onPress={() => setForm({ seen: null })} />}
      tools={<MenuTools list={list} />}
      footer={
        <ButtonRow>
          <Button
            label="Export"
            icon="download-outline"
            variant="secondary"
            className="grow"
            disabled={!exporting.possible}
            busy={exporting.busy}
            onPress={exporting.run}
          />
          <Button
            label="Import"
            icon="cloud-upload"
            className="grow"
            onPress={() => router.push('/admin/menu/import')}
          />
        </ButtonRow>
      }
    >
      <MenuList
        list={list}
        renderTest={listing => (
          <TestRow listing={listing} onPress={() => setForm({ seen: listing.test })} />
        )}
        whenEmpty="Import your price list, or add a test with the plus button."
      />
      {form && <TestForm {...form} onClose={() => setForm(undefined)} />}
    </Screen>
  );
}
