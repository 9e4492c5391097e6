import { writeAccount } from '@fleet/server/records/write';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMail } from '../dev/demo/mail';
import { expectedMails, hostWithMail, rewrittenMail, sampleMail } from './sample-mail';
import { sample, testServer } from './server';

// The seed is fixed in `setup/seed.ts`. For a longer hunt, set SEED and FUZZ_RUNS.
const runs = { numRuns: Number(process.env.FUZZ_RUNS ?? 60) };

const server = testServer();
const files = [
  'turo/trip_earnings_export_20250815.csv',
  'turo/earnings_export_20270107.csv',
  'bank/card_purchases_positive.csv',
  'tolls/toll_statement_20270107.csv',
];
const awkward = fc.constantFrom(
  ...'",\n\r-\\(<=\0😀',
  '9'.repeat(12),
  '2100-12-31',
  '1990-01-01',
  '\r\n\r\n',
  '&#xD800;',
  '=?utf-8?B?AA==?=',
  'é'.repeat(300),
  ' '.repeat(300),
);
const anyDamage = fc.record({
  // Unbiased, or most damage would fall on the first few bytes.
  at: fc.noBias(fc.nat()),
  remove: fc.nat(12),
  insert: fc.oneof(awkward, fc.string(), fc.uint8Array({ maxLength: 3 })),
});
const someDamage = fc.array(anyDamage, { minLength: 1, maxLength: 4 });

function damaged(bytes, { at, remove, insert }) {
  const start = at % bytes.length;
  return Buffer.concat([bytes.subarray(0, start), Buffer.from(insert), bytes.subarray(start + remove)]);
}

test.each(files)('a damaged %s is imported or refused, and never crashes the server', async (file) => {
  const host = await server.newHost();
  const survives = fc.asyncProperty(someDamage, async (damages) => {
    const { status } = await host.send('POST', '/uploads?skipUnreadable=true', damages.reduce(damaged, sample(file)));
    expect([200, 422]).toContain(status);
  });
  await fc.assert(survives, runs);
});

test.each([
  ['bytes', (number, damages) => damages.reduce(damaged, sampleMail(number))],
  ['words', (number, damages) => rewrittenMail(number, (text) => String(damages.reduce(damaged, Buffer.from(text))))],
])('a mail with damaged %s is always taken, and is read or waits for review', async (_, mailOf) => {
  const host = await hostWithMail(server);
  const anySample = fc.noBias(fc.integer({ min: 1, max: expectedMails.length }));
  const isTaken = fc.asyncProperty(anySample, someDamage, async (number, damages) => {
    await writeAccount(server.services, host.id, (write) => addMail(write, mailOf(number, damages)));
  });
  await fc.assert(isTaken, runs);
  for (const path of ['/trips', '/review']) expect(await host.list(path)).not.toEqual([]);
});
