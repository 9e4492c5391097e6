import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { testServer } from './server';
import { simulate } from './simulation/simulate';

const server = testServer();
const { SEED = 1, SEEDS = 15 } = process.env;

async function run(first, count, options) {
  for (let seed = first; seed < first + count; seed++) {
    await simulate(server, seed, options).catch((cause) => {
      throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
    });
  }
}

test('two phones lose no edit and end with the server’s records, whatever fails', { timeout: 0 }, async () => {
  const tally = {};
  await run(Number(SEED), Number(SEEDS), { tally });
  expect(tally['saved edit']).toBeGreaterThan(Number(SEEDS));
  if (process.env.SEEDS) console.table(tally);
});

const withWrites = (shouldWrite) => (device) => ({
  ...device,
  storage: {
    ...device.storage,
    setItem: async (key, text) => shouldWrite(key, text) && device.storage.setItem(key, text),
  },
});

function withNewKeys(device) {
  const fetch = (url, init) =>
    device.network.fetch(url, { ...init, headers: { ...init.headers, 'Idempotency-Key': randomUUID() } });
  return { ...device, network: { ...device.network, fetch } };
}

test.each([
  ['an outbox that is kept only in memory', withWrites((key) => !key.includes('/outbox/')), 'A saved edit was lost'],
  ['a retry under a new idempotency key', withNewKeys, 'An edit took effect twice'],
  ['a copy whose trips are not stored', withWrites((_, text) => !text.includes('pickupLocal')), 'stored copy differs'],
])('the simulation catches %s', async (_, sabotage, finding) => {
  await expect(run(1, 20, { sabotage })).rejects.toThrow(finding);
});
