import { seedChats } from '@/dev/demo/chat';
import { seedQuotes } from '@/dev/demo/quotes';
import { seedSamples } from '@/dev/demo/samples';
import { expectAccessible } from '@/test/support/accessibility';
import { card, dismissBanners, openDeskTool } from '@/test/support/desk-steps';
import { button, expect, field, signIn, tab, test, text } from '@/test/support/e2e';

test('the main screens pass axe in both themes, with controls of 44 points @accessibility', async ({
  lab,
  phone,
}) => {
  await seedSamples(lab);
  await Promise.all([seedChats(lab), seedQuotes(lab)]);
  let page = await phone();
  /** Looks once the screen has its content, and no banner is fading over it. */
  async function check(name, content) {
    await expect(content.first()).toBeVisible();
    await dismissBanners(page);
    await expectAccessible(page, name);
  }
  async function checkTab(name, content) {
    await tab(page, name).click();
    await check(name, content);
  }
  const back = () => button(page, 'Back').click();

  await check('Sign-in', field(page, 'Email'));
  await signIn(page, lab.client.email);
  await check('Samples', card(page, 'LV-240185'));
  await button(page, /^Notifications/).click();
  await check('Notifications', text(page, 'Sample on hold'));
  await back();
  await tab(page, 'Ready').click();
  await card(page, 'LV-240182').click();
  await check('Sample Detail', text(page, 'Timeline'));
  await button(page, 'View report').click();
  await check('Report', text(page, 'Laboratory report'));
  await back();
  await expect(button(page, 'View report')).toBeVisible();
  await back();
  await checkTab('Tests', button(page, 'Add Lipid Profile'));
  await checkTab('Quotes', text(page, 'Dr Kavya Iyer'));
  await checkTab('Chat', page.getByTestId('bubble').filter({ visible: true }));
  await checkTab('Profile', button(page, /^Your data/));
  await button(page, /^The month/).click();
  await check('The month', text(page, 'Twelve months'));
  await page.goto('/client/book');
  await check('Book', field(page, 'Tube label'));
  await page.close();

  page = await phone(lab.admin);
  await check('Inbox', button(page, /City Hospital/));
  await checkTab('Accounts', button(page, /^Northside/));
  await checkTab('Admin', button(page, /^Audit log/));
  await tab(page, 'Desk').click();
  await tab(page, 'All').click();
  await check('Desk', page.getByTestId('sample-code').filter({ visible: true }));
  await openDeskTool(page, 'Register a sample');
  await check('Register', field(page, 'Sample code'));
});
