import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { printoutCsv, toCsv } from './csv';
import { money } from './printout';

const read = (csv) => Papa.parse(csv, { delimiter: ',', newline: '\r\n' }).data.slice(0, -1);

test('amounts are plain numbers, also below zero, and a mark tells Excel that accents are UTF-8', () => {
  expect(toCsv([['Zoë’s Citroën', money(123456789), money(-5), 3, null]])).toBe(
    '\ufeffZoë’s Citroën,1234567.89,-0.05,3,\r\n',
  );
});

test.each(['=1+1', '+1 602 555 0111', '-2+3', '@SUM(A1)', ' =1', '=A1\nsecond line', '\t1'])(
  'the text %j stays text',
  (text) => expect(read(toCsv([[text]]))).toEqual([[`'${text}`]]),
);

test('commas, quotes and line breaks stay inside their cell', () => {
  const anyText = fc.string({ unit: fc.constantFrom('é', ',', '"', '\n', '\r', ' ', ';') }).map((text) => `a${text}`);
  fc.assert(
    fc.property(fc.array(fc.tuple(anyText, anyText), { minLength: 1 }), (rows) => {
      expect(read(toCsv(rows))).toEqual(rows);
    }),
  );
});

test('a long file keeps every row, in order', () => {
  const rows = Array.from({ length: 1001 }, (_, index) => [`row ${index}`]);
  expect(read(toCsv(rows))).toEqual(rows);
});

test('a printout is its facts, then its tables, then its notes', () => {
  const table = { title: 'By car', columns: ['Car', 'Net'], rows: [['Clio', money(100)]], total: ['All', money(100)] };
  expect(printoutCsv({ title: 'Report', facts: [['Currency', 'EUR']], tables: [table], notes: ['None.'] })).toBe(
    '\ufeffReport\r\nCurrency,EUR\r\n\r\nBy car\r\nCar,Net\r\nClio,1.00\r\nAll,1.00\r\n\r\nNotes\r\nNone.\r\n',
  );
});
