import { decodeRecord, encodeRecord, kindNames, kinds } from '@fleet/core/records/kinds';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyBooks } from '../../../test/any-books';
import { someBooks } from '../../../test/books';
import { toRow } from './codecs';

test('rows are written and read just as the API and the phone do it', () => {
  fc.assert(
    fc.property(anyBooks, ({ books }) => {
      for (const kind of kindNames)
        for (const record of books[kind].values()) {
          const row = toRow(kind, record);
          expect(row).toEqual(encodeRecord(kind, record));
          expect(decodeRecord(kind, row)).toEqual(kinds[kind].record.parse(row));
        }
    }),
    { numRuns: 15 },
  );
});

test('whatever is put in a field, a row is refused exactly when its schema refuses it', () => {
  const host = someBooks();
  host.addTrip('2027-01-30 10:00', '2027-02-02 10:00');
  host.create('expenses', { category: 'fuel', amount: '40', startDate: '2027-01-05' });
  host.create('guests', { name: 'Priya' });
  const texts = ['', ' padded ', 'a\0', 'x'.repeat(201), '2027-02-30', '1989-12-31T10:00:00.000Z'];
  const nested = [[], {}, { plate: 1 }, { plate: ' A ', other: 1 }, [{ label: 'Fee', amount: 0.5 }]];
  const values = [undefined, null, true, -1, 0.5, 1e11, Number.NaN, ...texts, ...nested];
  function outcome(encode, kind, record) {
    try {
      return encode(kind, record);
    } catch {
      return 'refused';
    }
  }

  for (const kind of kindNames)
    for (const record of host.all(kind))
      for (const field of Object.keys(record))
        for (const value of values) {
          const changed = { ...record, [field]: value };
          expect(outcome(toRow, kind, changed), `${kind}.${field}`).toEqual(outcome(encodeRecord, kind, changed));
        }
  expect(outcome(toRow, 'trips', { ...host.all('trips')[0], grossAmount: 1e11 })).toBe('refused');
});
