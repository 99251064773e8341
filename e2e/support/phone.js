import path from 'node:path';

import { ROOT } from '../../server/lib/paths.js';

/** One phone-sized browser profile. `options` are Playwright's, such as `timezoneId`. */
export async function openPhone(browser, server, options = {}) {
  const context = await browser.newContext({
    baseURL: server.url,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // Saving the app for offline use is slow, and hides requests from `route`: ask for it with 'allow'.
    serviceWorkers: 'block',
    ...options,
  });
  context.setDefaultTimeout(45_000);
  const crashes = [];
  context.on('weberror', (event) => crashes.push(event.error()));

  /** Opens the app afresh at a link, closing the page that was open. */
  async function open(link = '/', { textScale = 1 } = {}) {
    await Promise.all(context.pages().map((page) => page.close()));
    const page = await context.newPage();
    if (textScale !== 1) {
      const devtools = await context.newCDPSession(page);
      await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
    }
    await page.goto(link);
    return page;
  }

  /** Signs in through the form, and resolves to the page, at Home. */
  async function signIn({ email, password }) {
    const page = await open('/sign-in');
    await page.getByLabel('Email').fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await press(page, 'Sign in');
    await page.waitForURL('/');
    await page.waitForFunction(() => localStorage.getItem('park-guide.token'));
    return page;
  }

  /** Waits until the service worker holds the app, then turns airplane mode on. */
  async function goOffline() {
    await context.pages()[0].waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
  }

  return { context, crashes, open, signIn, goOffline, goOnline: () => context.setOffline(false) };
}

/** Presses a control by its name: all of a string, or a match of a pattern. */
export const press = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: true }).click();

/** Waits until some text is on show, and resolves to its locator. */
export async function see(page, text) {
  const found = page.getByText(text).filter({ visible: true }).first();
  await found.waitFor();
  return found;
}

/** Saves a picture of the page in e2e/shots, for a person to look at. */
export const shot = (page, name) =>
  page.screenshot({ path: path.join(ROOT, 'e2e/shots', `${name}.png`), animations: 'disabled' });
