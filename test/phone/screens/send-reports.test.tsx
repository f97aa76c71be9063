import './native-parts';

import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { samplesOf } from '@/services/samples/store';
import { memoryFiles } from '@/test/support/handset';
import { moved, newSample, published } from '@/test/support/sample';

import { launch } from './launch';
import { PEOPLE } from './yesterday';

const wait = time => act(() => jest.advanceTimersByTimeAsync(time));
const tap = name => fireEvent.press(screen.getByRole('button', { name }));

test('a second tap never lands on the next patient', async () => {
  const device = { files: memoryFiles(), sharing: { chatApps: async () => [] } };
  const { sessions } = await launch(PEOPLE.client, { device });
  const { rows } = samplesOf(sessions.state.get().session);
  for (const id of ['r1', 'r2', 'r3'])
    rows.put(published(moved(newSample({ id, code: id }), 'receive')));
  act(() => router.push('/client/send-reports'));
  await wait(1000);
  await wait(1000);

  tap('Skip');
  await wait(150);
  tap('Skip');
  await wait(350);
  tap('Given by hand');
  await wait(500);
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  expect(screen.queryByText('Yes, given')).toBeNull();

  // Offline, only this way is open.
  expect(screen.getByRole('button', { name: 'Send to patient' })).toBeDisabled();
  tap('Given by hand');
  await wait(100);
  await wait(300);
  tap('Yes, given');
  await wait(100);
  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});
