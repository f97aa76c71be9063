import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepAwake } from '@/adapters/keep-awake';

jest.mock('expo-keep-awake', () => ({
  // What Android answers while the app has no activity.
  activateKeepAwakeAsync: jest.fn().mockRejectedValue(new Error('No activity')),
  deactivateKeepAwake: jest.fn().mockRejectedValue(new Error('No activity')),
}));

test('the screen may lock only once the last of several jobs has ended', () => {
  const [first, second] = [keepAwake(), keepAwake()];
  first();
  first();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  second();
  const [[tag], [again]] = activateKeepAwakeAsync.mock.calls;
  expect([[again], ...deactivateKeepAwake.mock.calls]).toEqual([[tag], [tag]]);
});
