import { useState } from 'react';

import { Sheet } from '@/components/modals/Sheet';
import type { IconName } from '@/components/ui/Icon';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/States';
import type { DraftControl } from '@/hooks/chat/useDraft';
import { usePickedFiles, type FileSource } from '@/hooks/chat/usePickedFiles';
import type { SampleMention } from '@/lib/chat/message';
import { MAX_DOCUMENT_BYTES, MAX_ORIGINAL_BYTES } from '@/lib/media/file-types';
import { countOf, formatBytes } from '@/lib/text';

import { DraftField } from './DraftField';
import { FilePreview } from './FilePreview';
import { SamplePicker } from './SamplePicker';

export type AttachMenu = 'photo' | 'all';

interface Choice {
  source: FileSource | 'sample';
  icon: IconName;
  title: string;
  detail: string;
}

const PHOTOS: Choice[] = [
  {
    source: 'camera',
    icon: 'camera-outline',
    title: 'Take a photo',
    detail: 'A requisition, a label or a tube',
  },
  {
    source: 'photos',
    icon: 'images-outline',
    title: 'Choose photos',
    detail: `Several at once, up to ${formatBytes(MAX_ORIGINAL_BYTES)} each`,
  },
];

const MENUS: Record<AttachMenu, Choice[]> = {
  photo: PHOTOS,
  all: [
    ...PHOTOS,
    {
      source: 'documents',
      icon: 'document-text-outline',
      title: 'Document',
      detail: `PDF, Word, Excel or CSV, up to ${formatBytes(MAX_DOCUMENT_BYTES)}`,
    },
    {
      source: 'sample',
      icon: 'flask-outline',
      title: 'Sample',
      detail: 'Shows its patient and live status',
    },
  ],
};

interface Props {
  menu: AttachMenu;
  draft: DraftControl;
  onClose(): void;
}

/** One sheet from the choice to the preview: iOS cannot open a sheet while another is closing. */
export function AttachSheet({ menu, draft, onClose }: Props) {
  const { files, pick, remove } = usePickedFiles();
  const [findingSample, setFindingSample] = useState(false);
  const [sending, setSending] = useState(false);

  function attachSample(sample: SampleMention) {
    draft.change(sample);
    onClose();
  }

  /** The caption goes with the first and the sample with each. If the phone fills up, the rest stay. */
  async function sendFiles() {
    setSending(true);
    try {
      for (const file of files) {
        const written = file === files[0] ? {} : { text: '' };
        await draft.send(file, file !== files.at(-1), { written });
        remove(file);
      }
    } finally {
      setSending(false);
    }
    onClose();
  }

  if (findingSample) {
    return (
      <Sheet fill title="Attach a sample" onClose={onClose}>
        <SamplePicker onPick={attachSample} />
      </Sheet>
    );
  }
  if (files.length > 0) {
    const kind = files.every(file => file.thumbnail) ? 'photo' : 'file';
    const title = `Send ${countOf(files.length, kind)}`;
    return (
      <Sheet
        title={title}
        subtitle="Check that this is the right patient"
        onClose={onClose}
        footer={<DraftField draft={draft} label="Caption" sendLabel={title} onSend={sendFiles} />}
      >
        {files.map(file => (
          <FilePreview
            key={file.uri}
            file={file}
            alone={files.length === 1}
            sending={sending}
            onRemove={() => remove(file)}
          />
        ))}
      </Sheet>
    );
  }
  return (
    <Sheet title="Attach" onClose={onClose}>
      {pick.busy ? (
        <Skeleton cards={1} />
      ) : (
        <Rows>
          {MENUS[menu].map(({ source, ...row }) => (
            <ListRow
              key={source}
              {...row}
              onPress={() => (source === 'sample' ? setFindingSample(true) : pick.run(source))}
            />
          ))}
        </Rows>
      )}
    </Sheet>
  );
}
