import { router } from 'expo-router';

import { MenuTools } from '@/components/menu/MenuTools';
import { TestChoices } from '@/components/menu/TestChoices';
import { QuoteBar } from '@/components/quotes/QuoteBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/contexts/AppContext';
import { useMenuList } from '@/hooks/menu/useMenuList';
import { useQuoteInProgress } from '@/hooks/quotes/useQuoteInProgress';
import { useTestSelection } from '@/hooks/quotes/useTestSelection';
import { useAnnounce } from '@/hooks/useAnnounce';
import { countOf } from '@/lib/text';

export default function Tests() {
  const { clientAccountId } = useSession().user;
  const list = useMenuList();
  const [draft, keep] = useQuoteInProgress();
  const choosing = useTestSelection(draft.items, items => keep({ ...draft, items }));

  useAnnounce(`${countOf(draft.items.length, 'test')} in the quote`);

  function askTheLab() {
    const draft = encodeURIComponent(`Do you offer “${list.query}”? I cannot find it in the menu.`);
    router.push(`/thread/${clientAccountId}?draft=${draft}`);
  }

  return (
    <Screen
      tab
      fill
      title="Test menu"
      subtitle={list.summary}
      tools={<MenuTools list={list} />}
      footer={draft.items.length > 0 && <QuoteBar draft={draft} />}
    >
      <TestChoices
        list={list}
        purpose="quote"
        {...choosing}
        whenNoMatch={
          <Button
            label="Ask the lab"
            variant="secondary"
            icon="chatbubbles-outline"
            onPress={askTheLab}
          />
        }
      />
    </Screen>
  );
}
