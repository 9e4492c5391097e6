import type { Credentials } from '@fleet/core/account/sign-in';
import type { Day, Month } from '@fleet/core/time/days';
import type { Locator, Page } from 'playwright-core';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** What a host does and sees. With a role, a name given as text must start the control's name. */
export interface Phone {
  page: Page;
  find(name: Name, role?: Role): Locator;
  tap(name: Name, role?: Role): Promise<void>;
  /** Of a list's rows. */
  tapFirst(name: RegExp): Promise<void>;
  tab(name: Name): Promise<void>;
  type(label: string, text: string): Promise<void>;
  sees(name: Name, role?: Role): Promise<void>;
  seesNo(name: Name, role?: Role): Promise<void>;
  /** A labelled figure or row, such as `Fleet net: $200.00`. */
  seesFigure(label: string, value: string): Promise<void>;
  choose(row: Name, option: Name): Promise<void>;
  /** In an open month grid. */
  pickMonth(month: Month): Promise<void>;
  /** In an open calendar. */
  pickDay(day: Day): Promise<void>;
  pickFile(button: Name, name: string, contents: string | Uint8Array): Promise<void>;
  /** Saves a form, and waits for it to close. */
  save(): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  /** Closes whatever is open, down to the Dashboard. */
  goHome(): Promise<void>;
}

const startingWith = (name: Name): RegExp =>
  typeof name === 'string' ? new RegExp(`^${name.replace(/[$()*+.?[\]^|]/g, '\\$&')}(?![a-z])`) : name;
const inWords = (date: string, options: Intl.DateTimeFormatOptions): string =>
  new Date(date).toLocaleDateString('en-US', { ...options, timeZone: 'UTC' });
// Sheets come last in the page, so the last match is the one on top.
const onTop = (locator: Locator): Locator => locator.filter({ visible: true }).last();

export function gestures(page: Page, press = (control: Locator): Promise<void> => control.click()): Phone {
  const phone: Phone = {
    page,
    find: (name, role) => onTop(role ? page.getByRole(role, { name: startingWith(name) }) : page.getByText(name)),
    tap: (name, role = 'button') => press(phone.find(name, role)),
    tapFirst: (name) => press(page.getByRole('button', { name }).first()),
    tab: (name) => phone.tap(name, 'tab'),
    type: (label, text) =>
      onTop(page.getByLabel(label, { exact: true }).and(page.locator('input, textarea'))).fill(text),
    sees: (name, role) => phone.find(name, role).waitFor(),
    seesNo: (name, role) => phone.find(name, role).waitFor({ state: 'detached' }),
    seesFigure: (label, value) => onTop(page.getByLabel(`${label}: ${value}`, { exact: true })).waitFor(),
    async choose(row, option) {
      await phone.tap(row);
      await phone.tap(option, 'radio');
    },
    async pickMonth(month) {
      const years = Number(month.slice(0, 4)) - Number(await phone.find(/^\d{4}$/).textContent());
      for (let step = 0; step < Math.abs(years); step++) await phone.tap(years > 0 ? 'Next year' : 'Previous year');
      await phone.tap(inWords(month, { month: 'long', year: 'numeric' }), 'radio');
    },
    async pickDay(day) {
      await phone.tap(/choose another month/);
      await phone.pickMonth(day.slice(0, 7));
      await phone.tap(inWords(day, { dateStyle: 'long' }), 'radio');
    },
    async pickFile(button, name, contents) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), phone.tap(button)]);
      await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) });
    },
    async save() {
      await phone.tap(/^Save$/);
      await phone.seesNo(/^Save$/, 'button');
    },
    async signIn({ email, password }) {
      await phone.type('Email', email);
      await phone.type('Password', password);
      await phone.tap('Sign in');
    },
    async goHome() {
      for (;;) {
        const discard = phone.find(/^Discard$/, 'button');
        const wayOut = (await discard.count()) > 0 ? discard : phone.find(/^(Back|Close)$/, 'button');
        if ((await wayOut.count()) === 0) return phone.tab('Dashboard');
        await wayOut.click();
      }
    },
  };
  return phone;
}
