import './native-parts';

import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { AppError } from '@/lib/errors';
import { FORMAT } from '@/lib/format';
import { dateAt } from '@/lib/laboratory/time-zone';
import { monthOf } from '@/lib/month/calendar';
import { figuresOf } from '@/lib/month/figures';
import { savedMonthsOf } from '@/services/month/figures';
import { ownAccountOf } from '@/services/people/accounts';
import { samplesOf } from '@/services/samples/store';
import { memoryFiles, memoryTray } from '@/test/support/handset';
import { published } from '@/test/support/sample';

import { launch, settle } from './launch';
import { PEOPLE } from './yesterday';

const { client, agent, admin } = PEOPLE;

let mockCrashing = false;
jest.mock('@/components/samples/SampleDetail', () => {
  const actual = jest.requireActual('@/components/samples/SampleDetail');
  return {
    ...actual,
    ClientSampleDetail(props) {
      if (mockCrashing) throw new Error('A fault in one screen');
      return actual.ClientSampleDetail(props);
    },
  };
});

/** A row describes its sample each time that it renders. */
const mockDescribed = [];
jest.mock('@/lib/samples/describe', () => {
  const actual = jest.requireActual('@/lib/samples/describe');
  return {
    ...actual,
    describeRow(sample, ...rest) {
      mockDescribed.push(sample.id);
      return actual.describeRow(sample, ...rest);
    },
  };
});

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

/** Long enough that the next tap is not the second half of a double tap. */
const pause = () => act(() => jest.advanceTimersByTimeAsync(300));

/** A tray whose notification was tapped before the app had started. */
const tappedFor = ({ id }) => ({
  ...memoryTray(),
  onTap(handler) {
    handler({ link: '/sample/s2', userId: id });
    return () => {};
  },
});

const errors = jest.spyOn(console, 'error').mockImplementation(() => {});
afterEach(() => expect(errors.mock.calls.splice(0)).toEqual([]));

test('Sign-in says that there is no network, and keeps what was typed', async () => {
  await launch(null);
  fireEvent.changeText(screen.getByLabelText('Email'), client.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  await press('Sign in');
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(client.email);
});

test.each([
  ['nobody', '/sample/s1', '/'],
  ['client', '/staff/desk', '/client/samples'],
  ['agent', '/client/samples', '/staff/inbox'],
  ['agent', '/admin/letterhead', '/staff/inbox'],
  ['agent', '/staff/admin', '/staff/inbox'],
  ['admin', '/admin/letterhead', '/admin/letterhead'],
])('for %s, a link to %s opens %s', async (role, link, opened) => {
  await launch(PEOPLE[role], { link });
  expect(screen).toHavePathname(opened);
});

test("a client's samples, menu and chat open from the mirror", async () => {
  await launch(client);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  await press(/Mira Rao/);
  expect(screen).toHavePathname('/sample/s1');
  await press('Back');
  await press('Tests', 'tab');
  expect(screen.getByText('Thyroid Stimulating Hormone')).toBeOnTheScreen();
  await press('Chat', 'tab');
  expect(screen.getByText('Is fasting needed?')).toBeOnTheScreen();
});

test('a month that was seen opens offline, and another says that it needs the network', async () => {
  const { sessions } = await launch(client);
  const today = dateAt(Date.now(), 'Asia/Kolkata');
  const seen = { clientAccountId: client.clientAccountId, asOf: Date.now(), today, earlier: [] };
  const figures = figuresOf(monthOf(today), { samples: 40, rejected: 2, 'reason Clotted': 2 });
  act(() => router.push('/month'));
  await settle();
  await act(() => savedMonthsOf(sessions.state.get().session).set([{ ...figures, ...seen }]));
  expect(screen.getByText('5%')).toBeOnTheScreen();
  expect(screen.getByText(/^These figures are from/)).toBeOnTheScreen();
  await pause();
  await press('Month before');
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('a change to one test renders one row again', async () => {
  const { sessions } = await launch(client);
  const store = samplesOf(sessions.state.get().session);
  const sample = store.rows.get('s2');
  expect(screen.getByText(/Mira Rao/)).toBeOnTheScreen();
  mockDescribed.length = 0;
  act(() => {
    const updatedAt = sample.updatedAt + 1;
    store.rows.put({ ...published(sample, null, { testCodes: ['T0'] }), updatedAt });
    store.commit();
  });
  expect(screen.getByText(/^1 of 2 ready/)).toBeOnTheScreen();
  expect(mockDescribed).toEqual(['s2']);
});

test("an agent's inbox, thread and desk open from the mirror", async () => {
  await launch(agent);
  expect(screen.queryByRole('tab', { name: 'Admin' })).toBeNull();
  await press(/Lakeview/);
  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  await press('Back');
  await press('Desk', 'tab');
  await press('All', 'tab');
  expect(screen.getByText(/Mira Rao/)).toBeOnTheScreen();
});

test('a swipe or Back out of a half-filled form asks first', async () => {
  await launch(admin);
  act(() => router.push('/staff/register'));
  await settle();
  fireEvent.changeText(screen.getByLabelText(/^Patient.*name/i), 'Tara Shah');
  await settle();
  for (const [answer, path] of [
    ['Stay', '/staff/register'],
    ['Leave', '/staff/inbox'],
  ]) {
    act(() => router.back());
    await pause();
    await press(answer);
    expect(screen).toHavePathname(path);
  }
});

test('a notification that starts the app opens its sample, with home behind it', async () => {
  await launch(client, { tray: tappedFor(client) });
  expect(screen).toHavePathname('/sample/s2');
  await press('Back');
  expect(screen).toHavePathname('/client/samples');
});

test("a notification opens its sample over another's, but never over itself", async () => {
  const tray = memoryTray();
  await launch(client, { tray });
  await press(/Mira Rao/);
  for (let taps = 0; taps < 2; taps++) {
    act(() => tray.tap({ link: '/sample/s2', userId: client.id }));
    await settle();
    expect(screen.getByText('Omar Ali')).toBeOnTheScreen();
  }
  await press('Back');
  expect(screen).toHavePathname('/sample/s1');
});

test("another user's notification opens nothing", async () => {
  await launch(client, { tray: tappedFor(agent) });
  expect(screen).toHavePathname('/client/samples');
});

test('a sheet gives way to a screen that opens over its own, and then comes back', async () => {
  await launch(agent);
  await press('Start a chat');
  act(() => router.push('/sample/s2'));
  await settle();
  expect(screen.queryByText('Start a chat with', { includeHiddenElements: true })).toBeNull();
  await press('Back');
  expect(screen.getByText('Start a chat with')).toBeOnTheScreen();
});

test('the second of two quick taps does not reach the screen that was left', async () => {
  await launch(client);
  const guards = [];
  for (let node = screen.getByText(/Mira Rao/); node; node = node.parent)
    if (node.type === 'View') guards.push(node.props.onStartShouldSetResponderCapture);
  const stopped = () => guards.some(guard => guard?.());
  expect(stopped()).toBe(false);
  fireEvent.press(screen.getByText(/Mira Rao/));
  expect(stopped()).toBe(true);
  await settle();
  await press('Back');
  expect(stopped()).toBe(false);
});

test('a draft never moves to another sample, and a double tap cannot discard it', async () => {
  await launch(client, { link: '/thread/a1?sample=s1&code=LV-12&draft=She fasted' });
  act(() => router.push('/thread/a1?sample=s2&code=LV-13'));
  await press('Discard');
  expect(screen.getByText('Discard your unsent message?')).toBeOnTheScreen();
  await pause();
  await press('Keep it');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('She fasted');
  expect(screen.queryByText('Omar Ali')).toBeNull();

  act(() => router.push('/thread/a1?sample=s2&code=LV-13'));
  await pause();
  await press('Discard');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  expect(screen.getByText('Omar Ali')).toBeOnTheScreen();
});

describe('sharing a quote', () => {
  const PDF = { uri: 'file:///quote.pdf' };

  async function openBuilder(printToPdf) {
    const share = jest.fn();
    const { sessions } = await launch(client, {
      device: { files: memoryFiles(), printToPdf, sharing: { share } },
    });
    const account = ownAccountOf(sessions.state.get().session);
    await act(() => account.set({ name: 'Lakeview', maxDiscountPct: 10 }));
    await press('Tests', 'tab');
    await press(/^Add Thyroid/);
    await press(/View quote/);
    return share;
  }

  test('leaves alone a screen that was opened meanwhile', async () => {
    let finish;
    const share = await openBuilder(() => new Promise(resolve => (finish = resolve)));
    await press('Share');
    act(() => router.push('/sample/s2'));
    finish(PDF);
    await settle();
    expect(share).not.toHaveBeenCalled();
    expect(screen).toHavePathname('/sample/s2');
    await press('Back');
    expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
  });

  test('takes its error away at the next try', async () => {
    const full = new AppError('invalid', 'The phone is full.');
    const share = await openBuilder(jest.fn(async () => PDF).mockRejectedValueOnce(full));
    await press('Save');
    await press('Share');
    expect(screen.getByText(full.message)).toBeOnTheScreen();
    await press('Share');
    expect(share.mock.calls).toEqual([[[PDF]]]);
    expect(screen.queryByText(full.message)).toBeNull();
  });
});

test('a link to no screen says so, and leads home', async () => {
  await launch(client, { link: '/nowhere' });
  await press('Continue');
  expect(screen).toHavePathname('/client/samples');
});

test('a screen that crashes offers another try and a way back', async () => {
  await launch(client);
  mockCrashing = true;
  await press(/Mira Rao/);
  await press('Go back');
  expect(screen).toHavePathname('/client/samples');

  await press(/Omar Ali/);
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  mockCrashing = false;
  await press('Retry');
  expect(screen.getByText('Omar Ali')).toBeOnTheScreen();
  errors.mockClear();
});

test('an app that has fallen behind the laboratory shows nothing of yesterday, also offline', async () => {
  const stored = {
    'vialine/newer-format': JSON.stringify({ format: FORMAT + 1, migratingTo: null }),
  };
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launch(client, { link: '/sample/s2', stored, updateUrl: 'https://store.test/vialine' });
  expect(screen.getByText('Update Vialine')).toBeTruthy();
  expect(screen.queryByText('Omar Ali', { includeHiddenElements: true })).toBeNull();
  await press('Get the update');
  expect(open).toHaveBeenCalledWith('https://store.test/vialine');
});
