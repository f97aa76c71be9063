import { ActivityIndicator, Platform, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '@/ports/device';

const FIT_WIDTH = 0;

/** On iOS the library decodes the path twice, which would lose a '%' in a file's name. */
const sourceOf = (uri: string) => ({
  uri: Platform.OS === 'ios' ? uri.replaceAll('%25', '%2525') : uri,
});

export function PdfView({ uri, onPage, onError }: PdfViewProps) {
  return (
    <Pdf
      // A new file starts on its first page, unzoomed.
      key={uri}
      source={sourceOf(uri)}
      fitPolicy={FIT_WIDTH}
      maxScale={4}
      spacing={12}
      renderActivityIndicator={() => <ActivityIndicator />}
      onLoadComplete={pageCount => onPage(1, pageCount)}
      onPageChanged={onPage}
      onError={() => onError()}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });
