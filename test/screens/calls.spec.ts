import { addAccount, addClient } from '@/dev/lab/people';
import { age } from '@/test/support/calls';
import { button, expect, tab, test, text } from '@/test/support/e2e';
import { installEar } from '@/test/support/ear';
import { shoot } from '@/test/support/shoot';

test('calls', async ({ lab, phone }) => {
  const account = await addAccount({
    name: 'Sri Venkateswara Multispeciality Hospital and Research Centre',
  });
  const user = await addClient(account, {
    displayName: 'Venkatanarasimha Rajuvaripeta Subrahmanyam Chandrasekharan Jr',
  });
  const [client, agent] = await Promise.all([phone(user), phone(lab.agent)]);
  const shootAt = async (page, words, name) => {
    await expect(text(page, words).first()).toBeVisible();
    await shoot(page, name);
  };
  await client.evaluate(installEar);
  await client.evaluate(() => (window.ear.denied = true));
  await tab(client, 'Chat').click();
  await button(client, 'Call').click();
  await shootAt(client, 'Microphone needed', 'call-denied');

  await client.evaluate(() => (window.ear.denied = false));
  await button(client, 'Call again').click();
  await shootAt(client, /^Ringing/, 'call-ringing');
  await shootAt(agent, 'Incoming call', 'call-incoming');
  await age(45);
  await shootAt(client, 'No answer', 'call-unanswered');
  await button(agent, /^Sri Venkateswara/).click();
  await shootAt(agent, 'Call back', 'call-missed');

  await button(client, 'Call again').click();
  await button(agent, 'Accept').click();
  await shootAt(client, /^Connected/, 'call');
  await client.getByRole('switch', { name: 'Mute' }).click();
  await shoot(client, 'call-muted');
  await button(client, 'Minimise call').click();
  await shootAt(client, 'Return to call', 'call-bar');

  await client.close();
  await shootAt(agent, /^Reconnecting/, 'call-reconnecting');
  await button(agent, 'End').click();
  await expect(button(agent, 'End')).toBeHidden();
  await shootAt(agent, 'Reached Anita Desai later', 'call-in-thread');
});
