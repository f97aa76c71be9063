import { addSample } from '@/dev/lab/samples';
import { writeRestoreStage, writeStoredFormat } from '@/functions/core/format';
import { FORMAT } from '@/lib/format';
import { button, expect, signIn, test, text } from '@/test/support/e2e';
import { shoot } from '@/test/support/shoot';

test('format gaps', async ({ lab, phone }) => {
  await addSample({ clientAccountId: lab.lakeview.id });
  const page = await phone(lab.client);
  await expect(text(page, /Mira Rao/)).toBeVisible();

  for (const [name, title, stored] of [
    ['format-update', 'Update Vialine', [FORMAT + 1]],
    ['format-waiting', 'Waiting for the laboratory', [FORMAT - 1]],
    ['format-migrating', 'Upgrade in progress', [FORMAT - 1, FORMAT]],
  ]) {
    await writeStoredFormat(...stored);
    await expect(text(page, title)).toBeVisible();
    await expect(page.getByText('Mira Rao')).toHaveCount(0);
    await shoot(page, name);
  }
  const signedOut = await phone(null);
  await signIn(signedOut, lab.colleague.email);
  await expect(text(signedOut, 'Upgrade in progress')).toBeVisible();

  await writeStoredFormat(FORMAT);
  await expect(text(page, /Mira Rao/)).toBeVisible();
  await expect(button(signedOut, 'Sign in')).toBeVisible();

  await writeRestoreStage(1, 'closed');
  await expect(text(page, 'Restore in progress')).toBeVisible();
  await shoot(page, 'format-restoring');
  await writeRestoreStage(1, null);
  await expect(text(page, /Mira Rao/)).toBeVisible();
});
