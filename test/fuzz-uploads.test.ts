import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sample, testServer } from './server';

const server = testServer();
const files = [
  'turo/trip_earnings_export_20250815.csv',
  'turo/earnings_export_20270107.csv',
  'bank/card_purchases_positive.csv',
  'tolls/toll_statement_20270107.csv',
];
const awkward = fc.constantFrom(
  '"',
  ',',
  '\n',
  '\r',
  '-',
  '9'.repeat(12),
  '2100-12-31',
  '1990-01-01',
  '\\',
  '(',
  'é'.repeat(300),
  '😀',
  ' '.repeat(300),
);
const anyDamage = fc.record({
  at: fc.nat(),
  remove: fc.nat(12),
  insert: fc.oneof(awkward, fc.string(), fc.uint8Array({ maxLength: 3 })),
});

function damaged(bytes, { at, remove, insert }) {
  const start = at % bytes.length;
  return Buffer.concat([bytes.subarray(0, start), Buffer.from(insert), bytes.subarray(start + remove)]);
}

test.each(files)('a damaged %s is imported or refused, and never crashes the server', async (file) => {
  const host = await server.newHost();
  const survives = fc.asyncProperty(fc.array(anyDamage, { minLength: 1, maxLength: 4 }), async (damages) => {
    const { status } = await host.send('POST', '/uploads?skipUnreadable=true', damages.reduce(damaged, sample(file)));
    expect([200, 422]).toContain(status);
  });
  await fc.assert(survives, { numRuns: 60 });
});
