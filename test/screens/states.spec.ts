import { seedChats } from '@/dev/demo/chat';
import { seedSamples } from '@/dev/demo/samples';
import { addBookings } from '@/dev/lab/bookings';
import { addBox } from '@/dev/lab/boxes';
import { addSource } from '@/dev/lab/feed';
import { addLetterhead } from '@/dev/lab/letterhead';
import { addQuotes } from '@/dev/lab/quotes';
import { addSample, transferSample } from '@/dev/lab/samples';
import { actorOf } from '@/functions/core/actor';
import { db, serverTime } from '@/functions/core/firestore';
import { openRequest } from '@/functions/deletion/requests';
import { sampleOperations } from '@/functions/samples/operations';
import { MIME } from '@/lib/media/file-types';
import { monthOf } from '@/lib/month/calendar';
import { raiseCritical } from '@/lib/samples/critical-changes';
import { DAY } from '@/lib/time';
import { runAs } from '@/test/support/boxes';
import { dismissBanners } from '@/test/support/desk-steps';
import { button, expect, field, pick, tab, test, text } from '@/test/support/e2e';
import { post, vitaminResult } from '@/test/support/lab-system-steps';
import { reportText, textPdf } from '@/test/support/pdfs';
import { addReportsToSend, handOver } from '@/test/support/send-steps';
import { shoot } from '@/test/support/shoot';
import { request } from '@/test/support/tracking';

const MONTH_SAMPLES = '/month-samples?month=2020-01&figure=samples';

const shown = (page, words) => expect(text(page, words).first()).toBeVisible();

/** Shoots each `[name, path, words, …steps]`. A step is the name of a button to tap first. */
async function visit(page, screens, { offline = false } = {}) {
  for (const [name, path, words, ...steps] of screens) {
    await page.goto(path);
    for (const step of steps) await button(page, step).first().click();
    await shown(page, words);
    await expect(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0);
    await dismissBanners(page);
    await page.context().setOffline(offline);
    if (offline) await shown(page, 'Offline');
    await shoot(page, name);
    await page.context().setOffline(false);
  }
}

/**
 * Shoots each path, or `[path, …steps]`, with nothing saved, while it loads and once the network
 * has gone. With `stallsLast`, the server answers until the last step.
 */
async function waitAndFail(page, ways, { stallsLast = false } = {}) {
  let stalled = !stallsLast;
  await page.route(/Listen|runAggregationQuery/, route => stalled || route.fallback());
  await page.clock.install();
  await page.addInitScript(() => {
    const saved = Object.keys(localStorage).filter(key => key.includes('/cache/'));
    saved.forEach(key => localStorage.removeItem(key));
    // The app would give up on the server before every variant was saved.
    const later = window.setTimeout;
    window.setTimeout = (work, delay, ...rest) =>
      later(work, delay > 2000 && navigator.onLine ? 60_000 : delay, ...rest);
  });
  const shootAt = async (sign, name) => {
    await expect.soft(sign.last(), name).toBeVisible();
    await sign.evaluateAll(all => all.at(-1)?.scrollIntoView({ block: 'nearest' }));
    await shoot(page, name);
  };
  for (const [name, way] of Object.entries(ways)) {
    const [path, ...steps] = [way].flat();
    stalled = !stallsLast;
    await page.goto(path);
    for (const step of steps) {
      const control = (
        step.radio ? page.getByRole('radio', step.radio) : button(page, step)
      ).first();
      await control.waitFor();
      stalled ||= step === steps.at(-1);
      await control.click();
    }
    await shootAt(page.getByRole('progressbar', { name: /^Loading/ }), `${name}-loading`);
    await page.context().setOffline(true);
    await page.clock.fastForward(60_000);
    await shootAt(text(page, /^The laboratory is unreachable/), `${name}-error`);
    await page.context().setOffline(false);
  }
}

test.describe('with nothing saved', () => {
  test('a client’s screens', async ({ lab, phone }) => {
    await waitAndFail(await phone(lab.client), {
      booking: '/client/booking/any',
      'bookings-late': '/client/late-bookings',
      'box-hand-over': '/client/hand-over',
      box: '/box/any',
      boxes: '/boxes',
      'to-do': '/client/to-do/late',
      receipts: '/client/receipts/0',
      'several-reports': '/client/several-reports',
      quote: '/client/quote/any',
      'chat-files': `/thread/${lab.lakeview.id}/search`,
      'chat-file': `/thread/${lab.lakeview.id}/any`,
      'month-samples': MONTH_SAMPLES,
    });
  });

  test('staff screens', async ({ lab, phone }) => {
    await waitAndFail(await phone(lab.admin), {
      inbox: '/staff/inbox',
      accounts: '/staff/accounts',
      account: `/staff/account/${lab.hospital.id}`,
      'account-samples': `/staff/samples/${lab.hospital.id}`,
      user: `/staff/user/${lab.client.id}`,
      'lab-system': '/staff/lab-system',
      'lab-system-answers': '/staff/lab-system/any/answers',
      'lab-system-messages': '/staff/lab-system/any/messages',
    });
  });

  test('an admin’s screens', async ({ lab, phone }) => {
    await waitAndFail(await phone(lab.admin), {
      staff: '/admin/staff',
      audit: '/admin/audit',
      deletions: '/admin/deletions',
      deletion: '/admin/deletion/any',
      hours: '/admin/hours',
      letterhead: '/admin/letterhead',
      'menu-admin': '/admin/menu',
      'lab-system-settings': '/admin/lab-system/any',
    });
  });

  test('the pickers', async ({ lab, phone }) => {
    await waitAndFail(await phone(lab.admin), {
      'pick-account': ['/staff/register', /^Account:/],
      'pick-tests': ['/staff/register', 'Add tests'],
      'pick-user': ['/admin/record-deletion', /^Who asked/],
    });
    await waitAndFail(await phone(lab.client), {
      'pick-doctor': ['/client/samples', /^Filter/, /^Doctor/],
    });
  });

  test('the further pickers', async ({ lab, phone }) => {
    await waitAndFail(await phone(lab.admin), {
      'pick-chat': ['/staff/inbox', 'Start a chat'],
      'pick-client': ['/staff/desk', /^Filter/, /^Client/],
    });
    await waitAndFail(await phone(lab.client), {
      'pick-ward': ['/client/samples', /^Filter/, /^Ward/],
      'pick-booked-tests': ['/client/book', 'Add a test'],
      'pick-quoted-tests': ['/client/quote', 'Add tests'],
    });
  });

  test('the pickers over a screen that has loaded', async ({ lab, phone }) => {
    const { id } = await addSample({ clientAccountId: lab.lakeview.id, steps: ['receive'] });
    const { key } = await addSource({ codeField: 'OBR-3', clientField: 'ORC-21' });
    await post(key, vitaminResult('LV-7001'));
    await post(key, await textPdf(reportText('CH-77420')), 'report');
    const page = await phone(lab.agent);
    // The menu's first copy starts with a count, which is never answered.
    await page.route(/runAggregationQuery/, route => {
      if (!route.request().postData()?.includes('"tests"')) return route.fallback();
    });
    const ways = {
      'pick-added-test': [`/sample/${id}`, 'Add a test'],
      'pick-month-client': ['/month', { radio: { name: 'One client' } }],
      'lab-system-test': ['/staff/lab-system', 'Choose the test'],
      'lab-system-sample': [
        '/staff/lab-system',
        'Choose the sample',
        { radio: { name: 'Samples' } },
      ],
    };
    await waitAndFail(page, ways, { stallsLast: true });
  });

  test('what a screen reads only when it is opened', async ({ lab, phone }) => {
    const clientAccountId = lab.lakeview.id;
    await addSample({ clientAccountId, code: 'LV-2', steps: ['receive', 'publish', 'correct'] });
    const moved = await addSample({ clientAccountId, steps: ['receive'] });
    await transferSample(lab.agent, moved, lab.hospital.id);
    await seedChats(lab);
    const thread = `/thread/${lab.northside.id}`;
    const ways = {
      'whole-record': [`/sample/${moved.id}`, /Whole record/],
      'earlier-reports': [`/staff/samples/${clientAccountId}`, /LV-2/],
      'hand-on': [thread, 'Chat options', /^Hand on/],
      'pick-sample': [thread, /^Attach/, /^Sample/],
      'saved-replies': [thread, 'Saved replies'],
    };
    await waitAndFail(await phone(lab.agent), ways, { stallsLast: true });
  });
});

test('failures that are not the network’s', async ({ lab, phone }) => {
  await db.doc('boxes/garbled').set({ clientAccountId: lab.lakeview.id, updatedAt: serverTime() });
  const page = await phone(lab.agent);
  await page.route(/demo-.*\/month$/, route =>
    route.fulfill({ status: 500, json: { error: { status: 'UNKNOWN' } } })
  );
  await visit(page, [
    ['month-failed', '/month', 'This did not load'],
    ['box-unreadable', '/box/garbled', 'This did not load'],
  ]);
});

test.describe('with nothing to show', () => {
  test('a client’s screens', async ({ lab, phone }) => {
    const { id } = await addSample({ clientAccountId: lab.lakeview.id, steps: ['receive'] });
    const page = await phone(lab.client);
    await visit(page, [
      ['box-not-found', '/box/none', 'This box could not be found'],
      ['receipts-empty', '/client/receipts/0', 'No receipts on this day'],
      ['several-reports-empty', '/client/several-reports', 'No reports in this list'],
      ['month-samples-empty', MONTH_SAMPLES, 'No samples here now'],
      ['redraw-none', `/client/redraw/${id}`, 'Nothing to redraw'],
      ['critical-none', `/critical/${id}`, 'No critical result'],
      ['report-none', `/report/${id}`, 'No report to show'],
    ]);
    await page.goto(`/thread/${lab.lakeview.id}/search`);
    await field(page, 'Words, codes or file names').fill('zinc');
    await shown(page, 'Nothing matches');
    await shoot(page, 'chat-search-empty');
    await page.goto('/client/quotes');
    await field(page, 'Recipient or test').fill('zinc');
    await shown(page, 'No quote found');
    await shoot(page, 'quotes-no-match');
  });

  test('staff screens', async ({ lab, phone }) => {
    const source = await addSource();
    const page = await phone(lab.admin);
    await visit(page, [
      ['account-not-found', '/staff/account/none', 'Account not found'],
      ['account-samples-empty', `/staff/samples/${lab.hospital.id}`, 'No samples yet'],
      ['user-not-found', '/staff/user/none', 'User not found'],
      ['deletion-not-found', '/admin/deletion/none', 'Request not found'],
      ['lab-system-not-found', '/admin/lab-system/none', 'No such system'],
      ['lab-system-quiet', '/staff/lab-system', 'No recent messages'],
      ['lab-system-messages-empty', `/staff/lab-system/${source.id}/messages`, /^No recent/],
      ['saved-replies-empty', `/thread/${lab.lakeview.id}`, /^No saved/, 'Saved replies'],
    ]);
    await page.goto('/staff/inbox');
    await tab(page, 'Awaiting reply').click();
    await shown(page, 'Nobody is waiting');
    await shoot(page, 'inbox-nobody-waiting');
    await field(page, 'Search by account').fill('zinc');
    await shown(page, 'No account found');
    await shoot(page, 'inbox-no-match');
  });

  test('the further tabs', async ({ lab, phone }) => {
    const page = await phone(lab.admin);
    for (const [name, path, label, words] of [
      ['inbox-unread-empty', '/staff/inbox', 'Unread', 'Nothing unread'],
      ['inbox-mine-empty', '/staff/inbox', 'Mine', 'No chats with you'],
      ['deletions-history-empty', '/admin/deletions', 'History', 'No history yet'],
      ['boxes-empty', '/boxes', 'All', 'No boxes yet'],
      ['boxes-on-their-way-empty', '/boxes', 'On their way', 'No box is on its way'],
      ['boxes-missing-empty', '/boxes', 'Missing tubes', 'No tube is missing'],
    ]) {
      await page.goto(path);
      await tab(page, label).click();
      await shown(page, words);
      await shoot(page, name);
    }
  });
});

/** The demo's samples and chats, and one of each thing that has a screen to itself. */
async function addOneOfEach(lab) {
  await Promise.all([seedSamples(lab), seedChats(lab)]);
  const clientAccountId = lab.lakeview.id;
  const result = { testCode: 'K', value: '7.1 mmol/L', note: null };
  const raise = (sample, at) =>
    raiseCritical(sample, result, { id: 'k', actorId: lab.agent.id, at });
  const sample = (code, steps, more) => addSample({ clientAccountId, code, steps, ...more });
  const box = await addBox(lab.client, [{ code: 'LV-5' }, { code: 'LV-6', patientName: 'Om Pai' }]);
  await runAs(lab.agent, 'acceptBookings', { bookings: [{ id: box.bookings[0].id }] });
  await addBookings([{ clientAccountId, createdBy: lab.client.id, code: 'LV-7' }]);
  const asked = { userId: lab.labClient.id, via: 'phone', requestedAt: Date.now() - DAY };
  return {
    box,
    received: await sample('LV-1', ['receive']),
    corrected: await sample('LV-2', ['receive', 'publish', 'correct']),
    rejected: await sample('LV-3', ['receive', 'reject']),
    critical: await sample('LV-4', ['receive', { do: raise }], { testCodes: ['K'] }),
    quote: (await addQuotes(lab.client, [{ recipientName: 'Mira Rao' }]))[0],
    request: await openRequest(asked, lab.admin),
    source: await addSource(),
  };
}

test.describe('side screens and sheets', () => {
  test('a client’s', async ({ lab, phone }) => {
    const { box, quote } = await addOneOfEach(lab);
    await visit(await phone(lab.client), [
      ['booking-accepted', `/client/booking/${box.bookings[0].id}`, 'At the laboratory'],
      ['book-quote', `/client/quote/${quote.id}/book`, 'Tube label'],
      ['to-do-late', '/client/to-do/late', /^(Overdue at|Not arrived)/],
      ['to-do-send', '/client/to-do/toSend', 'Share or save several'],
      ['month-definitions', '/month', 'How these are counted', 'How these are counted'],
    ]);
  });

  test('the laboratory’s', async ({ lab, phone }) => {
    const { box, received, corrected, rejected, source } = await addOneOfEach(lab);
    const [open, reported] = [received, corrected].map(it => `/sample/${it.id}`);
    const account = `/staff/account/${lab.lakeview.id}`;
    await visit(await phone(lab.admin), [
      ['box-staff', `/box/${box.id}`, 'LV-6'],
      ['boxes-staff', '/boxes', lab.lakeview.name],
      ['account-samples', `/staff/samples/${lab.lakeview.id}`, 'LV-1'],
      ['account-edit', account, 'Discount cap (%)', 'Edit account'],
      ['user-edit', `/staff/user/${lab.client.id}`, 'Edit user', 'Edit user'],
      ['inbox-start', '/staff/inbox', 'Start a chat with', 'Start a chat'],
      ['register-replacement', `/staff/replace/${rejected.id}`, 'Register a replacement'],
      ['register-day', '/staff/register', 'Collected on', /^Collected on/],
      ['sample-hold', open, 'Reason', 'Put on hold'],
      ['sample-add-test', open, 'Lipid Profile', 'Add a test'],
      ['sample-cancel', open, 'Reason', /^Cancel the sample/],
      ['report-withdraw', reported, 'Reason', 'Withdraw the report'],
      ['report-version', reported, 'Laboratory report', /^Version 1/],
      ['report-staff', `/report/${corrected.id}`, 'Laboratory report'],
      ['lab-system-name', '/staff/lab-system', 'Only staff see it.', /^Connect another/],
      ['lab-system-settings-live', `/admin/lab-system/${source.id}`, 'Address and key'],
    ]);
  });

  test('the question about one report', async ({ lab, phone }) => {
    await addReportsToSend(lab, [{ patientName: 'Joseph Mathew' }]);
    const page = await phone(lab.client);
    await button(page, 'Send 1 report').click();
    await shown(page, 'Laboratory report');
    await handOver(page, 'WhatsApp');
    await shown(page, 'Was the report sent?');
    await shoot(page, 'send-question-one');
  });

  test('the choice of a month’s client', async ({ lab, phone }) => {
    const page = await phone(lab.agent);
    await page.goto('/month');
    await page.getByRole('radio', { name: 'One client' }).click();
    await shown(page, lab.hospital.name);
    await shoot(page, 'month-client');
  });
});

test.describe('offline, with what was saved', () => {
  test('a client’s screens', async ({ lab, phone }) => {
    const { box, received, corrected, critical, quote } = await addOneOfEach(lab);
    const screens = [
      ['sample-offline', `/sample/${received.id}`, 'Timeline'],
      ['report-offline', `/report/${corrected.id}`, 'Laboratory report'],
      ['critical-offline', `/critical/${critical.id}`, 'Who has this result now?'],
      ['notifications-offline', '/client/notifications', 'Sample on hold'],
      ['to-do-offline', '/client/to-do/needsYou', 'To draw again'],
      ['several-reports-offline', '/client/several-reports', 'LV-2'],
      ['book-offline', '/client/book', 'Tube label'],
      ['box-hand-over-offline', '/client/hand-over', 'Courier'],
      ['box-offline', `/box/${box.id}`, 'LV-6'],
      ['quote-offline', `/client/quote/${quote.id}`, 'Book these tests'],
    ];
    await visit(await phone(lab.client), screens, { offline: true });
  });

  test('the laboratory’s screens', async ({ lab, phone }) => {
    const { received, critical, request } = await addOneOfEach(lab);
    const screens = [
      ['inbox-offline', '/staff/inbox', lab.hospital.name],
      ['sample-staff-offline', `/sample/${received.id}`, 'Timeline'],
      ['critical-ring-offline', `/critical/${critical.id}`, 'Who took the call'],
      ['register-offline', '/staff/register', 'Account'],
      ['publish-offline', `/staff/publish/${received.id}`, 'Publish the report'],
      ['account-offline', `/staff/account/${lab.lakeview.id}`, 'Priya Sharma'],
      ['admin-offline', '/staff/admin', 'Audit log'],
      ['deletions-offline', '/admin/deletions', 'Vikram Sethi'],
      ['deletion-offline', `/admin/deletion/${request.id}`, 'Will be removed'],
      ['hours-offline', '/admin/hours', 'Each week'],
      ['menu-admin-offline', '/admin/menu', 'Lipid Profile'],
    ];
    await visit(await phone(lab.admin), screens, { offline: true });
  });

  test('the laboratory’s lesser screens', async ({ lab, phone }) => {
    const { received, source } = await addOneOfEach(lab);
    const screens = [
      ['boxes-offline', '/boxes', lab.lakeview.name],
      ['account-samples-offline', `/staff/samples/${lab.lakeview.id}`, 'LV-1'],
      ['sample-edit-offline', `/staff/edit/${received.id}`, 'Age'],
      ['publish-many-offline', '/staff/publish-many', /^Choose up to/],
      ['user-offline', `/staff/user/${lab.client.id}`, 'Disable user'],
      ['staff-offline', '/admin/staff', lab.agent.displayName],
      ['audit-offline', '/admin/audit', /Main laboratory/],
      ['lab-system-settings-offline', `/admin/lab-system/${source.id}`, 'Address and key'],
    ];
    await visit(await phone(lab.admin), screens, { offline: true });
  });

  test('a client’s lists and files', async ({ lab, phone }) => {
    const clientAccountId = lab.lakeview.id;
    await Promise.all([
      seedChats(lab),
      addBookings([
        {
          clientAccountId,
          createdBy: lab.client.id,
          code: 'LV-7',
          collectedAt: Date.now() - 2 * DAY,
        },
      ]),
    ]);
    await addSample({ clientAccountId, code: 'LV-1', collectedAt: Date.now() });
    await sampleOperations.receiveByCode.run(actorOf(lab.agent), request({ codes: ['LV-1'] }));
    const page = await phone(lab.client);
    const month = monthOf(new Date().toISOString());
    const files = `/thread/${clientAccountId}/search`;
    const screens = [
      ['bookings-late-offline', '/client/late-bookings', 'LV-7'],
      ['month-samples-offline', `/month-samples?month=${month}&figure=samples`, 'LV-1'],
      ['chat-file-offline', files, 'Open', /^camp-list/],
      ['chat-files-offline', files, /^camp-list/],
      ['receipts-offline', '/client/receipts/0', /LV-1/],
    ];
    await visit(page, screens, { offline: true });
  });

  test('a chat’s search, and a photo that was never opened', async ({ lab, phone }) => {
    await seedChats(lab);
    const page = await phone(lab.client);
    await page.goto(`/thread/${lab.lakeview.id}/search`);
    await shown(page, /^camp-list/);
    await page.context().setOffline(true);
    await button(page, /^Requisition/).click();
    await shown(page, 'Offline');
    await shoot(page, 'chat-photo-offline');
    await button(page, 'Back').click();
    await field(page, 'Words, codes or file names').fill('camp');
    await shown(page, /^The search covered only/);
    await shoot(page, 'chat-search-offline');
    await field(page, 'Words, codes or file names').fill('zinc');
    await shown(page, 'Not on this phone');
    await shoot(page, 'chat-search-offline-none');
  });

  test('an admin’s lesser screens', async ({ lab, phone }) => {
    const { id, key } = await addSource({ codeField: 'OBR-3', clientField: 'ORC-21' });
    await Promise.all([
      addLetterhead(lab.admin),
      seedChats(lab),
      post(key, vitaminResult('LV-7001')),
    ]);
    const page = await phone(lab.admin);
    await page.goto('/staff/lab-system');
    await button(page, 'Vitamin D').click();
    await expect(button(page, 'Vitamin D')).toBeHidden();
    const screens = [
      ['letterhead-offline', '/admin/letterhead', /^Page 1 of/],
      ['inbox-options-offline', `/thread/${lab.lakeview.id}`, 'This chat', 'Chat options'],
      ['deletion-record-offline', '/admin/record-deletion', 'Who asked'],
      ['lab-system-messages-offline', `/staff/lab-system/${id}/messages`, /LAKE2/],
      ['lab-system-answers-offline', `/staff/lab-system/${id}/answers`, /^“VITD25” is/],
    ];
    await visit(page, screens, { offline: true });
  });

  for (const [name, who, path, bytes, words] of [
    ['menu-import', 'admin', '/admin/menu/import', 'Test name,MRP\nGastrin,1500', /^Apply 1/],
    [
      'book-many',
      'client',
      '/client/book-many',
      'Barcode,Patient,Age,Tests\nLV-1,Uma Pai,61,CBC',
      /^Book 1/,
    ],
  ]) {
    test(`a spreadsheet’s preview, ${name}`, async ({ lab, phone }) => {
      const page = await phone(lab[who]);
      await page.goto(path);
      await pick(button(page, 'Choose file'), { name: 'List.csv', mime: MIME.csv, bytes });
      await button(page, 'Preview').click();
      await shown(page, words);
      await button(page, 'Previous').click();
      await page.context().setOffline(true);
      await shown(page, 'Offline');
      await button(page, 'Preview').click();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await shoot(page, `${name}-offline`);
    });
  }
});
