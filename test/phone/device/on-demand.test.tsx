import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { phoneDevice } from '@/adapters/device';

import { put, startEachTestEmpty } from './file-system';

const mockPermission = jest.fn();
const mockPrint = jest.fn();

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: mockPermission,
}));
jest.mock('expo-file-system', () => jest.requireActual('./file-system'));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-print', () => ({ printToFileAsync: mockPrint }));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-share', () => ({}));

const { PdfView, Scanner, printToPdf } = phoneDevice;
const shown = type => waitFor(() => screen.UNSAFE_getByType(type), { timeout: 30_000 });

startEachTestEmpty();

test('printing makes an A4 PDF under the given name', async () => {
  const uri = put('cache/Print/1.pdf', '%PDF');
  mockPrint.mockResolvedValue({ uri });

  const pdf = await printToPdf('<p>Quote</p>', 'Quote.pdf');

  expect(pdf).toEqual({ uri, name: 'Quote.pdf', mime: 'application/pdf', size: 4 });
  expect(mockPrint.mock.lastCall).toMatchObject([
    { html: '<p>Quote</p>', width: 595, height: 842 },
  ]);
});

describe('PdfView', () => {
  test('reports the first page on loading, later pages, and a failure', async () => {
    const [onPage, onError] = [jest.fn(), jest.fn()];
    render(<PdfView uri="file:///report" onPage={onPage} onError={onError} />);
    const pdf = await shown('Pdf');

    fireEvent(pdf, 'loadComplete', 3, '/report');
    expect(onPage).toHaveBeenLastCalledWith(1, 3);
    fireEvent(pdf, 'pageChanged', 2, 3);
    expect(onPage).toHaveBeenLastCalledWith(2, 3);
    fireEvent(pdf, 'error', new Error('Load pdf failed'));
    expect(onError).toHaveBeenCalledTimes(1);
  });

  test("a '%' in the name outlasts the library's decoding", async () => {
    render(<PdfView uri="file:///a%252Fb%20100%25" onPage={jest.fn()} onError={jest.fn()} />);
    const path = decodeURIComponent((await shown('Pdf')).props.source.uri);
    expect(Platform.OS === 'ios' ? decodeURIComponent(path) : path).toBe('file:///a%2Fb 100%');
  });
});

describe('Scanner', () => {
  const at = (x, y, width, height) => ({ origin: { x, y }, size: { width, height } });

  test.each([
    ['in the frame', at(80, 100, 200, 50), 'onCode'],
    ['in the frame, as the line that iOS gives', at(80, 120, 200, 0), 'onCode'],
    ['above the view', at(80, -90, 200, 50), null],
    ['below the view', at(80, 270, 200, 50), null],
    ['at the edge, outside the frame', at(330, 100, 40, 40), null],
    ['with no bounds', undefined, 'onUnplaced'],
    ['with empty bounds', at(0, 0, 0, 0), 'onUnplaced'],
  ])('asks for the camera, and sorts a code %s', async (_, bounds, told) => {
    mockPermission.mockReturnValue([{ granted: true }]);
    const handlers = { onCode: jest.fn(), onUnplaced: jest.fn() };
    render(<Scanner margin={36} {...handlers} onDenied={jest.fn()} />);
    const camera = await shown('CameraView');

    fireEvent(camera, 'layout', { nativeEvent: { layout: { width: 360, height: 250 } } });
    fireEvent(camera, 'barcodeScanned', { data: 'LV-240183', bounds });

    expect(mockPermission).toHaveBeenCalledWith({ request: true });
    for (const [name, handler] of Object.entries(handlers)) {
      expect(handler.mock.calls).toEqual(name === told ? [['LV-240183']] : []);
    }
  });

  test('waits for the answer, and reports a refusal once', async () => {
    mockPermission.mockReset().mockReturnValue([null]);
    const onDenied = jest.fn();
    const scanner = () => <Scanner onCode={jest.fn()} onDenied={() => onDenied()} />;
    render(scanner());
    await waitFor(() => expect(mockPermission).toHaveBeenCalled());
    expect(onDenied).not.toHaveBeenCalled();

    mockPermission.mockReturnValue([{ granted: false }]);
    screen.rerender(scanner());
    screen.rerender(scanner());

    expect(onDenied).toHaveBeenCalledTimes(1);
    expect(screen.toJSON()).toBeNull();
  });
});
