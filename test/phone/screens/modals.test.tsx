import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, ScrollView, TextInput } from 'react-native';

import { Overlay } from '@/components/modals/Overlay';
import { SheetScroll } from '@/components/modals/SheetScroll';

const onIos = Platform.OS === 'ios';

test('iOS is never given two modals at once', () => {
  render(
    <>
      <Overlay label="Sheet">
        <Overlay label="Inner sheet" />
      </Overlay>
      <Overlay topmost label="Question" />
    </>
  );
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(onIos ? 1 : 3);
});

test('on iOS, a sheet scrolls to its field only when the keyboard would hide it', () => {
  const field = { measureLayout: (_content, answer) => answer(0, 300, 360, 48) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(<SheetScroll />);
  const body = screen.UNSAFE_getByType(ScrollView);
  for (const height of [500, 200])
    fireEvent(body, 'layout', { nativeEvent: { layout: { height } } });
  expect(body.instance.scrollTo.mock.calls).toEqual(onIos ? [[{ y: 180, animated: false }]] : []);
});
