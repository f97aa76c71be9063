import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { usePorts } from '@/contexts/AppContext';
import { AppError } from '@/lib/errors';

import { Chip } from './Chip';
import { Bone, ErrorPane } from './States';

interface Props {
  /** Null while the file is on its way. */
  uri: string | null;
  error?: AppError | null;
  retry?(): void;
  /** A control for its lower left corner. */
  children?: ReactNode;
}

const UNREADABLE = new AppError(
  'invalid',
  'This PDF could not be shown. It may be damaged, or need a password.'
);

function Document({ uri }: { uri: string }) {
  const { PdfView } = usePorts().device;
  const [place, setPlace] = useState('');
  const [failed, setFailed] = useState(false);
  if (failed) return <ErrorPane error={UNREADABLE} onRetry={() => setFailed(false)} />;
  return (
    <>
      <PdfView
        uri={uri}
        onPage={(page, count) => setPlace(`Page ${page} of ${count}`)}
        onError={() => setFailed(true)}
      />
      {place ? (
        <View className="pointer-events-none absolute bottom-2 right-2">
          <Chip label={place} />
        </View>
      ) : null}
    </>
  );
}

function BlankPage() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading the document"
      className="m-4 flex-1 gap-4 bg-surface p-6"
    >
      <Bone className="mb-4 h-8 w-2/3" />
      {['w-full', 'w-5/6', 'w-full', 'w-2/3', 'w-5/6'].map((width, line) => (
        <Bone key={line} className={`h-3 ${width}`} />
      ))}
    </View>
  );
}

/** A zoomable PDF that fills its parent. Each file has its own view, so no page of another shows. */
export function PdfPane({ uri, error, retry, children }: Props) {
  const failure = error && retry && <ErrorPane error={error} onRetry={retry} />;
  return (
    <View className={`flex-1 overflow-hidden ${failure ? '' : 'bg-well'}`}>
      {failure ||
        (uri ? (
          <View key={uri} className="absolute inset-0">
            <Document uri={uri} />
          </View>
        ) : (
          <BlankPage />
        ))}
      {children ? <View className="absolute bottom-2 left-2">{children}</View> : null}
    </View>
  );
}
