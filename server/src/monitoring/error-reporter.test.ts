import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { testServer } from '../../../test/server';

const received = [];
const sentry = createServer(async (request, response) => {
  received.push(await text(request));
  response.end();
}).listen(0, '127.0.0.1');
await once(sentry, 'listening');
afterAll(() => void sentry.close());
beforeEach(() => void received.splice(0));

const SENTRY_DSN = `http://key@127.0.0.1:${sentry.address().port}/1`;
const server = testServer({ SENTRY_DSN, LOG_LEVEL: 'silent' });

async function theReport() {
  await expect.poll(() => received.length).toBe(1);
  return { envelope: received[0], event: JSON.parse(received[0].split('\n')[2]) };
}

test('a database error that quotes a value is reported with the account’s id, and nothing else about the host', async () => {
  const host = await server.newHost();
  // PostgreSQL will now answer: invalid input syntax for type integer: "<the note>"
  await sql`alter table guests add check (notes::integer > 0)`.execute(server.services.database.kysely);
  expect((await host.send('POST', '/guests', {})).status).toBe(422);
  const guest = { name: 'Maya Rahman', notes: 'Keys\n    at Juniper Street\n    at Terminal (gate:10:30)' };
  const reply = await host.send('POST', '/guests?from=Scottsdale', guest);
  expect(reply.status).toBe(500);

  const { envelope, event } = await theReport();
  expect(event.tags).toEqual({
    accountId: host.id,
    during: 'POST /guests',
    code: '22P02',
    requestId: reply.headers.get('X-Request-Id'),
  });
  expect(event.exception.values[0].stacktrace.frames).toContainEqual(expect.objectContaining({ function: 'upsert' }));
  expect(envelope).not.toMatch(/Maya|Keys|Juniper|Terminal|Scottsdale|breadcrumbs|"request"|"user"|server_name/);
  for (const secret of [host.email, host.tokens.access_token]) expect(envelope).not.toContain(secret);
});

test.each([
  ['an exception', 'setTimeout(() => { throw new TypeError("Maya") })'],
  ['a rejection', 'Promise.reject(new TypeError("Maya"))'],
])('%s that nothing catches is reported, and still ends the process', async (_, crash) => {
  const script = `
    const { createErrorReporter } = await import('./server/src/monitoring/error-reporter.ts');
    await createErrorReporter(${JSON.stringify({ SENTRY_DSN })}, console);
    ${crash}`;
  const running = promisify(execFile)(process.execPath, ['--import=tsx', '--input-type=module', '--eval', script]);
  await expect(running).rejects.toMatchObject({ code: 1 });

  const { envelope, event } = await theReport();
  expect(event).toMatchObject({ level: 'fatal', exception: { values: [{ type: 'TypeError' }] } });
  expect(envelope).not.toContain('Maya');
});
