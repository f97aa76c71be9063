import { DEMO_MENU } from '@/dev/demo/menu';
import { seedSamples } from '@/dev/demo/samples';
import { addLetterhead } from '@/dev/lab/letterhead';
import { addSample, reportFor } from '@/dev/lab/samples';
import { db } from '@/functions/core/firestore';
import { sampleCalls } from '@/lib/samples/contract';
import { closeApps, openApp } from '@/test/support/app';
import { openPhone } from '@/test/support/browser';
import { card, dismissBanners } from '@/test/support/desk-steps';
import { button, expect, field, signIn, tab, test, text } from '@/test/support/e2e';
import { openLink } from '@/test/support/link';
import { scrollTo } from '@/test/support/list-steps';
import { shoot } from '@/test/support/shoot';
import { deskOf, request } from '@/test/support/tracking';

const shown = (page, words) => expect(text(page, words).first()).toBeVisible();

test('Sign-in, and Samples before it has any', async ({ lab, phone }) => {
  const link = await openLink();
  const page = await phone(null, {
    baseURL: `http://127.0.0.1:${link.ports.app}`,
    notifications: 'denied',
  });
  await shoot(page, 'sign-in');
  await signIn(page, lab.client.email, 'wrong');
  await shown(page, /Wrong/);
  await shoot(page, 'sign-in-error');
  await signIn(page, lab.client.email);
  await shown(page, 'No samples yet');
  await shoot(page, 'samples-empty');
  await button(page, 'Notifications').click();
  await shown(page, 'No notifications');
  await shoot(page, 'notifications-empty');
  await button(page, 'Back').click();
  link.roundTrip = 20_000;
  await tab(page, 'Ready').click();
  await shoot(page, 'samples-loading');
  await link.close();
  await shown(page, 'Offline');
  await shoot(page, 'samples-error');
});

test('screens that are slow, fail, or have nothing to show', async ({ lab, phone }) => {
  const sample = await addSample({
    clientAccountId: lab.lakeview.id,
    steps: ['receive', 'publish'],
  });
  const page = await phone(lab.client);
  for (const [link, name, words] of [
    ['/nowhere', 'link-not-found', 'This link does not work'],
    ['/sample/none', 'sample-not-found', 'Sample not found'],
    ['/client/to-do/needsYou', 'to-do-empty', 'All clear'],
  ]) {
    await page.goto(link);
    await shown(page, words);
    await shoot(page, name);
  }

  let cutOff;
  const cut = new Promise(resolve => (cutOff = resolve));
  await page.route(/\/media/, route => cut.then(() => route.abort()));
  await page.goto(`/report/${sample.id}`);
  await shown(page, 'Final');
  await shoot(page, 'report-loading');
  cutOff();
  await shown(page, 'Retry');
  await shoot(page, 'report-error');

  await page.route(/Listen/, () => {});
  for (const [link, name] of [
    ['/sample/none', 'sample'],
    ['/client/notifications', 'notifications'],
  ]) {
    await page.goto(link);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await shoot(page, `${name}-loading`);
    await shown(page, 'No connection');
    await shoot(page, `${name}-error`);
  }
});

test('a screen that crashes', async ({ lab, browser }) => {
  const { id, timeline } = await addSample({ clientAccountId: lab.lakeview.id });
  const beyondEveryDate = 9e15;
  await db.doc(`samples/${id}`).update({ timeline: [{ ...timeline[0], at: beyondEveryDate }] });
  // Not the `phone` fixture, which fails a test whose app logs an error.
  const page = await openPhone(browser, lab.client);
  await page.goto(`/sample/${id}`);
  await shown(page, 'This screen stopped working');
  await shoot(page, 'crash');
  await page.context().close();
});

test('samples at every stage', async ({ lab, phone }) => {
  await seedSamples(lab);
  const page = await phone(lab.client);
  async function open(code, name) {
    await card(page, code).click();
    await shown(page, 'Timeline');
    await shoot(page, name);
  }
  const back = () => button(page, 'Back').click();

  await shown(page, /running late$/);
  await shoot(page, 'samples');
  await open('LV-240185', 'sample-parts');
  await text(page, 'Part report ready').scrollIntoViewIfNeeded();
  await shoot(page, 'sample-parts-timeline');
  await back();
  await scrollTo(card(page, 'LV-240188'));
  await open('LV-240188', 'sample-part-withdrawn');
  await back();
  await shoot(page, 'samples-further');
  await page.goto('/client/to-do/needsYou');
  await shown(page, 'To draw again');
  await shoot(page, 'to-do');
  await open('LV-240183', 'sample-on-hold');
  await back();
  await open('LV-240172', 'sample-rejected');
});

test("a client's day", async ({ lab, phone }) => {
  await addLetterhead(lab.admin);
  await seedSamples(lab);
  const page = await phone(lab.client);
  const visit = async (control, name, words) => {
    await control.click();
    await shown(page, words);
    await shoot(page, name);
  };
  const back = () => button(page, 'Back').click();

  await shown(page, 'LV-240183');
  await visit(button(page, /^Notifications/), 'notifications', 'Sample on hold');
  await back();
  await button(page, 'Filter samples').click();
  await page.getByRole('radio', { name: 'Choose days' }).click();
  await page.getByRole('checkbox').first().click();
  await visit(page.getByRole('checkbox', { disabled: false }).last(), 'samples-dates', 'Any date');
  await button(page, 'Clear all').click();
  await visit(button(page, 'Scan a label'), 'samples-scan', /^Hold the barcode/);
  await button(page, 'Close').click();
  await field(page, 'Name, code or mobile').fill('nobody');
  await shown(page, 'No sample found');
  await shoot(page, 'samples-no-match');
  await tab(page, 'Ready').click();
  await button(page, 'Share or save several').click();
  await visit(page.getByRole('checkbox').first(), 'several-reports', /^1 chosen/);
  await visit(button(page, 'Share'), 'several-reports-question', /with one recipient/);
  await button(page, 'Close').click();
  await back();
  await card(page, 'LV-240182').click();
  await visit(button(page, 'View report'), 'report', 'Laboratory report');
  await page.goto('/');
  await shown(page, 'LV-240183');
  await page.context().setOffline(true);
  await shown(page, 'Offline');
  await shoot(page, 'samples-offline');
});

test('a long name with twelve tests, whose report is withdrawn and corrected', async ({
  lab,
  phone,
}) => {
  const sample = await addSample({
    clientAccountId: lab.lakeview.id,
    patientName: 'B/O Venkatanarasimharajuvaripeta Lakshmi Sai Annapurna Reddy',
    testCodes: DEMO_MENU.slice(0, 12).map(it => it.code),
    steps: ['receive', 'publish', { do: 'send', actorId: lab.colleague.id }],
  });
  const [page, agent] = await Promise.all([phone(lab.client), openApp(lab.agent)]);
  await shown(page, sample.code);
  await shoot(page, 'samples-long');
  await card(page, sample.code).click();
  await shoot(page, 'sample-long');
  await button(page, 'View report').click();
  await agent.call(
    sampleCalls.withdrawReport,
    request({ sampleId: sample.id, version: 1, reason: 'Wrong result' })
  );
  await shown(page, 'Report withdrawn');
  await shoot(page, 'banner');
  await dismissBanners(page);
  await shoot(page, 'report-withdrawn');
  await button(page, 'Back').click();
  await shown(page, 'Withdrawn');
  await shoot(page, 'sample-withdrawn');
  await button(page, 'View report').click();
  // The very file that was withdrawn would be questioned.
  const corrected = await reportFor({ ...sample, referringDoctor: 'Dr Bhat' });
  await deskOf(agent).publish(sample, corrected, { reason: 'A unit was wrong' });
  await shown(page, 'Laboratory report');
  await dismissBanners(page);
  await shoot(page, 'report-corrected');
  await closeApps();
});
