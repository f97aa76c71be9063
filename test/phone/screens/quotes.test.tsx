import './native-parts';

import { act, fireEvent, screen } from 'expo-router/testing-library';

import { quoteOutbox } from '@/services/quotes/changes';

import { launch, settle } from './launch';
import { PEOPLE } from './yesterday';

const control = (name, role = 'button') => screen.getByRole(role, { name });
const shield = () => screen.queryByTestId('tap-shield');
const pause = () => act(() => jest.advanceTimersByTimeAsync(300));

function tap(target) {
  fireEvent(target, 'touchStart');
  fireEvent(target, 'touchEnd', { nativeEvent: { pageX: 100, pageY: 700 } });
  fireEvent.press(target);
}

test('a screen that arrives is shielded where the finger was, briefly, and never mid-press', async () => {
  const { sessions } = await launch(PEOPLE.client);
  for (const [name, role] of [['Tests', 'tab'], [/^Add Thyroid/], [/View quote/]]) {
    tap(control(name, role));
    await settle();
    await pause();
  }
  expect(shield()).toBeNull();

  tap(control('Save'));
  await settle();
  expect(control('Duplicate')).toBeOnTheScreen();
  expect(shield()).toHaveStyle({ left: 60, top: 660, width: 80, height: 80 });
  await pause();
  expect(shield()).toBeNull();

  tap(control('Duplicate'));
  await settle();
  await pause();
  tap(control('Save'));
  tap(control('Save'));
  fireEvent(control('Back'), 'touchStart');
  await settle();
  expect(control('Duplicate')).toBeOnTheScreen();
  expect(shield()).toBeNull();
  expect(quoteOutbox(sessions.state.get().session).get()).toHaveLength(2);
});
