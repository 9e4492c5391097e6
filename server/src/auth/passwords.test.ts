import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { testServer } from '../../../test/server';
import { setPasswordOfEmail } from './set-password';

const inbox = [];
const relay = new SMTPServer({
  disabledCommands: ['STARTTLS', 'AUTH'],
  disableReverseLookup: true,
  onData: (stream, _, done) => simpleParser(stream).then((mail) => done(null, String(inbox.push(mail)))),
});
await once(relay.listen(0, '127.0.0.1'), 'listening');
afterAll(() => relay.close());

const server = testServer({ SMTP_URL: `smtp://127.0.0.1:${relay.server.address().port}` });
const newPassword = 'a brand new password';
const signIn = (email, password) => server.request('POST', '/auth/login', { email, password });
const forgot = (email) => server.request('POST', '/auth/forgot-password', { email });
const reset = (email, code) => server.request('POST', '/auth/reset-password', { email, code, newPassword });
const statuses = async (...replies) => (await Promise.all(replies)).map(({ status }) => status);
const otherThan = (code) => (code === '00000000' ? '00000001' : '00000000');

async function mailedCode({ email }) {
  const mails = () => inbox.filter(({ to }) => to.text === email);
  const before = mails().length;
  await forgot(email);
  await expect.poll(mails).toHaveLength(before + 1);
  return /\d{8}/.exec(mails().at(-1).text)[0];
}

test('changing the password needs the old one, and ends the other sessions', async () => {
  const host = await server.newHost();
  const { body: otherPhone } = await signIn(host.email, host.password);
  const change = (currentPassword) => host.send('POST', '/auth/change-password', { currentPassword, newPassword });
  expect((await change('a guess')).body.error.fields).toHaveProperty('currentPassword');
  expect((await change(host.password)).status).toBe(204);

  const refresh = (tokens) => server.request('POST', '/auth/refresh', tokens);
  expect(await statuses(refresh(host.tokens), refresh(otherPhone))).toEqual([200, 401]);
  expect(await statuses(signIn(host.email, newPassword), signIn(host.email, host.password))).toEqual([200, 401]);
});

test('a mailed code sets a new password once, and ends every session', async () => {
  const host = await server.newHost();
  const code = await mailedCode(host);
  expect((await reset(` ${host.email.toUpperCase()} `, code)).status).toBe(204);
  const after = [reset(host.email, code), host.send('GET', '/account'), signIn(host.email, newPassword)];
  expect(await statuses(...after)).toEqual([422, 401, 200]);
});

test('a code dies after five wrong tries, after 15 minutes, and when another is sent', async () => {
  const host = await server.newHost();
  const guessed = await mailedCode(host);
  await Promise.all(Array.from({ length: 5 }, () => reset(host.email, otherThan(guessed))));
  expect((await reset(host.email, guessed)).status).toBe(422);

  const [replaced, expired] = [await mailedCode(host), await mailedCode(host)];
  expect((await reset(host.email, replaced)).status).toBe(422);
  server.setNow(new Date(Date.parse(server.now()) + 15 * 60_000).toISOString());
  expect(await statuses(reset(host.email, expired), signIn(host.email, host.password))).toEqual([422, 200]);
});

test('no reply shows whether an email has an account, the limit on codes included', async () => {
  async function repliesFor(email) {
    const replies = [];
    for (let count = 0; count < 6; count++) replies.push(await forgot(email));
    return [...replies, await reset(email, '00000000')].map(({ status, body }) => ({ status, body }));
  }
  const known = await repliesFor((await server.newHost()).email);
  expect(await statuses(...known)).toEqual([204, 204, 204, 204, 204, 429, 422]);
  expect(await repliesFor('nobody@example.com')).toEqual(known);
  expect(inbox.map(({ to }) => to.text)).not.toContain('nobody@example.com');
});

test('a server that sends no mail says so, and its operator can set the password', async () => {
  const host = await server.newHost();
  const { mailer } = server.services;
  onTestFinished(() => Object.assign(server.services, { mailer }));
  server.services.mailer = undefined;
  expect((await forgot(host.email)).body.error.message).toContain('sends no email');
  await setPasswordOfEmail(server.services, host.email, newPassword);
  expect(await statuses(signIn(host.email, newPassword), host.send('GET', '/account'))).toEqual([200, 401]);
});
