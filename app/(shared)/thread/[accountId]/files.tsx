import { FileCard } from '@/components/chat/FileCard';
import { PagedList } from '@/components/lists/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useThreadFiles, useThreadId } from '@/hooks/chat/useThreads';

export default function ThreadFiles() {
  const list = useThreadFiles(useThreadId());
  return (
    <Screen fill title="Files" subtitle="Photos and documents in this chat">
      <PagedList
        list={list}
        data={list.rows}
        renderItem={({ item }) => <FileCard message={item} />}
        empty={{
          icon: 'folder-open-outline',
          title: 'No files yet',
          message: 'Photos and documents sent in this chat are listed here.',
        }}
      />
    </Screen>
  );
}
