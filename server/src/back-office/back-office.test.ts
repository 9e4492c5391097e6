import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { newAgent } from '../../../test/agent';
import { testServer } from '../../../test/server';
import { withPolicy } from '../db/scope';
import { removeAgent } from './agents';
import { queueOf } from './conversations';

const server = testServer();

/** Submits as a browser would from one of the back office's own pages. */
function browse(path, form, headers) {
  return fetch(`${server.url}/support${path}`, {
    method: form ? 'POST' : 'GET',
    body: form && new URLSearchParams(form),
    headers: { Origin: server.url, ...headers },
    redirect: 'manual',
  });
}

async function signedInAgent() {
  const agent = await newAgent(server);
  const [Cookie] = (await browse('/sign-in', agent)).headers.get('Set-Cookie').split(';');
  const open = (path, form, headers) => browse(path, form, { Cookie, ...headers });
  return {
    ...agent,
    open,
    read: async (path) => (await open(path)).text(),
    reply: (host, form, headers) => open(`/threads/${host.id}`, { key: randomUUID(), seen: 1, ...form }, headers),
  };
}

async function waitingHost(body = 'Can you help?') {
  const host = await server.newHost();
  await host.post('/messages', { body, handTo: 'person' });
  return host;
}

test('the queue holds only escalated threads, longest waiting first, and answered ones last', async () => {
  const [answered, first, second] = [await waitingHost(), await waitingHost(), await waitingHost()];
  const content = await server.newHost();
  await content.post('/messages', { body: 'What does pending mean?' });
  await first.post('/messages', { body: 'Still there?' });
  const agent = await signedInAgent();
  await agent.reply(answered, { body: 'Yes' });

  expect((await agent.read('')).match(/\w+@example\.com/g)).toEqual([first.email, second.email, answered.email]);
  expect((await agent.open(`/threads/${content.id}`)).status).toBe(404);
});

test('an earlier Made-At header does not move a thread up the queue', async () => {
  const firstHost = await waitingHost();
  const secondHost = await server.newHost();
  await secondHost.send('POST', '/messages', { handTo: 'person' }, { 'Made-At': '2020-01-01T00:00:00.000Z' });
  const agent = await signedInAgent();

  const expectedEmails = [firstHost.email, secondHost.email];
  const queuedEmails = (await agent.read('')).match(/\w+@example\.com/g);
  expect(queuedEmails.filter((email) => expectedEmails.includes(email))).toEqual(expectedEmails);
});

test('a host’s message after an agent’s reply queues the thread again at the server’s time', async () => {
  const host = await waitingHost();
  const agent = await signedInAgent();
  await agent.reply(host, { body: 'Yes' });
  const timeBeforeRequest = Date.parse(server.now());
  await host.send('POST', '/messages', { body: 'One more thing' }, { 'Made-At': '2020-01-01T00:00:00.000Z' });

  const thread = (await queueOf(server.services, agent)).find(({ accountId }) => accountId === host.id);
  expect(Date.parse(thread.waitingSince)).toBeGreaterThanOrEqual(timeBeforeRequest);
});

test('PostgreSQL shows an agent the escalated messages, and no car, figure or other row of any account', async () => {
  const host = await server.newHost();
  await host.upload('trip_earnings_export_20270107.csv');
  await host.post('/messages', { body: 'What was my profit last year?' });
  const agent = await signedInAgent();
  const { database } = server.services;
  const as = async (id, query) => withPolicy(database, 'agent_id', id, (tx) => query.execute(tx));
  const thread = sql`select sender from messages where account_id = ${host.id}`;
  expect((await as(agent.id, thread)).rows).toEqual([]);

  await host.post('/messages', { handTo: 'person' });
  expect((await host.list('/messages'))[1].body).toContain('$');
  expect((await as(agent.id, thread)).rows).toEqual([{ sender: 'host' }, { sender: 'host' }]);
  expect((await as(randomUUID(), thread)).rows).toEqual([]);
  expect((await as(agent.id, sql`update messages set body = 'x'`)).numAffectedRows).toBe(0n);
  expect(await agent.read(`/threads/${host.id}`)).not.toContain('$');

  const tables = sql`select table_name from information_schema.columns where column_name = 'account_id' order by 1`;
  const visible = [];
  for (const { tableName } of (await as(agent.id, tables)).rows) {
    if ((await as(agent.id, sql`select from ${sql.table(tableName)}`)).rows.length > 0) visible.push(tableName);
  }
  expect(visible).toEqual(['messages', 'threads']);
});

test('a reply sent twice arrives and notifies once', async () => {
  const [host, agent] = [await waitingHost(), await signedInAgent()];
  const form = { key: randomUUID(), body: 'First line\r\nSecond line' };
  await Promise.all([agent.reply(host, form), agent.reply(host, form)]);
  expect(await host.list('/messages')).toMatchObject([{}, { sender: 'agent', body: 'First line\nSecond line' }]);
  expect(await host.list('/notifications')).toMatchObject([{ title: 'Support replied', screen: 'Messages' }]);
});

test('closing over an unread message, or replying after the host left, is refused and keeps the text', async () => {
  const [host, agent] = [await waitingHost(), await signedInAgent()];
  await host.post('/messages', { body: 'One more thing' });
  const closing = await agent.reply(host, { body: 'Goodbye for now', close: true });
  expect(closing.status).toBe(422);
  expect(await closing.text()).toMatch(/One more thing.*There is a new message.*Goodbye for now/s);

  await host.post('/messages', { handTo: 'assistant' });
  expect(await (await agent.reply(host, { body: 'Too late' })).text()).toMatch(/not sent.*Too late/s);
  expect(await host.list('/messages')).toHaveLength(3);
});

test('a form from another site is refused, and the cookie is out of reach of scripts and other sites', async () => {
  const [host, agent] = [await waitingHost(), await signedInAgent()];
  expect((await agent.reply(host, { body: 'Hi' }, { Origin: 'https://elsewhere.example' })).status).toBe(403);
  const behindProxy = { Origin: 'https://fleet.example', 'Sec-Fetch-Site': 'same-origin' };
  const { headers } = await browse('/sign-in', { email: agent.email, password: agent.password }, behindProxy);
  expect(headers.get('Set-Cookie')).toMatch(/Path=\/support; HttpOnly; Secure; SameSite=Strict/);
  expect(headers.get('Content-Security-Policy')).toContain("default-src 'none'");
});

test('a host’s password does not open the back office, and ten wrong ones close it for a while', async () => {
  const { email, password } = await server.newHost();
  const statuses = [];
  for (let count = 0; count < 11; count++) statuses.push((await browse('/sign-in', { email, password })).status);
  expect(statuses).toEqual([...Array(10).fill(401), 429]);
});

test.each([
  ['signing out', (agent) => agent.open('/sign-out', {})],
  ['twelve hours', () => server.setNow('2027-01-08T07:05:00Z')],
  ['the agent’s removal', (agent) => removeAgent(server.services, agent.email)],
])('a session ends after %s', async (_, end) => {
  const agent = await signedInAgent();
  expect((await agent.open('')).status).toBe(200);
  await end(agent);
  expect((await agent.open('')).headers.get('Location')).toBe('/support/sign-in');
});
