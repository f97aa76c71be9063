import { format } from 'date-fns/format';

import { useSession } from '@/contexts/AppContext';
import { useFeedback } from '@/contexts/FeedbackContext';
import { useAction } from '@/hooks/useAction';
import { serverNow } from '@/lib/clock';
import { MIME } from '@/lib/media/file-types';
import { writeMenuFile } from '@/lib/menu/file';
import { sortAndGroup } from '@/lib/menu/menu';

import { useMenu } from './useMenu';

export function useMenuExport() {
  const { user, ports } = useSession();
  const { toast } = useFeedback();
  const { menu, updating } = useMenu();
  const action = useAction(async () => {
    const { files, sharing } = ports.device;
    const bytes = writeMenuFile(sortAndGroup(menu, 'all').all);
    const uri = await files.write(`${user.id}/cache/menu.csv`, bytes);
    const name = `Test menu ${format(serverNow(), 'yyyy-MM-dd')}.csv`;
    const place = await sharing.save([{ uri, name, mime: MIME.csv }]);
    if (place) toast({ title: `Saved to ${place}`, body: name });
  });
  return { ...action, possible: menu.size > 0 && !updating };
}
