import { expect, test } from 'vitest';
import { newAgent } from '../agent';
import { inspect } from './inspect';
import { testProduct } from './phone';

const { server, openPhone } = testProduct();

async function openMessages(phone) {
  await phone.tab('More');
  await phone.tap('Messages');
}

const bringToFront = ({ page }) => page.evaluate(() => dispatchEvent(new Event('focus')));

async function openBackOffice() {
  const office = await openPhone(undefined, { viewport: { width: 1100, height: 844 } });
  await office.page.goto(`${server.url}/support`);
  return office;
}

test('a question goes from the assistant to an agent, whose reply notifies the host', async () => {
  const [host, agent] = [await server.newHost(), await newAgent(server)];
  const phone = await openPhone();
  await phone.page.evaluate(() => localStorage.setItem('push-permission', 'granted'));
  await phone.signIn(host);
  await openMessages(phone);
  await inspect(phone, 'no-messages');
  await phone.tap('How much did I make last month');
  await phone.sees('The net for your whole fleet in December 2026 is $0.00');
  await phone.sees('Assistant (automated)');

  const question = 'A raccoon <b>lives</b> in the trunk';
  await phone.type('Message', question);
  await phone.tap('Send');
  await phone.sees('I don’t have a good answer');
  await inspect(phone, 'assistant-answers');
  await phone.tap('Talk to a person');
  await phone.sees('A team member will reply here');
  await phone.seesNo('Sending…');
  await phone.tap(/^Back$/);

  const office = await openBackOffice();
  await office.signIn({ ...agent, password: 'not this one' });
  await office.sees('Wrong email or password');
  await inspect(office, 'back-office-sign-in');
  await office.signIn(agent);
  await office.sees('1 waiting for a reply');
  await inspect(office, 'back-office-queue');
  await office.tap(host.email, 'link');
  await office.sees(question);
  await office.type('Your reply', 'Leave it open overnight.');
  await office.tap('Send reply');
  await office.sees('Answered');
  await inspect(office, 'back-office-conversation');

  await bringToFront(phone);
  const pushes = () => phone.page.evaluate(() => JSON.parse(localStorage.getItem('push-shown')));
  await expect.poll(pushes).toMatchObject([{ title: 'Support replied' }]);
  await phone.sees('1 unread');
  await phone.page.evaluate(([detail]) => dispatchEvent(new CustomEvent('push-tap', { detail })), await pushes());
  await phone.sees('Leave it open overnight.');
  await inspect(phone, 'support-reply');

  await office.tap('Close conversation');
  await office.sees('Nobody is waiting');
  await bringToFront(phone);
  await phone.sees('Robin closed the conversation');
  await phone.sees('Talk to a person', 'button');
  await phone.tap(/^Back$/);
  await phone.seesNo('unread');
});

test('a message written offline is marked Not sent, and is answered once there is signal', async () => {
  const phone = await openPhone(await server.newHost());
  await openMessages(phone);
  await phone.page.context().setOffline(true);
  await phone.type('Message', 'how do I add a vehicel');
  await phone.tap('Send');
  await phone.sees('Not sent');
  await inspect(phone, 'message-not-sent');

  await phone.page.context().setOffline(false);
  await phone.sees('Adding and editing a car');
  await phone.seesNo('Not sent');
  await phone.tap('Open Fleet');
  await phone.sees('Fleet', 'heading');
});

test('a long thread opens at its end, with the rest one tap away', async () => {
  const host = await server.newHost();
  await host.post('/messages', { handTo: 'person' });
  for (let number = 1; number <= 12; number++)
    await host.post('/messages', { body: `Note ${number}.${'\nMore'.repeat(8)}` });
  const phone = await openPhone(host);
  await openMessages(phone);
  await expect.poll(async () => (await phone.find('Note 12.').boundingBox()).y).toBeLessThan(700);
  expect(await phone.find('Note 1.').count()).toBe(0);

  await phone.tap('Earlier messages');
  await phone.sees('Note 1.');
});

test('each screen that an article names opens from an answer', async () => {
  const host = await server.newHost();
  const phone = await openPhone(host);
  const articles = server.services.database.kysely.selectFrom('helpArticles').where('screen', 'is not', null);
  for (const { title, screen } of await articles.distinctOn('screen').selectAll().execute()) {
    await host.post('/messages', { body: title });
    await bringToFront(phone);
    await openMessages(phone);
    const link = phone.page
      .getByText(title, { exact: true })
      .locator('..')
      .getByRole('button', { name: /^(Open|See) / });
    await link
      .first()
      .click()
      .catch(() => expect.unreachable(`${title} names ${screen}, which is not a screen`));
    await phone.seesNo('Messages', 'heading');
    expect(await phone.find('This screen stopped working').count(), screen).toBe(0);
    await phone.goHome();
  }
});

test('a crashed screen is reported with the account’s id, and can be tried again', async () => {
  const host = await server.newHost();
  const phone = await openPhone(host);
  const reported = phone.page.waitForEvent('console', (line) => line.text().startsWith('Crash report'));
  // Breaks the formatter and clicks in one task, so that no sync can re-render the Dashboard in between.
  // The target is a stack screen, because a tab may already be preloaded and would not render again.
  await phone.find('Earned:', 'button').evaluate((button) => {
    const format = Object.getOwnPropertyDescriptor(Intl.NumberFormat.prototype, 'format');
    window.mend = () => void Object.defineProperty(Intl.NumberFormat.prototype, 'format', format);
    delete Intl.NumberFormat.prototype.format;
    button.click();
  });
  await phone.sees('This screen stopped working');
  expect((await reported).text()).toContain(host.id);

  await phone.page.evaluate(() => window.mend());
  await inspect(phone, 'crashed');
  await phone.tap('Try again');
  await phone.sees('Earned', 'heading');
});
