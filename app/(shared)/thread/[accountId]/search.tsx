import { FileRow } from '@/components/chat/FileRow';
import { MessageLink } from '@/components/chat/MessageLink';
import { GroupedList, RowsSkeleton } from '@/components/lists/GroupedList';
import { SearchBox } from '@/components/lists/SearchField';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useMessageSearch } from '@/hooks/chat/useMessageSearch';
import { useThreadFiles, useThreadId } from '@/hooks/chat/useThreads';
import { useSearchText } from '@/hooks/useSearchText';
import { keysFor } from '@/lib/chat/search';

function Files({ accountId }: { accountId: string }) {
  const list = useThreadFiles(accountId);
  const heading = (
    <Text variant="heading" role="heading" className="mb-3">
      Files in this chat
    </Text>
  );
  return (
    <GroupedList
      list={list}
      skeleton={<RowsSkeleton icons />}
      renderRow={message => <FileRow message={message} />}
      ListHeaderComponent={list.rows.length > 0 ? heading : null}
      empty={{
        icon: 'folder-open-outline',
        title: 'No files yet',
        message: 'Photos and documents sent in this chat are listed here.',
      }}
    />
  );
}

function Matches({ accountId, query }: { accountId: string; query: string }) {
  return (
    <GroupedList
      list={useMessageSearch(accountId, query)}
      renderRow={message => <MessageLink message={message} query={query} />}
      empty={{
        icon: 'search-outline',
        title: 'Nothing matches',
        message:
          'No message or file name has all of these words. Try fewer words, or just their first letters.',
      }}
    />
  );
}

export default function ThreadSearch() {
  const accountId = useThreadId();
  const [query, search] = useSearchText();
  return (
    <Screen
      fill
      title="Search and files"
      tools={<SearchBox label="Words, codes or file names" search={search} />}
    >
      {keysFor(query).length > 0 ? (
        <Matches accountId={accountId} query={query} />
      ) : (
        <Files accountId={accountId} />
      )}
    </Screen>
  );
}
