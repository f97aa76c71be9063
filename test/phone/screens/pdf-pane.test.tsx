import './native-parts';

import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { PdfPane } from '@/components/ui/PdfPane';
import { AppContext } from '@/contexts/AppContext';

const app = { ports: { device: { PdfView: ({ uri }) => <Text>{uri}</Text> } } };
const wrapper = ({ children }) => <AppContext value={app}>{children}</AppContext>;
const files = () =>
  screen.queryAllByText(/pdf$/, { includeHiddenElements: true }).map(it => it.props.children);

test('a replaced PDF is closed at once', () => {
  render(<PdfPane uri="mira.pdf" />, { wrapper });
  screen.rerender(<PdfPane uri="joseph.pdf" />);
  expect(files()).toEqual(['joseph.pdf']);
  screen.rerender(<PdfPane uri={null} />);
  expect(files()).toEqual([]);
});
