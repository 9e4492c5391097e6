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

test.each([
  ['a number', ['007', '00123456789012345678', '123456789012', '1E5', '1e-5', '1.50', '.5', '1,234', ' 12', '１２']],
  ['an amount', ['$12', '12,50 €', '(12)', '12-', '50%']],
  ['a date', ['1/2', '3-4', '1.2.2027', '2027-1-9', 'MAR1', '1-Sept', 'May 2021', 'Tuesday, January 5, 2027']],
  ['a time', ['10:30', '5 pm', '5 p', '2027-01-09 10:00', '2027-01-09T10:00:00']],
  ['a boolean or an error', ['true', 'FALSE', '#N/A', '#DIV/0!']],
])('text that a spreadsheet would convert to %s is escaped', (_, texts) => {
  expect(read(toCsv([texts]))).toEqual([texts.map((text) => `'${text}`)]);
});

test.each([
  ['an integer of up to 11 digits', ['0', '2027', '41234567', '12345678901']],
  ['an ISO date or month', ['2027-01-09', '2027-01']],
  ['text with digits', ['16b', 'A4', '7ABC123', 'Mazda 3', '007 (3-4)', '#12', '602-555-0111', '2026-10 to 2026-11']],
  ['long text that is almost a date', [`${'sept1:'.repeat(1600)}x`, `${'1t1:'.repeat(2400)}x`]],
  ['text without digits', ['May', 'June March', 'True North', '...', '$', '']],
])('%s is not escaped', (_, texts) => {
  expect(read(toCsv([texts]))).toEqual([texts]);
});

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
