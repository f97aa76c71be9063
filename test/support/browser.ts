import { LOOPBACK } from '@/dev/addresses';
import { PASSWORD } from '@/dev/logins';

import { PORTS } from './lab';

/** Headless Chromium has no notifications, so this keeps them in `window.tray`. */
function fakeNotifications(permission) {
  window.tray = [];
  window.Notification = class {
    static requestPermission = async () => permission;
    constructor(title, options) {
      Object.assign(this, { title }, options);
      window.tray = [...window.tray.filter(other => other.tag !== this.tag), this];
    }
    close() {
      window.tray = window.tray.filter(other => other !== this);
    }
  };
}

export async function signIn(page, email, password = PASSWORD) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Sign in').click();
}

/** A phone of its own, signed in as this user, or with none, at Sign-in. */
export async function openPhone(browser, user, { notifications = 'granted', ...options } = {}) {
  const context = await browser.newContext({
    baseURL: `http://${LOOPBACK}:${PORTS.app}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Kolkata',
    reducedMotion: 'reduce',
    ...options,
  });
  // tsx names functions through a helper, which code that is sent to the page must find there.
  await context.addInitScript(
    `window.__name = it => it; (${fakeNotifications})('${notifications}')`
  );
  const page = await context.newPage();
  await page.goto('/');
  if (user) {
    await signIn(page, user.email);
    await page.getByRole('tab').last().waitFor();
  }
  return page;
}

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });
export const field = (scope, name) =>
  scope.getByLabel(name, { exact: true }).filter({ visible: true });
export const text = (scope, words) =>
  scope.getByText(words, { exact: typeof words === 'string' }).filter({ visible: true });
export const tab = (scope, name) => scope.getByRole('tab', { name: new RegExp(`^${name}`) });

/** Taps a control that opens a picker, and picks `{ name, bytes, mime }` files. */
export async function pick(control, ...files) {
  const [chooser] = await Promise.all([
    control.page().waitForEvent('filechooser'),
    control.click(),
  ]);
  await chooser.setFiles(
    files.map(({ name, bytes, mime = 'application/pdf' }) => ({
      name,
      mimeType: mime,
      buffer: Buffer.from(bytes),
    }))
  );
}
