import { router } from 'expo-router';

import { MenuList } from '@/components/menu/MenuList';
import { MenuTools } from '@/components/menu/MenuTools';
import { TestCard } from '@/components/menu/TestCard';
import { Button, ButtonRow } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useMenuExport } from '@/hooks/menu/useMenuExport';
import { useMenuList } from '@/hooks/menu/useMenuList';
import type { Listing } from '@/lib/menu/lines';

function renderTest(listing: Listing) {
  const params = { code: listing.test.code };
  const edit = () => router.push({ pathname: '/admin/menu/edit', params });
  return <TestCard listing={listing} onPress={edit} />;
}

export default function AdminMenu() {
  const list = useMenuList('all');
  const exporting = useMenuExport();
  return (
    <Screen
      fill
      title="Test menu"
      subtitle={list.summary}
      end={
        <IconButton
          icon="add"
          label="New test"
          variant="filled"
          onPress={() => router.push('/admin/menu/new')}
        />
      }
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
        renderTest={renderTest}
        whenEmpty="Import your price list, or add a test with +."
      />
    </Screen>
  );
}
