import { addSamples, transferSample } from '@/dev/lab/samples';
import { card } from '@/test/support/desk-steps';
import { button, expect, tab, test, text } from '@/test/support/e2e';
import { shoot } from '@/test/support/shoot';

async function addRecalls(lab) {
  const by = (user, kind) => ({ do: kind, actorId: user.id });
  const sent = ['receive', 'publish', by(lab.colleague, 'send')];
  const hold = { do: 'hold', reason: 'Form is torn', note: 'Priya will send another.' };
  const stories = {
    'Asha Menon': [hold, 'release', ...sent, by(lab.client, 'print')],
    'Joseph Mathew': [...sent, 'withdraw'],
    'Farah Siddiqui': [...sent, 'correct'],
    'Arjun Nair': [...sent, by(lab.agent, 'correct_mobile')],
    'Mira Rao': ['receive', 'publish', by(lab.client, 'download')],
  };
  const [moved] = await addSamples(
    Object.entries(stories).map(([patientName, steps], n) => ({
      ...{ clientAccountId: lab.lakeview.id, code: `LV-24010${n}` },
      ...{ patientName, steps },
    }))
  );
  await transferSample(lab.agent, moved, lab.hospital.id);
}

async function snap(page, name, words) {
  await expect(text(page, words).first()).toBeVisible();
  await shoot(page, name);
}

test('what happened to a report, and each kind of recall', async ({ lab, phone }) => {
  await addRecalls(lab);
  const client = await phone(lab.client);
  await snap(client, 'recall-on-samples', 'Downloaded, not sent');
  for (const [code, name, words] of [
    ['LV-240100', 'recall-moved', 'Recall this report'],
    ['LV-240104', 'recall-none-downloaded', 'Downloaded by Priya Sharma'],
    ['LV-240103', 'recall-mobile', 'The mobile was corrected'],
  ]) {
    await button(client, new RegExp(code)).click();
    await snap(client, name, words);
    await button(client, 'Back').click();
  }
  await card(client, 'LV-240102').click();
  await snap(client, 'recall-corrected', 'Send the corrected report');
  await button(client, 'View report').click();
  await expect(text(client, 'Laboratory report').first()).toBeVisible();
  await snap(client, 'recall-viewer', 'Corrected: A unit was wrong');
});

test('the queue of withdrawn reports, and the whole record of a moved sample', async ({
  lab,
  phone,
}) => {
  await addRecalls(lab);
  const agent = await phone(lab.agent);
  await tab(agent, 'Desk').click();
  await tab(agent, 'Withdrawn 1').click();
  await snap(agent, 'recall-desk-queue', 'Correct');
  await tab(agent, 'All').click();
  await button(agent, /LV-240100/).click();
  await button(agent, /Whole record/).scrollIntoViewIfNeeded();
  await snap(agent, 'recall-history', 'Recall open');
  await button(agent, /Whole record/).click();
  await snap(agent, 'recall-whole-record', 'Priya will send another.');
});
