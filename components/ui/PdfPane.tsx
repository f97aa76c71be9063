import { useEffect, useState } from 'react';
import { Platform, View } from 'react-native';

import { usePorts } from '@/contexts/AppContext';
import { AppError } from '@/lib/errors';

import { Chip } from './Chip';
import { Bone, ErrorPane } from './States';

interface Props {
  /** Null while the file is on its way. */
  uri: string | null;
  error?: AppError | null;
  retry?(): void;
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

const TIME_TO_DRAW = 2000;
const MOST_VIEWS = 4;

/** Android's viewer can crash the app if it is closed while it draws, so a replaced one lingers. */
function useMountedFiles(uri: string | null): string[] {
  const [known, setKnown] = useState<string[]>([]);
  const lingers = Platform.OS === 'android';
  // Their order never changes, since moving a view closes it too.
  if (lingers && uri && !known.includes(uri)) setKnown([...known, uri].slice(-MOST_VIEWS));
  const hasReplaced = known.some(it => it !== uri);
  useEffect(() => {
    if (!hasReplaced) return;
    const timer = setTimeout(() => setKnown(uri ? [uri] : []), TIME_TO_DRAW);
    return () => clearTimeout(timer);
  }, [uri, hasReplaced]);
  return lingers || !uri ? known : [uri];
}

/** A zoomable PDF that fills its parent. Each file has its own view, so no page of another shows. */
export function PdfPane({ uri, error, retry }: Props) {
  const failure = error && retry && <ErrorPane error={error} onRetry={retry} />;
  const shown = failure ? null : uri;
  return (
    <View className={`flex-1 overflow-hidden ${failure ? '' : 'bg-well'}`}>
      {useMountedFiles(shown).map(file => (
        <View
          key={file}
          collapsable={false}
          aria-hidden={file !== shown}
          className={`absolute inset-0 ${file === shown ? '' : 'pointer-events-none opacity-0'}`}
        >
          <Document uri={file} />
        </View>
      ))}
      {failure || (!uri && <BlankPage />)}
    </View>
  );
}
