import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase, ensureDatabase } from '../dev/postgres';
import { startProductionServer } from '../dev/production-server';
import { developmentSettings } from '../dev/services';
import { request } from './server';

const run = promisify(execFile);

test('the built server migrates an empty database, and serves an account that the admin command made', async () => {
  const name = `rental_fleet_test_${randomUUID().slice(0, 8)}`;
  const env = { ...process.env, ...developmentSettings, DATABASE_URL: await ensureDatabase(name) };
  const server = await startProductionServer(env);
  onTestFinished(() => server.stop().then(() => dropDatabase(name)));

  const command = 'run admin -- create-account --email Dana@Example.com --currency GBP --timezone Europe/London';
  const creating = run('npm', command.split(' '), { env });
  creating.child.stdin.end('a long password\n');
  expect((await creating).stdout).toContain('Created dana@example.com');

  const { body } = await request(`${server.url}/auth/login`, 'POST', {
    email: 'dana@example.com',
    password: 'a long password',
  });
  const account = await request(`${server.url}/account`, 'GET', undefined, {
    Authorization: `Bearer ${body.access_token}`,
  });
  expect(account.body).toMatchObject({
    currency: 'GBP',
    distanceUnit: 'mi',
    forwardingAddress: expect.stringMatching(/@fleet\.example$/),
  });
});

test('without its settings, the server names them and exits', async () => {
  await expect(
    run(process.execPath, ['server/dist/main.js'], { env: { TOKEN_SECRET: 'short' } }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: 'DATABASE_URL is missing.\nTOKEN_SECRET must have 32 characters or more.\nMAIL_DOMAIN is missing.\n',
  });
});
