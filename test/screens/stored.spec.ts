import { FORMAT } from '@/lib/format';
import { itemEntry } from '@/services/outbox/entries';
import { PROFILE_KEY, rootOf, userRoot } from '@/services/storage/layout';
import { button, expect, test, text } from '@/test/support/e2e';
import { shoot } from '@/test/support/shoot';

/** Restarts the app with half an entry under each of these keys. */
async function restartWith(page, keys) {
  await page.evaluate(
    ([profileKey, added]) => {
      const known = Object.keys(localStorage).find(key => key.endsWith(profileKey));
      for (const key of added) localStorage.setItem(known.replace(profileKey, key), '300:{"pay');
    },
    [PROFILE_KEY, keys]
  );
  await page.reload();
}

test('damaged and newer storage', async ({ lab, phone }) => {
  const page = await phone(lab.client);
  await expect(text(page, lab.lakeview.name)).toBeVisible();
  const kinds = ['messages', 'messages', 'quotes', 'handovers'];
  await restartWith(
    page,
    kinds.map((kind, at) => userRoot(lab.client.id) + itemEntry(kind, at, 'lost'))
  );
  await button(page, 'Remind me').click();
  await page.reload();
  await expect(page.getByText('2 messages may not have been sent')).toBeVisible();
  await shoot(page, 'unsent-lost');
  await button(page, 'Got it').click();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain('/unsent/');

  await restartWith(page, [`${rootOf(FORMAT + 1)}profile`]);
  await expect(page.getByText('A newer version of Vialine')).toBeVisible();
  await shoot(page, 'sign-in-newer-storage');
});
