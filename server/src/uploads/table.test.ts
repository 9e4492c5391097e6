import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { findTable } from './table';

const HEADER = ['First', 'Second', 'Last'];

async function readRows(text) {
  const rows = [];
  await findTable(text, (columnKeys) => columnKeys.includes('second')).eachRow((row) => rows.push(row));
  return rows;
}

test('rows keep their cells and numbers in any mix of fully quoted and other lines', async () => {
  const anyCell = fc.string({ unit: fc.constantFrom(...'abcé,,;|"\n'), maxLength: 3 });
  const anyRow = fc.record({ cells: fc.tuple(anyCell, anyCell, fc.constant('end')), quotes: fc.boolean() });
  const property = fc.asyncProperty(
    fc.array(anyRow),
    fc.constantFrom(',', ';', '\t', '|'),
    fc.constantFrom('\n', '\r\n', '\r'),
    async (rows, delimiter, newline) => {
      const text = [{ cells: HEADER, quotes: true }, ...rows]
        .map(({ cells, quotes }) => Papa.unparse([cells], { delimiter, quotes }) + newline)
        .join('');
      const expected = rows.map(({ cells }, index) => ({ number: index + 2, cells, brokenQuotes: false }));
      expect(await readRows(text)).toEqual(expected);
    },
  );
  await fc.assert(property, { numRuns: 500, seed: 1 });
});

test('a fully quoted row over the length limit is rejected', async () => {
  const text = Papa.unparse([HEADER, ['a'.repeat(70_000), 'b', 'c'], ['a', 'b', 'c']], { quotes: true });
  await expect(readRows(text)).rejects.toThrow('Row 2 is longer than 64 KB');
});
