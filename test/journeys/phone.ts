import { afterAll, beforeAll, expect, inject, onTestFinished } from 'vitest';
import { launchChromium } from '../../dev/browser/chromium';
import { gestures } from '../../dev/browser/gestures';
import { servePage } from '../../dev/browser/production-build';
import { testServer } from '../server';

/** Gives a test file the real screens in Chromium, on the real server and database. */
export function testProduct(settings) {
  const server = testServer(settings);
  const running = {};
  beforeAll(async () => {
    [running.browser, running.page] = await Promise.all([
      launchChromium(),
      servePage(inject('pageFolder'), server.url),
    ]);
  });
  afterAll(() => Promise.all([running.browser.close(), running.page.stop()]));

  /** Signs in if given a host. The phone is far from the account's zone, which must never show. */
  async function openPhone(host, options) {
    const context = await running.browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      timezoneId: 'Pacific/Auckland',
      ...options,
    });
    const page = await context.newPage();
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error));
    page.setDefaultTimeout(20_000);
    onTestFinished(async () => {
      await context.close();
      expect(crashes).toEqual([]);
    });
    await context.clock.setSystemTime(server.now());
    await page.goto(running.page.url);
    const phone = gestures(page);
    if (host) {
      await phone.signIn(host);
      await phone.sees('Dashboard', 'heading');
    }
    return phone;
  }

  return { server, openPhone };
}
