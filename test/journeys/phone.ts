import { afterAll, beforeAll, expect, inject, onTestFinished } from 'vitest';
import { launchChromium } from '../../dev/browser/chromium';
import { servePage } from '../../dev/browser/production-build';
import { sample, testServer } from '../server';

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

/** A name given as text must start the control's name. */
function gestures(page) {
  const startingWith = (name) =>
    typeof name === 'string' ? new RegExp(`^${name.replace(/[$()*+.?[\]^|]/g, '\\$&')}(?![a-z])`) : name;
  // Sheets come last in the page, so the last match is the one on top.
  const find = (name, role) =>
    (role ? page.getByRole(role, { name: startingWith(name) }) : page.getByText(name)).filter({ visible: true }).last();

  const phone = {
    page,
    find,
    tap: (name, role = 'button') => find(name, role).click(),
    tab: (name) => phone.tap(name, 'tab'),
    type: (label, text) =>
      page
        .getByLabel(label, { exact: true })
        .and(page.locator('input, textarea'))
        .filter({ visible: true })
        .last()
        .fill(text),
    sees: (name, role) => find(name, role).waitFor(),
    seesNo: (name, role) => find(name, role).waitFor({ state: 'detached' }),
    /** A labelled figure or row, such as `Fleet net: $200.00`. */
    seesFigure: (label, value) =>
      page.getByLabel(`${label}: ${value}`, { exact: true }).filter({ visible: true }).last().waitFor(),
    async choose(row, option) {
      await phone.tap(row);
      await phone.tap(option, 'radio');
    },
    /** In an open month grid. */
    async pickMonth(month) {
      const shown = Number(
        await page
          .getByRole('dialog')
          .getByText(/^\d{4}$/)
          .textContent(),
      );
      const years = Number(month.slice(0, 4)) - shown;
      for (let step = 0; step < Math.abs(years); step++) await phone.tap(years > 0 ? 'Next year' : 'Previous year');
      await phone.tap(
        new Date(month).toLocaleDateString('en-US', { month: 'long', year: 'numeric', timeZone: 'UTC' }),
        'radio',
      );
    },
    /** In an open calendar. */
    async pickDay(day) {
      await phone.tap(/choose another month/);
      await phone.pickMonth(day.slice(0, 7));
      await phone.tap(new Date(day).toLocaleDateString('en-US', { dateStyle: 'long', timeZone: 'UTC' }), 'radio');
    },
    async pickFile(button, name, buffer = sample(`turo/${name}`)) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), phone.tap(button)]);
      await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(buffer) });
    },
    /** Saves a form, and waits for it to close. */
    async save() {
      await phone.tap(/^Save$/);
      await phone.seesNo(/^Save$/, 'button');
    },
    async signIn({ email, password }) {
      await phone.type('Email', email);
      await phone.type('Password', password);
      await phone.tap('Sign in');
    },
  };
  return phone;
}
