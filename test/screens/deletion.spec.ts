import { seedDeletionRequests } from '@/dev/demo/deletion';
import { addFootprint } from '@/dev/lab/deletion';
import { addClient } from '@/dev/lab/people';
import { db, serverTime } from '@/functions/core/firestore';
import { countPersonalData } from '@/functions/deletion/personal-data';
import { openRequest, refuseDeletion } from '@/functions/deletion/requests';
import { DAY } from '@/lib/time';
import { button, expect, tab, test, text } from '@/test/support/e2e';
import { shoot } from '@/test/support/shoot';

test('deletion', async ({ lab, phone }) => {
  await addFootprint(lab.client, lab.lakeview.id, { messages: 31, files: 23, notifications: 412 });
  const [client, admin] = await Promise.all([phone(lab.client), phone(lab.admin)]);
  await admin.goto('/admin/deletions');
  await expect(text(admin, 'No pending requests')).toBeVisible();
  await shoot(admin, 'deletions-empty');

  await tab(client, 'Profile').click();
  const counting = [];
  await client.route(/deletion$/, route => void counting.push(route));
  await button(client, /^Your data/).click();
  await expect.poll(() => counting.length).toBe(1);
  await shoot(client, 'your-data-loading');
  await client.context().setOffline(true);
  await counting[0].abort();
  await client.unrouteAll();
  await expect(text(client, 'No connection')).toBeVisible();
  await shoot(client, 'your-data-offline');
  await client.context().setOffline(false);
  await expect(text(client, '412 notifications')).toBeVisible();
  await shoot(client, 'your-data');
  await button(client, 'Request data deletion').click();
  await shoot(client, 'your-data-confirm');
  await button(client, 'Request').click();
  await expect(button(client, 'Withdraw request')).toBeVisible();
  await expect(text(client, '30 days left')).toBeVisible();
  await shoot(client, 'your-data-pending');

  await seedDeletionRequests(lab);
  const userId = lab.labClient.id;
  const late = await openRequest(
    { userId, via: 'phone', requestedAt: Date.now() - 32 * DAY },
    lab.admin
  );
  const long = await addClient(lab.hospital, {
    displayName: 'Lakshminarayanan Venkatasubramaniam Thiruvananthapuram Iyer',
  });
  await openRequest(
    { userId: long.id, via: 'email', requestedAt: Date.now() - 28 * DAY },
    lab.admin
  );
  await expect(text(admin, long.displayName)).toBeVisible();
  await shoot(admin, 'deletions');
  await button(admin, 'Record a request').click();
  await button(admin, 'Add to the queue').click();
  await expect(text(admin, 'Check what you entered and try again.')).toBeVisible();
  await shoot(admin, 'deletion-record');
  await button(admin, /^Who asked/).click();
  await expect(button(admin, /^Priya Sharma/)).toBeVisible();
  await shoot(admin, 'deletion-record-who');
  await button(admin, /^Priya Sharma/).click();
  await expect(text(admin, 'Check what you entered and try again.')).toBeHidden();
  await button(admin, /^When it came/).click();
  await shoot(admin, 'deletion-record-day');

  await admin.goto('/admin/deletions');
  await button(admin, /^Priya Sharma/).click();
  await button(admin, 'Refuse').click();
  await admin.getByRole('radio').first().click();
  await shoot(admin, 'deletion-refuse');
  await button(admin, 'Refuse request').click();
  await expect(button(client, 'Request data deletion')).toBeVisible();
  await expect(text(client, 'We could not confirm who asked')).toBeVisible();
  await expect(text(client, 'Would be removed')).toBeVisible();
  await shoot(client, 'your-data-refused');

  await button(admin, 'Back').click();
  await button(admin, /^Vikram Sethi/).click();
  await expect(text(admin, 'Will be removed')).toBeVisible();
  await shoot(admin, 'deletion');
  await button(admin, 'Correct the date').click();
  await shoot(admin, 'deletion-date');
  await button(admin, 'Close').click();
  await db.doc(`deletionRequests/${late.id}`).update({
    dataCounts: await countPersonalData({ userId }, lab.admin),
    cleared: 1,
    startedAt: serverTime(),
    updatedAt: serverTime(),
  });
  await shoot(admin, 'deletion-stopped');
  await button(admin, 'Finish deleting').click();
  await expect(button(admin, 'Share receipt')).toBeVisible();
  await admin.reload();
  await expect(button(admin, 'Share receipt')).toBeVisible();
  await shoot(admin, 'deletion-done');
  await admin.goto('/admin/deletions');
  await tab(admin, 'History').click();
  await shoot(admin, 'deletions-history');
});

test('a refusal to pass on', async ({ lab, phone }) => {
  const leaver = await addClient(lab.hospital, { displayName: 'Aarti Bose', disabled: true });
  const record = ({ id }, daysAgo) =>
    openRequest({ userId: id, via: 'email', requestedAt: Date.now() - daysAgo * DAY }, lab.admin);
  const [request] = await Promise.all([record(leaver, 25), record(lab.client, 2)]);
  const admin = await phone(lab.admin);
  await tab(admin, 'Admin').click();
  await expect(text(admin, 'Due soon')).toBeVisible();
  await shoot(admin, 'deletion-due-soon');
  await button(admin, /^Deletion requests/).click();
  await button(admin, /^Aarti Bose/).click();
  await refuseDeletion({ ...request, reason: 'We could not confirm who asked' }, lab.admin);
  await expect(button(admin, 'Email the reason')).toBeVisible();
  await shoot(admin, 'deletion-pass-on');
});
