import './native-parts';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, processColor, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { PALETTES } from '@/constants/colors';
import { FONTS } from '@/constants/fonts';

import { loadStylesheet } from './stylesheet';

jest.mock('react-native/Libraries/Utilities/NativeAppearance', () => ({
  __esModule: true,
  default: {
    getColorScheme: () => 'light',
    setColorScheme() {},
    addListener() {},
    removeListeners() {},
  },
}));

function setTheme(theme, appState = 'active') {
  AppState.currentState = appState;
  act(() => DeviceEventEmitter.emit('appearanceChanged', { colorScheme: theme }));
}

const styleOf = element => StyleSheet.flatten(element.props.style);

function styleFor(className) {
  render(<View testID="box" className={className} />);
  return styleOf(screen.getByTestId('box'));
}

beforeAll(loadStylesheet);

test("a button has the theme's colours and font, and follows a change of theme", () => {
  render(<Button label="Send" onPress={() => {}} />);
  for (const theme of ['dark', 'light']) {
    setTheme(theme);
    const [box, words] = [screen.getByRole('button'), screen.getByText('Send')].map(styleOf);
    expect(processColor(box.backgroundColor)).toBe(processColor(PALETTES[theme].action));
    expect(processColor(words.color)).toBe(processColor(PALETTES[theme]['on-action']));
    expect(box.minHeight).toBe(48);
    expect(words).toMatchObject({ fontFamily: FONTS.strong, fontSize: 14, lineHeight: 20 });
  }
});

test('text keeps to the theme of the classes behind it', () => {
  render(<Button label="Send" onPress={() => {}} />);
  setTheme('dark');
  setTheme('unspecified');
  setTheme('light', 'background');
  const [box, words] = [screen.getByRole('button'), screen.getByText('Send')].map(styleOf);
  expect(processColor(box.backgroundColor)).toBe(processColor(PALETTES.dark.action));
  expect(processColor(words.color)).toBe(processColor(PALETTES.dark['on-action']));
  setTheme('light');
});

test('a button dims while it is pressed', () => {
  render(<Button label="Send" onPress={() => {}} />);
  fireEvent(screen.getByRole('button'), 'pressIn');
  expect(styleOf(screen.getByRole('button')).opacity).toBeCloseTo(0.7);
});

test('a colour can be see-through', () => {
  const { backgroundColor } = styleFor('bg-scrim/60');
  expect(processColor(backgroundColor)).toBe(processColor(`${PALETTES.light.scrim}99`));
});

test('a hairline on one side draws no other', () => {
  expect(styleFor('border-t border-hairline')).toEqual({
    borderTopWidth: 1,
    borderColor: expect.any(String),
  });
});
