import { addSample } from '@/dev/lab/samples';
import { age, lastCall, signalCount, storedCalls } from '@/test/support/calls';
import { button, expect, field, tab, test, text } from '@/test/support/e2e';
import { installEar } from '@/test/support/ear';

const toggle = (page, name) => page.getByRole('switch', { name });
const expectRoute = (page, route) =>
  expect(page.locator('audio')).toHaveAttribute('data-route', route);
const microphoneInUse = page => page.evaluate(() => window.ear.microphones.some(it => it.active));

/** Chromium's made-up microphone beeps twice a second. */
async function hears(page) {
  const energy = () => page.evaluate(() => window.ear.received('totalAudioEnergy'));
  const before = await energy();
  await page.waitForTimeout(1100);
  return (await energy()) - before > 1e-5;
}

async function open(phone, ...users) {
  const pages = await Promise.all(users.map(user => phone(user)));
  for (const page of pages) await page.evaluate(installEar);
  return pages;
}

test('two people hear each other, on the earpiece until Speaker is tapped @check10', async ({
  lab,
  phone,
}) => {
  await addSample({ clientAccountId: lab.lakeview.id, code: 'LV-240183' });
  const [client, agent] = await open(phone, lab.client, lab.agent);
  const whoHears = () => Promise.all([hears(client), hears(agent)]);
  await tab(client, 'Chat').click();
  await button(client, 'Call').click();
  await expect(text(client, 'Ringing · Earpiece')).toBeVisible();
  await expect(agent.getByRole('dialog')).toContainText(`${lab.lakeview.name}Priya Sharma`);
  await button(agent, 'Accept').click();
  await expect(text(client, 'Connected · Earpiece')).toBeVisible();
  await expect(text(client, 'Anita Desai')).toBeVisible();
  await expect.poll(whoHears).toEqual([true, true]);

  await expectRoute(client, 'earpiece');
  for (const route of ['speaker', 'earpiece', 'speaker']) {
    await toggle(client, 'Speaker').click();
    await expectRoute(client, route);
  }
  await toggle(client, 'Mute').click();
  await expect(text(client, 'Connected · Loudspeaker · Muted')).toBeVisible();

  await button(client, 'Minimise call').click();
  await tab(client, 'Samples').click();
  await button(client, /LV-240183/).click();
  await expect.poll(whoHears).toEqual([true, false]);
  await button(client, /Return to call.*Muted · 00:\d\d/).click();
  await button(client, 'End').click();
  await expect(agent.getByRole('dialog')).toBeHidden();
  const call = await lastCall();
  expect(call).toMatchObject({ state: 'ended', startedBy: lab.client.id });
  expect(call.durationSec).toBeGreaterThan(1);
  expect(await signalCount(call)).toBe(0);
  expect(await Promise.all([client, agent].map(microphoneInUse))).toEqual([false, false]);

  // The last call ended muted and on the loudspeaker.
  await button(agent, /Lakeview.*Call · 00:/).click();
  await button(agent, 'Call').click();
  await button(client, 'Accept').click();
  await expect(text(client, 'Connected · Earpiece')).toBeVisible();
  await expectRoute(client, 'earpiece');
  await expect.poll(whoHears).toEqual([true, true]);

  await client.close();
  await expect(text(agent, 'Reconnecting · Earpiece')).toBeVisible();
});

test('a call is blocked offline or with no microphone, and leads to the chat when missed', async ({
  lab,
  phone,
}) => {
  const [client, agent] = await open(phone, lab.client, lab.agent);
  await tab(client, 'Chat').click();
  await client.context().setOffline(true);
  await expect(button(client, 'Call')).toBeDisabled();
  await client.context().setOffline(false);

  await client.evaluate(() => (window.ear.denied = true));
  await button(client, 'Call').click();
  await expect(text(client, /needs the microphone/)).toBeVisible();
  await expect(button(client, 'Open settings')).toBeVisible();
  expect(await storedCalls()).toEqual([]);

  await client.evaluate(() => (window.ear.denied = false));
  await button(client, 'Call again').click();
  await expect(button(agent, 'Decline')).toBeVisible();
  await age(45);
  await expect(text(client, 'No answer')).toBeVisible();
  await expect(button(client, /^Dial \+?\d/)).toBeVisible();
  expect(await microphoneInUse(client)).toBe(false);
  await button(client, 'Leave a chat message').click();
  await expect(field(client, 'Message')).toBeEditable();
  await expect(text(client, 'Call not answered')).toBeVisible();

  await button(agent, /Missed call.*1 unread/).click();
  await button(client, /^Attach/).click();
  await button(agent, 'Call back').click();
  await button(client, 'Decline').click();
  await age(10);
  await expect(text(agent, 'Busy')).toBeVisible();
  // The sheet that the call rang over is still there.
  await expect(button(client, /^Document/)).toBeVisible();
});
