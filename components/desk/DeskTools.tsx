import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/modals/Sheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, Rows } from '@/components/ui/ListRow';

const TOOLS = {
  register: {
    title: 'Register a sample',
    detail: 'One tube, from its requisition',
    icon: 'create-outline',
    href: '/staff/register',
  },
  receive: {
    title: 'Receive a box',
    detail: 'Scan each tube as it comes out',
    icon: 'scan-outline',
    href: '/staff/receive',
  },
  manifest: {
    title: 'Add manifest',
    detail: 'Register a box from a CSV or XLSX file',
    icon: 'grid-outline',
    href: '/staff/manifest',
  },
  publish: {
    title: 'Publish many',
    detail: 'Each PDF finds its own sample',
    icon: 'documents-outline',
    href: '/staff/publish-many',
  },
} as const;

/** The plus button, and every way that work enters the Desk. */
export function DeskTools() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="add" label="New" variant="filled" onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="New" onClose={() => setOpen(false)}>
          <Rows>
            {Object.values(TOOLS).map(({ href, ...row }) => (
              <ListRow
                key={href}
                {...row}
                onPress={() => {
                  setOpen(false);
                  router.push(href);
                }}
              />
            ))}
          </Rows>
        </Sheet>
      )}
    </>
  );
}

/** The two that are used all day, one tap away above a list. */
export function QuickTools() {
  return (
    <View className="-mx-3 -mt-2 mb-0.5 flex-row flex-wrap justify-between">
      {[TOOLS.receive, TOOLS.publish].map(({ title, icon, href }) => (
        <Button
          key={href}
          small
          variant="quiet"
          label={title}
          icon={icon}
          onPress={() => router.push(href)}
        />
      ))}
    </View>
  );
}
