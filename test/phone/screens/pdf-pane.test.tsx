import './native-parts';

import { act, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { PdfPane } from '@/components/ui/PdfPane';
import { AppContext } from '@/contexts/AppContext';

const app = { ports: { device: { PdfView: ({ uri }) => <Text>{uri}</Text> } } };
const wrapper = ({ children }) => <AppContext value={app}>{children}</AppContext>;
const files = options => screen.queryAllByText(/pdf$/, options).map(it => it.props.children);

test('a replaced PDF is hidden at once, and on Android closed only after it has drawn', () => {
  jest.useFakeTimers();
  render(<PdfPane uri="mira.pdf" />, { wrapper });
  screen.rerender(<PdfPane uri={null} />);
  expect(files()).toEqual([]);
  screen.rerender(<PdfPane uri="joseph.pdf" />);
  expect(files()).toEqual(['joseph.pdf']);
  expect(files({ includeHiddenElements: true })).toHaveLength(Platform.OS === 'android' ? 2 : 1);
  act(() => jest.advanceTimersByTime(2000));
  expect(files({ includeHiddenElements: true })).toEqual(['joseph.pdf']);
});
