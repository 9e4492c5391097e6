import { threadIdOf } from '@fleet/core/messages/thread';
import { expect, test } from 'vitest';
import { testServer } from '../../../test/server';

const server = testServer();
const senders = async (host) => (await host.list('/messages')).map(({ sender }) => sender);

test('the assistant answers a question once, however often the request is repeated', async () => {
  const host = await server.newHost();
  const ask = () => host.send('POST', '/messages', { body: 'What does pending mean?' }, { 'Idempotency-Key': 'one' });
  const [first, second] = await Promise.all([ask(), ask()]);

  expect(first).toMatchObject({ status: 201, body: { sender: 'host', status: 'sent', escalated: false } });
  expect(second.body).toEqual(first.body);
  expect(await host.list('/messages')).toMatchObject([
    { body: 'What does pending mean?' },
    { sender: 'assistant', topic: 'Earned, pending and booked', link: { screen: 'Dashboard' } },
  ]);
});

test('the assistant is silent while a person has the thread', async () => {
  const host = await server.newHost();
  await host.post('/messages', { handTo: 'person' });
  expect(await host.post('/messages', { body: 'What does pending mean?' })).toMatchObject({ escalated: true });
  expect(await senders(host)).toEqual(['host', 'host']);

  await host.post('/messages', { handTo: 'assistant' });
  await host.post('/messages', { body: 'What does pending mean?' });
  expect(await senders(host)).toEqual(['host', 'host', 'host', 'host', 'assistant']);
});

test('pages of messages come in the order of the thread', async () => {
  const host = await server.newHost();
  for (const body of ['one', 'two', 'three']) await host.post('/messages', { body });
  const first = await host.get('/messages?limit=4');
  const second = await host.get(`/messages?limit=4&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ position }) => position)).toEqual([1, 2, 3, 4, 5, 6]);
  expect(second.nextCursor).toBeNull();
});

test('an empty or overlong message is refused, and a host writes only as a host', async () => {
  const host = await server.newHost();
  for (const body of [undefined, '  ', 'x'.repeat(10_001)]) {
    expect((await host.send('POST', '/messages', { body })).status).toBe(422);
  }
  expect(await host.post('/messages', { body: 'x'.repeat(10_000), sender: 'agent' })).toMatchObject({ sender: 'host' });
});

test('what has been read stays read, and nothing is read before it is written', async () => {
  const host = await server.newHost();
  await host.post('/messages', { body: 'Hello' });
  const read = async (readUpTo) => (await host.patch(`/threads/${threadIdOf(host.id)}`, { readUpTo })).readUpTo;
  expect([await read(1), await read(99), await read(1)]).toEqual([1, 2, 2]);
});

test('a message written offline keeps its time, and the answer has its own', async () => {
  const host = await server.newHost();
  const madeAt = '2027-01-02T08:00:00.000Z';
  await host.send('POST', '/messages', { body: 'Hello' }, { 'Made-At': madeAt });
  expect(await host.list('/messages')).toMatchObject([
    { accountId: host.id, sentAt: madeAt },
    { sentAt: expect.stringMatching(/^2027-01-07/) },
  ]);
});
