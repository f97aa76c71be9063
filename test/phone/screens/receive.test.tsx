import './native-parts';

import { act, fireEvent, screen } from 'expo-router/testing-library';

import { scanLogOf } from '@/services/bookings/boxes/scan-log';
import { newHandset } from '@/test/support/handset';

import { launch, settle } from './launch';
import { PEOPLE } from './yesterday';

test('a label that the camera cannot place is received only when the agent taps it', async () => {
  const device = { ...newHandset().device, Scanner: 'Scanner' };
  const { sessions } = await launch(PEOPLE.agent, { link: '/staff/receive', device });
  const scanned = () =>
    scanLogOf(sessions.state.get().session)
      .get()
      .scans.map(it => it.id);
  const sees = code => fireEvent(screen.UNSAFE_getByType('Scanner'), 'unplaced', code);

  ['LV-12', 'LV-13'].forEach(sees);
  await settle();
  expect(screen.getByRole('button', { name: 'Use LV-12' })).toBeOnTheScreen();
  expect(scanned()).toEqual([]);

  await act(() => jest.advanceTimersByTimeAsync(2000));
  sees('LV-13');
  fireEvent.press(screen.getByRole('button', { name: 'Use LV-13' }));
  sees('LV-13');
  await settle();
  expect(scanned()).toEqual(['LV-13']);
  expect(screen.queryByRole('button', { name: /^Use/ })).toBeNull();
});

test('the screen stays on while labels are being scanned, and for a minute after', async () => {
  let holds = 0;
  const keepAwake = () => (holds++, () => holds--);
  const device = { ...newHandset().device, Scanner: 'Scanner' };
  await launch(PEOPLE.agent, { link: '/staff/receive', device, keepAwake });
  const wait = seconds => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
  expect(holds).toBe(0);

  for (const code of ['LV-12', 'LV-13']) {
    fireEvent(screen.UNSAFE_getByType('Scanner'), 'code', code);
    await wait(40);
    expect(holds).toBe(1);
  }
  await wait(21);
  expect(holds).toBe(0);
});
